import { SIGNAL_LOST_MS } from './motion.js';

export const CLOCKS_AGREE = { doubt: null, skewMs: 0 };

const STEADY_WITHIN_MS = 1500;
const STEADY_FOR_MS = 3000;

// A late delivery catches up or stands still. Only a phone clock that is set wrong stays off by the
// same amount while both clocks run.
function compareClocks(timing, fixAt, nowMs) {
    const lagMs = nowMs - fixAt - timing.skewMs;
    const { doubt, skewMs } = timing;

    if (Math.abs(lagMs) <= SIGNAL_LOST_MS / 2) {
        return doubt ? { doubt: null, skewMs } : timing;
    }
    if (!doubt || Math.abs(lagMs - doubt.lagMs) > STEADY_WITHIN_MS) {
        return { doubt: { lagMs, since: nowMs }, skewMs };
    }

    return nowMs - doubt.since >= STEADY_FOR_MS
        ? { doubt: null, skewMs: skewMs + lagMs }
        : timing;
}

/**
 * Puts one delivery of fixes in order and on the phone's clock. Fixes from before `sinceMs`, such as a cached
 * last position, are dropped. Only the newest can be `isLive`; the rest serve the trip log alone.
 */
export function timeFixes(previous, delivered, { nowMs, sinceMs }) {
    const sorted = [...delivered].sort((a, b) => a.t - b.t);
    const newestAt = sorted.at(-1).t;
    const timing = compareClocks(previous, newestAt, nowMs);
    const fixes = sorted
        .map((fix) => ({
            ...fix,
            isLive:
                fix.t === newestAt &&
                nowMs - fix.t - timing.skewMs <= SIGNAL_LOST_MS,
            t: fix.t + timing.skewMs,
        }))
        .filter(
            ({ t }) =>
                t >= sinceMs - SIGNAL_LOST_MS &&
                t <= nowMs + SIGNAL_LOST_MS / 2,
        );

    return { fixes, timing };
}
