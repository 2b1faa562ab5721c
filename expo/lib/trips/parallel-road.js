// Finds the warnings that came from a road beside the driver's, from the track alone.
import {
    bearingTo,
    metresBetween,
    nearestOnSegment,
} from '@farbeam/functions/shared/geometry.js';
import { meanBy, minBy, range, round } from 'es-toolkit';

// Nearer than this, a camera may well watch the driver's own road.
const CLEAR_DISTANCE_M = 33;
const WIDEST_CORRIDOR_M = 25;
const CORRIDOR_SHARE = 0.6;
const BEND_M = 13;
const JUDGED_BEFORE_M = 200;
// A faster drive is warned earlier, so the stretch begins well before this warning did.
const REMEMBERED_BEFORE_M = 500;
const AFTER_M = 100;
const SMOOTHING_M = 110;
const STRETCH_STEP_M = 30;

/** The unbroken track from `index` onwards (`step` 1) or back (−1), without the points of a standing car. */
function walk(points, index, step, lengthM) {
    const walked = [points[index]];

    for (
        let at = index, leftM = lengthM;
        leftM > 0 &&
        points[at + step] &&
        points[Math.max(at, at + step)].link === 'step';
        at += step
    ) {
        const strideM = metresBetween(walked.at(-1), points[at + step]);

        if (strideM < 10 || points[at + step].speed < 5) continue;

        walked.push(points[at + step]);
        leftM -= strideM;
    }

    return walked;
}

function smooth(track) {
    return track.map((point, index) => {
        const around = track
            .slice(Math.max(0, index - 4), index + 5)
            .filter((other) => metresBetween(point, other) <= SMOOTHING_M);

        return {
            lat: round(
                meanBy(around, ({ lat }) => lat),
                5,
            ),
            lon: round(
                meanBy(around, ({ lon }) => lon),
                5,
            ),
        };
    });
}

/** How far to the right of a line a point lies; negative is left. */
function rightOfM(from, to, point) {
    return (
        metresBetween(from, point) *
        Math.sin(
            ((bearingTo(from, point) - bearingTo(from, to)) * Math.PI) / 180,
        )
    );
}

// A driver who turns or forks away leaves a track that bulges toward the hazard: straight on led to it.
function bendsAway(track, side) {
    return track.some((from, start) =>
        track.some((to, end) =>
            track
                .slice(start + 1, end)
                .some((point) => side * rightOfM(from, to, point) > BEND_M),
        ),
    );
}

function thin(track) {
    const kept = [track[0]];

    for (const point of track.slice(1, -1)) {
        if (metresBetween(kept.at(-1), point) >= STRETCH_STEP_M) {
            kept.push(point);
        }
    }

    return [...kept, track.at(-1)];
}

function judge(track, warnedIndex, hazard) {
    const nearest = minBy(
        range(warnedIndex, track.length - 1).map((index) => ({
            index,
            ...nearestOnSegment(track[index], track[index + 1], hazard),
        })),
        ({ distanceM }) => distanceM,
    );

    if (!(nearest?.distanceM >= CLEAR_DISTANCE_M)) return null;

    const start = track.findLastIndex(
        (point, index) =>
            index < warnedIndex &&
            metresBetween(point, track[warnedIndex]) >= JUDGED_BEFORE_M,
    );
    const end = track.findIndex(
        (point, index) =>
            index > nearest.index &&
            metresBetween(track[nearest.index], point) >= AFTER_M,
    );

    const side = Math.sign(
        rightOfM(track[nearest.index], track[nearest.index + 1], hazard),
    );

    if (
        end < 0 ||
        bendsAway(thin(track.slice(Math.max(0, start), end + 1)), side)
    ) {
        return null;
    }

    const { id, lat, lon, type } = hazard;

    return {
        asideM: nearest.distanceM,
        silence: {
            corridorM: Math.min(
                WIDEST_CORRIDOR_M,
                Math.round(nearest.distanceM * CORRIDOR_SHARE),
            ),
            hazard: { id, lat, lon, type },
            stretch: thin(track.slice(0, end + 1)),
        },
    };
}

/** `{asideM, silences}` if the car passed clearly alongside every hazard of a warning, else null. */
export function suggestSilences(points, { hazards, t }) {
    const index = points.findIndex((point) => point.t >= t);

    if (index < 0 || hazards.some(({ source }) => source === 'community')) {
        return null;
    }

    const before = walk(points, index, -1, REMEMBERED_BEFORE_M)
        .slice(1)
        .reverse();
    const after = walk(
        points,
        index,
        1,
        1.5 * metresBetween(points[index], hazards[0]) + 3 * AFTER_M,
    );
    const track = smooth([...before, ...after]);
    const verdicts = hazards.map((hazard) =>
        judge(track, before.length, hazard),
    );

    return verdicts.every(Boolean)
        ? {
              asideM: verdicts[0].asideM,
              silences: verdicts.map(({ silence }) => silence),
          }
        : null;
}
