import { join } from 'node:path';
import { execa } from 'execa';

const ROOT = join(import.meta.dirname, '../..');

/** Runs the Expo CLI inside `dev` or `expo`; from anywhere else it builds an app with no styles. */
export function runExpo(project, args, { env, ...options } = {}) {
    return execa('expo', args, {
        cwd: join(ROOT, project),
        env: {
            EXPO_NO_TELEMETRY: '1',
            EXPO_OFFLINE: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
            ...env,
        },
        preferLocal: true,
        ...options,
    });
}
