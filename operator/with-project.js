import { once } from 'node:events';
import { connect } from 'node:net';
import { connectFirebase } from '../functions/connect-firebase.js';

// Firestore's client would retry a closed port in silence for minutes.
async function requireListening(address) {
    const { hostname, port } = new URL(`http://${address}`);
    const socket = connect(Number(port), hostname.replace(/^\[|\]$/g, ''));

    try {
        await once(socket, 'connect');
    } catch {
        throw new Error(
            `No Firestore emulator answers at ${address}: start it first.`,
        );
    } finally {
        socket.destroy();
    }
}

/** Runs `work(services)` on the project that the environment names, and never on a guessed one. */
export async function withProject(work) {
    const { env } = process;
    const project = env.GCLOUD_PROJECT || env.GOOGLE_CLOUD_PROJECT;
    const emulator = env.FIRESTORE_EMULATOR_HOST;

    if (!project || (project.startsWith('demo-') && !emulator)) {
        throw new Error(
            'No database is named: set GCLOUD_PROJECT to your Firebase project, and for an emulator FIRESTORE_EMULATOR_HOST too.',
        );
    }

    if (emulator) {
        env.METADATA_SERVER_DETECTION = 'none';
        await requireListening(emulator);
    }

    // Otherwise the SDK prefers the project of a key file, or of a setting left over in the shell.
    env.FIREBASE_CONFIG = JSON.stringify({ projectId: project });

    const services = connectFirebase();

    try {
        return await work(services);
    } finally {
        await services.db.terminate();
    }
}
