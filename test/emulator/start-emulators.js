import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import { writeEmulatorConfig } from './emulator-config.js';
import { functionsUrlAt, LOOPBACK, PROJECT_ID } from './project.js';

const SCRATCH = join(import.meta.dirname, '../../.local');
const PORT_NAMES = [
    'auth',
    'eventarc',
    'firestore',
    'firestoreSocket',
    'functions',
    'hub',
    'logging',
    'tasks',
];

async function pickFreePorts() {
    const ports = {};

    for (const name of PORT_NAMES) {
        ports[name] = await getPort({ host: LOOPBACK });
    }

    return ports;
}

async function requireJava() {
    if ((await execa('java', ['-version'], { reject: false })).failed) {
        throw new Error(
            'Java is missing: install Java 17 or newer, which the Firestore emulator runs on.',
        );
    }
}

function untilReady(cli) {
    return new Promise((resolve, reject) => {
        let output = '';

        cli.all.on('data', (bytes) => {
            output = (output + bytes).slice(-4000);

            if (output.includes('All emulators ready')) resolve(output);
        });
        cli.then(({ code }) =>
            reject(
                new Error(
                    code === 'ENOENT'
                        ? 'The Firebase CLI is missing: install it with "npm install --global firebase-tools@14".'
                        : `The emulators did not start:\n${output}`,
                ),
            ),
        );
    });
}

/**
 * Runs `work({env, output, signal})` against the emulators, and stops them after it. `signal` aborts on
 * Ctrl-C. With a `dataFolder`, their data is loaded from it and saved to it.
 */
export async function withEmulators(
    work,
    { dataFolder, host = LOOPBACK, ports } = {},
) {
    await requireJava();
    await mkdir(SCRATCH, { recursive: true });
    ports ??= await pickFreePorts();

    const folder = await mkdtemp(join(SCRATCH, 'emulators-'));
    const flags = [
        '--only',
        'auth,firestore,functions',
        '--project',
        PROJECT_ID,
    ];

    if (dataFolder) flags.push('--export-on-exit', dataFolder);
    if (dataFolder && existsSync(dataFolder)) {
        flags.push('--import', dataFolder);
    }

    // Detached, so that Ctrl-C reaches the CLI once, from here: a second signal leaves Java running.
    const cli = execa('firebase', ['emulators:start', ...flags], {
        all: true,
        buffer: false,
        cwd: folder,
        detached: true,
        env: await writeEmulatorConfig(folder, host, ports),
        reject: false,
        stdin: 'ignore',
    });
    const interruption = new AbortController();

    for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
        process.on(signal, () => interruption.abort());
    }

    try {
        const greeting = await untilReady(cli);

        if (greeting.includes('Failed to load function')) {
            throw new Error(`The functions did not load:\n${greeting}`);
        }
        if (interruption.signal.aborted) {
            throw new Error('Stopped while the emulators were starting.');
        }

        return await work({
            env: {
                FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
                FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
                FIREBASE_EMULATOR_HUB: `${LOOPBACK}:${ports.hub}`,
                FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
                FUNCTIONS_URL: functionsUrlAt(ports.functions),
                GCLOUD_PROJECT: PROJECT_ID,
                METADATA_SERVER_DETECTION: 'none',
            },
            output: cli.all,
            signal: interruption.signal,
        });
    } finally {
        if (cli.pid && cli.exitCode === null) process.kill(cli.pid, 'SIGINT');

        await cli;
        await rm(folder, { force: true, recursive: true });
    }
}
