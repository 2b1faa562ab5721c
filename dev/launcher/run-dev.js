import { once } from 'node:events';
import { join } from 'node:path';
import { program } from 'commander';
import getPort from 'get-port';
import { runCommand } from '../../operator/run-command.js';
import { LOOPBACK } from '../../test/emulator/project.js';
import { withEmulators } from '../../test/emulator/start-emulators.js';
import { APP_PORT, EMULATOR_PORTS } from '../dev-ports.js';
import { publishSamples } from '../samples/publish-samples.js';
import { runExpo } from './run-expo.js';

const DATA_FOLDER = join(import.meta.dirname, '../../.local/dev-data');

const { lan } = program
    .name('npm run dev --')
    .option(
        '--lan',
        'let a phone on your network reach the app and the emulators',
    )
    .parse()
    .opts();

async function requireFreePorts() {
    for (const port of [APP_PORT, ...Object.values(EMULATOR_PORTS)]) {
        if ((await getPort({ host: LOOPBACK, port })) !== port) {
            throw new Error(
                `Port ${port} is busy: stop the program that uses it, which may be another "npm run dev".`,
            );
        }
    }
}

async function serveApp({ env, signal }) {
    await publishSamples(env);

    // In its own process group, so that Metro's and Tailwind's workers end with it.
    const expo = runExpo(
        'dev',
        [
            'start',
            '--dev-client',
            '--port',
            String(APP_PORT),
            lan ? '--lan' : '--localhost',
        ],
        {
            detached: true,
            reject: false,
            stdio: ['ignore', 'inherit', 'inherit'],
        },
    );

    console.log(
        `Farbeam is at http://localhost:${APP_PORT}. Ctrl-C stops everything.`,
    );

    if (!signal.aborted) await Promise.race([expo, once(signal, 'abort')]);
    if (!signal.aborted) throw new Error('The app server stopped.');

    process.kill(-expo.pid, 'SIGTERM');
    await expo;
    console.log("Saving the emulators' data…");
}

await runCommand(async () => {
    await requireFreePorts();
    console.log('Starting the Firebase emulators…');
    await withEmulators(serveApp, {
        dataFolder: DATA_FOLDER,
        host: lan ? '0.0.0.0' : LOOPBACK,
        ports: EMULATOR_PORTS,
    });
});
