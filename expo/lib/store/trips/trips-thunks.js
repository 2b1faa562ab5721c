import { difference } from 'es-toolkit';
import { buildTrip, SHORTEST_TRIP_M } from '../../trips/build-trip.js';
import { writeGpx } from '../../trips/trip-gpx.js';
import { selectSilences } from './silences-slice.js';
import {
    selectOpenTripId,
    selectTrips,
    tripsDropped,
    tripSummarised,
} from './trips-slice.js';

const EXPORTS_FOLDER = 'exports';

/** Gives `{summary, points, speedingEvents, warnings}`, or null. */
export function loadTrip(tripId, { isRecording, silences } = {}) {
    return async (dispatch, getState, { tripArchive }) =>
        buildTrip(tripId, await tripArchive.read(tripId), {
            isRecording,
            silences: silences ?? selectSilences(getState()),
        });
}

export function shareTrip(trip) {
    return async (dispatch, getState, { files, system }) => {
        const name = `farbeam-${trip.summary.startedAt.slice(0, 16).replace(':', '')}Z.gpx`;

        await files.remove(EXPORTS_FOLDER);
        await files.write(`${EXPORTS_FOLDER}/${name}`, writeGpx(trip));
        await system.share({
            mimeType: 'application/gpx+xml',
            name,
            uri: await files.uri(`${EXPORTS_FOLDER}/${name}`),
        });
    };
}

export function deleteTrip(tripId) {
    return async (dispatch, getState, { files, tripArchive }) => {
        await files.remove(EXPORTS_FOLDER);
        await tripArchive.remove(tripId);
        dispatch(tripsDropped([tripId]));
    };
}

/** Lists a recorded trip, or discards one that is too short. */
export function summariseTrip(tripId) {
    return async (dispatch) => {
        const trip = await dispatch(loadTrip(tripId));

        await dispatch(
            trip?.summary.distanceM >= SHORTEST_TRIP_M
                ? tripSummarised(trip.summary)
                : deleteTrip(tripId),
        );
    };
}

/** The list is only an index of the archive: this finishes trips that a kill cut off, and rebuilds a lost list. */
export function reconcileTrips() {
    return async (dispatch, getState, { tripArchive }) => {
        const listedIds = selectTrips(getState()).map(({ id }) => id);
        const storedIds = await tripArchive.listIds();
        const goneIds = difference(listedIds, storedIds);

        if (goneIds.length > 0) dispatch(tripsDropped(goneIds));

        for (const tripId of difference(storedIds, [
            ...listedIds,
            selectOpenTripId(getState()),
        ])) {
            await dispatch(summariseTrip(tripId));
        }
    };
}
