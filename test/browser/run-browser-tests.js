import { join } from 'node:path';
import { execa } from 'execa';
import { runCommand } from '../../operator/run-command.js';
import { findChromium } from './chromium.js';
import { withWebApp } from './with-web-app.js';

const CONFIG = join(import.meta.dirname, 'playwright.config.js');

await runCommand(async () => {
    findChromium();

    const { exitCode } = await withWebApp(({ env, signal }) =>
        execa(
            'playwright',
            ['test', '--config', CONFIG, ...process.argv.slice(2)],
            {
                cancelSignal: signal,
                env,
                preferLocal: true,
                reject: false,
                stdio: 'inherit',
            },
        ),
    );

    if (exitCode !== 0) throw new Error('The browser tests failed.');
});
