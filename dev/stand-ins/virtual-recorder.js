import { SECOND_MS } from '@farbeam/functions/shared/time.js';
import { noop } from 'es-toolkit';
import { VIDEO_BYTES_PER_S } from '../../expo/lib/dashcam/clip-rules.js';
import { createSimulatedAccess } from './simulated-access.js';

const CACHE = 'camera-cache';

/** A camera on the virtual clock. Its files have a size and a time but no content, and grow once a second. */
export function createVirtualRecorder({ clock, files }) {
    let end = noop;

    function record(durationS) {
        const name = `${CACHE}/${crypto.randomUUID()}.mp4`;
        let cancelTimer;

        function growAfter(elapsedS) {
            if (elapsedS === durationS) return end();

            cancelTimer = clock.after(SECOND_MS, () => {
                files
                    .write(name, {
                        modifiedAtMs: clock.now(),
                        size: (elapsedS + 1) * VIDEO_BYTES_PER_S,
                    })
                    .catch(end);
                growAfter(elapsedS + 1);
            });
        }

        return new Promise((resolve, reject) => {
            end = async (error) => {
                end = noop;
                cancelTimer();

                if (!error && (await files.exists(name))) {
                    resolve(files.uri(name));
                } else reject(error ?? new Error('No video was recorded.'));
            };
            growAfter(0);
        });
    }

    async function listLeftovers() {
        return Promise.all(
            (await files.list(CACHE)).map(async ({ name }) => ({
                modifiedAtMs: (await files.read(`${CACHE}/${name}`))
                    .modifiedAtMs,
                uri: await files.uri(`${CACHE}/${name}`),
            })),
        );
    }

    const recorder = {
        ...createSimulatedAccess(),
        close() {
            recorder.opened = null;
            end(new Error('The camera was closed.'));
        },
        listLeftovers,
        open: async (options) => void (recorder.opened = options),
        /** `{hasSound}` while the camera is open. */
        opened: null,
        Preview: () => null,
        record,
        stop: () => void end(),
    };

    return recorder;
}
