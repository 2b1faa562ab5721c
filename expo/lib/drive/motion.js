import {
    bearingTo,
    degreesApart,
    metresBetween,
} from '@farbeam/functions/shared/geometry.js';
import { median } from 'es-toolkit';

export const FASTEST_CAR_KMH = 320;
export const MOVING_KMH = 10;
export const SIGNAL_LOST_MS = 10_000;
export const STANDING_BELOW_KMH = 5;

// Movement shorter than this cannot be told from GPS jitter.
const CLEAR_MOVE_M = 20;
const CRAWLING_KMH = 20;
const CRAWLING_MOVE_M = 30;
const STEADY_MOVE_M = 50;
const FIRST_HEADING_M = 8;
const SPEED_WINDOW_MS = 5000;
const TRAIL_MS = 15_000;
const HARDEST_SPEED_GAIN_KMH = 30;
const FALSE_NORTH_DEGREES = 30;

export function speedBetween(from, to) {
    return (metresBetween(from, to) / (to.t - from.t)) * 3600;
}

function isKnown(reading) {
    return Number.isFinite(reading) && reading >= 0;
}

/** The latest stretch that is long enough, in metres or in seconds, to show a speed. */
function lastStretch(trail, fix) {
    const from =
        trail.findLast(
            (point) =>
                (point.hasSpeed && fix.speedKmh === 0) ||
                fix.t - point.t >= SPEED_WINDOW_MS ||
                metresBetween(point, fix) >= CLEAR_MOVE_M,
        ) ?? trail[0];

    return {
        hasClearlyMoved: metresBetween(from, fix) >= CLEAR_MOVE_M,
        // The stretch may begin at a stray position, which the last step alone would not.
        kmh: Math.min(
            FASTEST_CAR_KMH,
            speedBetween(from, fix),
            speedBetween(trail.at(-1), fix),
        ),
    };
}

// A stray position makes two wild stretches, out and back, which the median passes over.
function steadySpeed(trail, fix, stretch) {
    const recent = trail.filter(
        (point) => point.stretchKmh >= 0 && fix.t - point.t < SPEED_WINDOW_MS,
    );

    return median([...recent.map((point) => point.stretchKmh), stretch.kmh]);
}

function chooseSpeed(previous, fix, stretch) {
    const reported = fix.speedKmh;
    const isPossible = isKnown(reported) && reported <= FASTEST_CAR_KMH;

    if (!previous) return isPossible ? reported : 0;
    // Android reports an unknown speed as 0.
    if (reported === 0 && !stretch.hasClearlyMoved) return 0;
    if (!(reported > 0)) return steadySpeed(previous.trail, fix, stretch);

    // A sudden gain counts only when the positions bear it out.
    const believableKmh =
        Math.max(previous.speedKmh, speedBetween(previous, fix)) +
        HARDEST_SPEED_GAIN_KMH;

    return isPossible && reported <= believableKmh
        ? reported
        : previous.speedKmh || stretch.kmh;
}

function headingOver(previous, fix, lengthM) {
    const base = previous?.trail.findLast(
        (point) => metresBetween(point, fix) >= lengthM,
    );

    return base ? bearingTo(base, fix) : null;
}

function chooseHeading(previous, fix, speedKmh) {
    const kept = previous?.heading ?? null;

    if (speedKmh < STANDING_BELOW_KMH) return kept;
    if (fix.heading > 0) return fix.heading % 360;

    // At walking pace, what looks like movement may be a standing car's jitter.
    const neededM = speedKmh < CRAWLING_KMH ? CRAWLING_MOVE_M : CLEAR_MOVE_M;
    const measured =
        headingOver(previous, fix, kept === null ? FIRST_HEADING_M : neededM) ??
        kept;

    if (fix.heading !== 0) return measured;

    // Android reports an unknown heading as 0, so north counts only when the positions bear it out.
    const evidence = [
        measured ?? headingOver(previous, fix, 0) ?? 0,
        headingOver(previous, fix, STEADY_MOVE_M),
    ];

    return evidence.some(
        (heading) =>
            heading !== null && degreesApart(heading, 0) <= FALSE_NORTH_DEGREES,
    )
        ? 0
        : measured;
}

function linkFrom(previous, fix) {
    if (!previous) return 'jump';

    return fix.t - previous.t > SIGNAL_LOST_MS ? 'gap' : 'step';
}

/**
 * A fix with a speed and heading that can be trusted, worked out from the fixes before it where needed. Its `link`
 * says how it follows the previous one: `step`, `gap` (lost signal) or `jump` (no line joins them).
 */
export function deriveMotion(previous, fix) {
    const { lat, lon, t } = fix;
    const stretch = previous && lastStretch(previous.trail, fix);
    const speedKmh = Math.round(chooseSpeed(previous, fix, stretch) * 10) / 10;
    const trail =
        previous?.trail.filter((point) => t - point.t < TRAIL_MS) ?? [];

    trail.push({
        hasSpeed: fix.speedKmh > 0,
        lat,
        lon,
        stretchKmh: stretch?.kmh,
        t,
    });

    return {
        heading: chooseHeading(previous, fix, speedKmh),
        lat,
        link: linkFrom(previous, fix),
        lon,
        speedKmh,
        t,
        trail,
    };
}
