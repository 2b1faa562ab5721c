import { HAZARD_TYPES, pointSchema } from '@farbeam/functions/shared/hazard.js';
import { z } from 'zod';
import { createTripArchive } from '../../trips/trip-archive.js';
import { saveFailed, saveRecovered } from '../status/status-slice.js';
import {
    selectSilences,
    silencesAdded,
    silencesSlice,
} from './silences-slice.js';
import { selectTrips, summariesRestored, tripsSlice } from './trips-slice.js';
import { reconcileTrips } from './trips-thunks.js';

const TRACKS = 'trips/';

const summarySchema = z.object({
    id: z.string(),
    startedAt: z.string(),
    endedAt: z.string(),
    distanceM: z.number(),
    maxSpeedKmh: z.number(),
    speedingCount: z.int(),
    speedingHazardIds: z.array(z.string()),
    wasCutOff: z.boolean(),
});

const silenceSchema = z.object({
    corridorM: z.number(),
    createdAt: z.string(),
    hazard: pointSchema.extend({ id: z.string(), type: z.enum(HAZARD_TYPES) }),
    id: z.string(),
    stretch: z.array(pointSchema),
    tripIds: z.array(z.string()),
});

function createTools(tools, { dispatch, getState }) {
    function onSaveResult(isSaved) {
        if (isSaved === getState().status.unsavedFiles.includes(TRACKS)) {
            dispatch(isSaved ? saveRecovered(TRACKS) : saveFailed(TRACKS));
        }
    }

    return { tripArchive: createTripArchive({ ...tools, onSaveResult }) };
}

function saveTrack() {
    return (dispatch, getState, { tripArchive }) => tripArchive.saveIfDue();
}

export const tripsFeature = {
    createTools,
    savedFiles: [
        {
            format: 1,
            name: 'trips.json',
            restore: summariesRestored,
            schema: z.array(summarySchema),
            select: selectTrips,
        },
        {
            format: 1,
            isNeededToWarn: true,
            name: 'silences.json',
            restore: silencesAdded,
            schema: z.array(silenceSchema),
            select: selectSilences,
        },
    ],
    slices: [tripsSlice, silencesSlice],
    start: reconcileTrips,
    tick: saveTrack,
};
