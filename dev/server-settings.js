import { functionsUrlAt, PROJECT_ID } from '../test/emulator/project.js';
import { EMULATOR_PORTS } from './dev-ports.js';

/** Where an app finds the emulators that `npm run dev` started on `host`. */
export function devServerSettings(host) {
    return {
        authUrl: `http://${host}:${EMULATOR_PORTS.auth}`,
        firebase: { apiKey: 'unused-by-the-emulator', projectId: PROJECT_ID },
        functionsUrl: functionsUrlAt(EMULATOR_PORTS.functions, host),
    };
}
