export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toIso(timeMs) {
    return new Date(timeMs).toISOString();
}

/** Counts in both directions, so that a clock set back cannot prolong a wait. False without a `sinceMs`. */
export function isWithin(nowMs, sinceMs, spanMs) {
    return Math.abs(nowMs - sinceMs) < spanMs;
}
