import { SECOND_MS } from '@farbeam/functions/shared/time.js';
import { orderBy, sumBy } from 'es-toolkit';

export const VIDEO_BITS_PER_S = 4_000_000;
export const VIDEO_BYTES_PER_S = VIDEO_BITS_PER_S / 8;

export function newestFirst(clips) {
    return orderBy(clips, ['startedAt', 'id'], ['desc']);
}

export function totalBytes(clips) {
    return sumBy(clips, (clip) => clip.sizeBytes);
}

export function protectedBytes(clips) {
    return totalBytes(clips.filter((clip) => clip.protected));
}

/** What a cap deletes, oldest first. The newest clip is spared, so that "Keep this" always finds it. */
export function clipsOverCap(clips, capBytes) {
    const doomed = [];
    let excessBytes = totalBytes(clips) - capBytes;

    for (const clip of newestFirst(clips).slice(1).reverse()) {
        if (excessBytes <= 0) break;
        if (clip.protected) continue;

        doomed.push(clip);
        excessBytes -= clip.sizeBytes;
    }

    return doomed;
}

export function clipsBetween(clips, fromMs, untilMs) {
    return clips.filter(({ durationS, startedAt }) => {
        const startMs = Date.parse(startedAt);

        return startMs < untilMs && startMs + durationS * SECOND_MS > fromMs;
    });
}

/** A take is a clip not yet saved. It starts with its planned duration; this gives it the one that it reached. */
export function endTake(take, endMs) {
    const elapsedS = (endMs - Date.parse(take.startedAt)) / SECOND_MS;

    return {
        ...take,
        durationS: Math.min(Math.max(1, Math.round(elapsedS)), take.durationS),
    };
}

export function extensionOf(uri) {
    return uri.split('.').at(-1);
}
