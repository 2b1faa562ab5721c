// An approach is the memory that a hazard has been announced: `{hazard, announcedAtM, hasAlerted, hasPassed}`.
import {
    metresBetween,
    nearestOnSegment,
} from '@farbeam/functions/shared/geometry.js';
import { reachM } from './relevance.js';

const RIGHT_PAST_M = 30;
const DRIVEN_ON_M = 150;

/** Notes which hazards the car has just passed, and forgets those it has left. */
export function updateApproaches(approaches, { position, previous, settings }) {
    const from = previous ?? position;
    const open = [];

    for (const approach of approaches) {
        const hasPassed =
            approach.hasPassed ||
            nearestOnSegment(from, position, approach.hazard).distanceM <=
                RIGHT_PAST_M;

        if (
            metresBetween(position, approach.hazard) <
            (hasPassed ? DRIVEN_ON_M : reachM(settings))
        ) {
            open.push(
                hasPassed === approach.hasPassed
                    ? approach
                    : { ...approach, hasPassed },
            );
        }
    }

    return open;
}

export function findApproach(approaches, hazard) {
    return approaches.find((approach) => approach.hazard.id === hazard.id);
}
