import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { mapValues } from 'es-toolkit';

const ROOT = join(import.meta.dirname, '../..');

/** Writes a Firebase project for these ports into a folder, and gives the CLI's environment for it. */
export async function writeEmulatorConfig(
    folder,
    host,
    { firestoreSocket, ...ports },
) {
    const emulators = mapValues(ports, (port) => ({ host, port }));
    const config = {
        emulators: {
            ...emulators,
            firestore: {
                ...emulators.firestore,
                websocketPort: firestoreSocket,
            },
            singleProjectMode: false,
            ui: { enabled: false },
        },
        firestore: { rules: 'firestore.rules' },
        functions: {
            runtime: 'nodejs24',
            source: relative(folder, join(ROOT, 'dev/functions')),
        },
    };

    await mkdir(join(folder, 'configstore'), { recursive: true });
    await writeFile(join(folder, 'firebase.json'), JSON.stringify(config));
    await copyFile(
        join(ROOT, 'firestore.rules'),
        join(folder, 'firestore.rules'),
    );
    // A fresh date keeps the CLI from fetching its message of the day.
    await writeFile(
        join(folder, 'configstore/firebase-tools.json'),
        JSON.stringify({ motd: { fetched: Date.now() } }),
    );

    return {
        CI: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        // The CLI finds its hub through a temporary file, which two runs must not share.
        TMPDIR: folder,
        XDG_CONFIG_HOME: folder,
    };
}
