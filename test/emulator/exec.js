import { execa } from 'execa';
import { runCommand } from '../../operator/run-command.js';
import { withEmulators } from './start-emulators.js';

await runCommand(async () => {
    const command = process.argv.slice(2).join(' ');

    if (!command) {
        throw new Error('Name a command: npm run emulators:exec -- "COMMAND".');
    }

    const { exitCode } = await withEmulators(({ env, signal }) =>
        execa(command, {
            cancelSignal: signal,
            env,
            reject: false,
            shell: true,
            stdio: 'inherit',
        }),
    );

    if (exitCode !== 0) console.error(`The command failed: ${command}`);

    process.exitCode = exitCode ?? 1;
});
