import { toIso } from '@farbeam/functions/shared/time.js';
import { uniq } from 'es-toolkit';
import { silenceLifted, silencesAdded } from './silences-slice.js';
import { selectTripById, selectTrips } from './trips-slice.js';
import { summariseTrip } from './trips-thunks.js';

// Speeding is worked out from a trip's points, so a silence removes it and its undo brings it back.
function recountSpeeding(silences) {
    return async (dispatch, getState) => {
        for (const tripId of uniq(silences.flatMap(({ tripIds }) => tripIds))) {
            if (selectTripById(getState(), tripId)) {
                await dispatch(summariseTrip(tripId));
            }
        }
    };
}

/** Accepts a "Not my road" suggestion. */
export function acceptSilences(suggested) {
    return (dispatch, getState, { clock, randomId }) => {
        const silences = suggested.map((silence) => ({
            ...silence,
            createdAt: toIso(clock.now()),
            id: randomId(),
            tripIds: selectTrips(getState())
                .filter(({ speedingHazardIds }) =>
                    speedingHazardIds.includes(silence.hazard.id),
                )
                .map(({ id }) => id),
        }));

        dispatch(silencesAdded(silences));

        return dispatch(recountSpeeding(silences));
    };
}

export function undoSilence(silence) {
    return (dispatch) => {
        dispatch(silenceLifted(silence.id));

        return dispatch(recountSpeeding([silence]));
    };
}
