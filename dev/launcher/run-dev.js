import { once } from 'node:events';
import { join } from 'node:path';
import { program } from 'commander';
import getPort from 'get-port';
import { runCommand } from '../../operator/run-command.js';
import { LOOPBACK } from '../../test/emulator/project.js';
import { withEmulators } from '../../test/emulator/start-emulators.js';
import { APP_PORT, EMULATOR_PORTS } from '../dev-ports.js';
import { publishSamples } from '../samples/publish-samples.js';
import { APP_URL, startAppServer } from './app-server.js';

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
    const server = startAppServer({ lan });

    async function announceWhenReady() {
        await Promise.all([server.prebuild(signal), publishSamples(env)]);
        console.log(
            `\nFarbeam is ready at ${APP_URL}. Ctrl-C stops everything.\n`,
        );
        await once(signal, 'abort');
    }

    try {
        console.log('Building the app and publishing sample hazards…');
        await Promise.race([
            once(signal, 'abort'),
            server.ended,
            announceWhenReady(),
        ]);

        if (!signal.aborted) throw new Error('The app server stopped.');

        console.log("\nSaving the emulators' data…");
    } finally {
        await server.stop();
    }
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

// A Firestore client that Ctrl-C caught at work would go on retrying.
process.exit();
