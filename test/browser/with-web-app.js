import { once } from 'node:events';
import { join } from 'node:path';
import express from 'express';
import { runExpo } from '../../dev/launcher/run-expo.js';
import { publishSamples } from '../../dev/samples/publish-samples.js';
import { LOOPBACK } from '../emulator/project.js';
import { withEmulators } from '../emulator/start-emulators.js';

const WEB_FOLDER = join(import.meta.dirname, '../../dev/.expo/web');

/** Runs `work({env, signal})` while the dev entry's web build and emulators with the samples are served on free ports. */
export function withWebApp(work) {
    const building = runExpo(
        'dev',
        [
            'export',
            '--platform',
            'web',
            '--no-minify',
            '--output-dir',
            WEB_FOLDER,
        ],
        { all: true, reject: false },
    );

    return withEmulators(async ({ env, signal }) => {
        const [build] = await Promise.all([building, publishSamples(env)]);

        if (build.failed) {
            throw new Error(`The web build failed:\n${build.all}`);
        }

        const server = express()
            .use(express.static(WEB_FOLDER))
            .listen(0, LOOPBACK);

        await once(server, 'listening');

        try {
            return await work({
                env: {
                    ...env,
                    APP_URL: `http://${LOOPBACK}:${server.address().port}`,
                },
                signal,
            });
        } finally {
            server.close();
        }
    });
}
