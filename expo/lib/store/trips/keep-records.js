import { toIso } from '@farbeam/functions/shared/time.js';
import { damageFound } from '../status/status-slice.js';
import { selectOpenTripId, tripClosed, tripOpened } from './trips-slice.js';
import { summariseTrip } from './trips-thunks.js';

export function keepRecords(records) {
    return (dispatch, getState, { randomId, tripArchive }) => {
        for (const record of records) {
            if (record.kind === 'start') {
                dispatch(
                    tripOpened({ id: randomId(), startedAt: toIso(record.t) }),
                );
            }

            const tripId = selectOpenTripId(getState());

            tripArchive.append(tripId, record);

            if (record.kind !== 'end') continue;

            dispatch(tripClosed());
            tripArchive
                .save()
                .then(() => dispatch(summariseTrip(tripId)))
                .catch(() => dispatch(damageFound(tripId)));
        }
    };
}
