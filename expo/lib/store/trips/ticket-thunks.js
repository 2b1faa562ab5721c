import {
    boundsAround,
    metresBetween,
} from '@farbeam/functions/shared/geometry.js';
import { uniqBy } from 'es-toolkit';
import { appliesToHeading } from '../../drive/relevance.js';
import {
    CAMERA_SEARCH_M,
    describeMoment,
    pointsDuring,
} from '../../trips/ticket-moment.js';
import { selectTrips } from './trips-slice.js';
import { loadTrip } from './trips-thunks.js';

/** Gives `{trip, moment}`; `trip` is null when none was being recorded, and `moment` when it had no signal. */
export function lookUpTicket(time) {
    return async (dispatch, getState, { clock, packLookup }) => {
        const listed = [
            ...selectTrips(getState()),
            getState().trips.open ?? {},
        ].find(
            ({ endedAt, startedAt }) =>
                Date.parse(startedAt) < time.toMs &&
                (endedAt ? Date.parse(endedAt) : clock.now()) >= time.fromMs,
        );
        const trip = listed ? await dispatch(loadTrip(listed.id)) : null;
        const points = trip ? pointsDuring(trip.points, time) : [];

        if (points.length === 0) return { moment: null, trip };

        const known = await packLookup.hazardsIn(
            boundsAround(
                points[0],
                CAMERA_SEARCH_M + metresBetween(points[0], points.at(-1)),
            ),
        );
        const facing = known.filter((hazard) =>
            points.some(({ heading }) => appliesToHeading(hazard, heading)),
        );
        // What the trip noted comes first: it has the limit of that day, not today's.
        const hazards = uniqBy(
            [...trip.warnings.flatMap((warning) => warning.hazards), ...facing],
            ({ id }) => id,
        );

        return { moment: describeMoment(points, hazards), trip };
    };
}
