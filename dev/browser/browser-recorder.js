import { SECOND_MS } from '@farbeam/functions/shared/time.js';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useCallback, useSyncExternalStore } from 'react';
import { VIDEO_BITS_PER_S } from '../../expo/lib/dashcam/clip-rules.js';
import { createObservable } from '../stand-ins/observable.js';
import { createSimulatedAccess } from '../stand-ins/simulated-access.js';
import { cameraCache } from './browser-files.js';
import { streamDrawnRoad } from './drawn-road.js';
import { remembered } from './remembered.js';

const CHUNK_MS = 200;
const FEWEST_CHUNKS = 3;
const FILL = { height: '100%', objectFit: 'cover', width: '100%' };

/** Starts recording, and gives the function that ends it with the promise of a Blob. */
function capture(stream, type) {
    const media = new MediaRecorder(stream, {
        mimeType: type,
        videoBitsPerSecond: VIDEO_BITS_PER_S,
    });
    const chunks = [];
    const stopping = new Promise((resolve) => (media.onstop = resolve));
    // Fast playback can end a clip before its first frame.
    const playable = new Promise((resolve) => {
        media.ondataavailable = ({ data }) => {
            if (data.size > 0 && chunks.push(data) >= FEWEST_CHUNKS) resolve();
        };
    });

    media.start(CHUNK_MS);

    return async () => {
        await Promise.race([playable, stopping]);
        media.stop();
        await stopping;

        return new Blob(chunks, { type });
    };
}

/** The computer's camera, through MediaRecorder. Clips are cut by the dev clock, so fast playback shortens their video. */
export function createBrowserRecorder({ clock }) {
    const saved = remembered('camera-access');
    const permissions = createSimulatedAccess(saved.get());
    const live = createObservable({ stream: null });
    let lastBlob = Promise.resolve();
    let stop = noop;

    permissions.access.subscribe(() =>
        saved.set(permissions.access.getState()),
    );

    function Preview() {
        const { stream } = useSyncExternalStore(live.subscribe, live.getState);
        const attach = useCallback(
            (video) => void (video && (video.srcObject = stream)),
            [stream],
        );

        return (
            stream && (
                <video autoPlay muted playsInline ref={attach} style={FILL} />
            )
        );
    }

    async function open({ hasSound }) {
        const stream = await navigator.mediaDevices
            ?.getUserMedia({
                audio: hasSound,
                video: { facingMode: 'environment', height: 360, width: 640 },
            })
            .catch(noop);

        live.set({ stream: stream ?? streamDrawnRoad() });
    }

    function close() {
        const tracks = live.getState().stream?.getTracks() ?? [];

        live.set({ stream: null });
        lastBlob.then(() => tracks.forEach((track) => track.stop()));
    }

    // Settles before the Blob is ready: under fast playback, waiting for it would look like a hung camera.
    function record(durationS) {
        return new Promise((resolve) => {
            const format = MediaRecorder.isTypeSupported('video/webm')
                ? 'webm'
                : 'mp4';
            const uri = `camera:${randomUUID()}.${format}`;
            const finish = capture(live.getState().stream, `video/${format}`);
            const cancelTimer = clock.after(durationS * SECOND_MS, () =>
                stop(),
            );

            stop = () => {
                stop = noop;
                cancelTimer();
                lastBlob = finish();
                cameraCache.set(uri, lastBlob);
                resolve(uri);
            };
        });
    }

    return {
        ...permissions,
        close,
        listLeftovers: async () => [],
        open,
        Preview,
        record,
        stop: () => stop(),
    };
}
