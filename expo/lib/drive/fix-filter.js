import { metresBetween } from '@farbeam/functions/shared/geometry.js';
import { clamp } from 'es-toolkit';
import {
    deriveMotion,
    FASTEST_CAR_KMH,
    SIGNAL_LOST_MS,
    speedBetween,
    STANDING_BELOW_KMH,
} from './motion.js';

export const NO_TRACK = { newestFixAt: 0, position: null, suspect: null };

// Anything vaguer comes from cell towers, and could not place the car on a road.
const WORST_ACCURACY_M = 150;
const ANY_GAP_KMH = 150;
const GAP_SPEED_MARGIN = 1.3;
const JITTER_M = 30;
const FOLLOW_AFTER_MS = 10_000;
const FOLLOW_AFTER_M = 25;

function isUsable({ accuracyM, lat, lon }) {
    return (
        Math.abs(lat) <= 90 &&
        Math.abs(lon) <= 180 &&
        (lat !== 0 || lon !== 0) &&
        !(accuracyM > WORST_ACCURACY_M)
    );
}

// Jamming often comes before spoofing, and at top speed a few silent minutes would reach any airport.
function fastestAverageKmh(from, to) {
    if (from.link === 'jump' || to.t - from.t <= SIGNAL_LOST_MS) {
        return FASTEST_CAR_KMH;
    }

    return clamp(
        GAP_SPEED_MARGIN * Math.max(from.speedKmh, to.speedKmh ?? 0),
        ANY_GAP_KMH,
        FASTEST_CAR_KMH,
    );
}

function couldDrive(from, to) {
    return (
        speedBetween(from, to) <=
        fastestAverageKmh(from, to) + (JITTER_M / (to.t - from.t)) * 3600
    );
}

// Given time, a spoofed position comes within driving range of the true one. It stays suspect all the same.
function continuesSuspect({ position, suspect }, fix) {
    if (!suspect || !couldDrive(suspect.position, fix)) return false;

    return (
        !couldDrive(position, fix) ||
        metresBetween(suspect.position, fix) < metresBetween(position, fix)
    );
}

function believe(believed) {
    const position = believed.at(-1);

    return {
        believed,
        track: { newestFixAt: position.t, position, suspect: null },
    };
}

function watchSuspect(track, suspect, fix) {
    const position = deriveMotion(suspect?.position, fix);
    const moves =
        position.speedKmh < STANDING_BELOW_KMH
            ? []
            : [...(suspect?.moves ?? []), position];
    const start = moves.findLastIndex(({ t }) => fix.t - t >= FOLLOW_AFTER_MS);
    const [first, ...rest] = moves.slice(Math.max(0, start));

    // A spoofer may claim any speed, so the positions themselves must have moved.
    if (start >= 0 && metresBetween(first, fix) >= FOLLOW_AFTER_M) {
        return believe([{ ...first, link: 'jump' }, ...rest]);
    }

    return {
        believed: [],
        track: {
            ...track,
            newestFixAt: fix.t,
            suspect: { moves: first ? [first, ...rest] : [], position },
        },
    };
}

/**
 * Takes a raw fix, `{t, lat, lon, speedKmh, heading, accuracyM}`, and gives the positions now `believed`: none, the
 * fix itself, or the ten seconds of driving that proved a jump true.
 */
export function filterFix(track, fix) {
    if (!(fix.t > track.newestFixAt) || !isUsable(fix)) {
        return { believed: [], track };
    }
    if (continuesSuspect(track, fix)) {
        return watchSuspect(track, track.suspect, fix);
    }
    if (track.position && !couldDrive(track.position, fix)) {
        return watchSuspect(track, null, fix);
    }

    return believe([deriveMotion(track.position, fix)]);
}
