import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
    const onPath = PROGRAMS.flatMap((name) =>
        process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
    );
    const path =
        process.env.CHROMIUM_PATH ??
        onPath.find((candidate) => existsSync(candidate));

    if (!path) {
        throw new Error(
            'Chromium is missing: install it, or set CHROMIUM_PATH to its program.',
        );
    }

    return path;
}

export function chromiumLaunchOptions() {
    return {
        args: [
            '--disable-quic',
            '--enable-unsafe-swiftshader',
            '--use-fake-device-for-media-stream',
            '--use-fake-ui-for-media-stream',
        ],
        executablePath: findChromium(),
    };
}
