import { retry } from 'es-toolkit';
import { APP_PORT } from '../dev-ports.js';
import { runExpo } from './run-expo.js';

export const APP_URL = `http://localhost:${APP_PORT}`;

/** Starts Metro. `ended` settles if it stops. */
export function startAppServer({ lan }) {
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

    return {
        ended: expo,
        /** Metro builds on the first request, which would leave a newcomer before a blank page. */
        async prebuild(signal) {
            const page = await retry(() => fetch(APP_URL, { signal }), {
                delay: 500,
                retries: 240,
                signal,
            });
            const [, bundlePath] = /<script src="([^"]+)"/.exec(
                await page.text(),
            );

            await (
                await fetch(new URL(bundlePath, APP_URL), { signal })
            ).arrayBuffer();
        },
        async stop() {
            if (expo.exitCode === null) process.kill(-expo.pid, 'SIGTERM');

            await expo;
        },
    };
}
