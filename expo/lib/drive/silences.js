// A silence is a driver's "Not my road": `{hazard, stretch, corridorM}`.
import {
    bearingTo,
    degreesApart,
    metresBetween,
    nearestOnSegment,
} from '@farbeam/functions/shared/geometry.js';

const MOVED_M = 5;
const SAME_WAY_DEGREES = 60;

export function followsStretch({ corridorM, stretch }, position) {
    return stretch.some(
        (to, index) =>
            index > 0 &&
            nearestOnSegment(stretch[index - 1], to, position).distanceM <=
                corridorM &&
            degreesApart(bearingTo(stretch[index - 1], to), position.heading) <=
                SAME_WAY_DEGREES,
    );
}

function isSilenceFor(silence, hazard) {
    return (
        silence.hazard.id === hazard.id &&
        metresBetween(silence.hazard, hazard) <= MOVED_M
    );
}

export function withoutSilenced(hazards, silences, position) {
    if (silences.length === 0) return hazards;

    return hazards.filter(
        (hazard) =>
            !silences.some(
                (silence) =>
                    isSilenceFor(silence, hazard) &&
                    followsStretch(silence, position),
            ),
    );
}
