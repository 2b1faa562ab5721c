import { z } from 'zod';
import { createTurns } from '../../create-turns.js';
import { createCamera } from '../../dashcam/create-camera.js';
import { selectIsInForeground } from '../device/device-slice.js';
import { selectIsLoaded } from '../status/status-slice.js';
import { selectOpenTripId } from '../trips/trips-slice.js';
import { enforceCap, recoverClips } from './clip-thunks.js';
import {
    selectCameraMode,
    selectCapBytes,
    selectClips,
    selectIsPausedInBackground,
    selectTakes,
} from './dashcam-selectors.js';
import { dashcamChanged, dashcamSlice } from './dashcam-slice.js';
import { explainPause, followTrip, refreshAccess } from './dashcam-thunks.js';
import { followCameraMode } from './recording-loop.js';

const takeSchema = z.object({
    durationS: z.int(),
    id: z.string(),
    startedAt: z.iso.datetime(),
    tripId: z.string().nullable(),
});

const clipSchema = takeSchema.extend({
    fileUri: z.string(),
    protected: z.boolean(),
    sizeBytes: z.int(),
});

function createTools(tools, { getState }) {
    return {
        camera: createCamera(tools),
        mediaStore: tools.createMediaStore({
            files: tools.files,
            getCapBytes: () => selectCapBytes(getState()),
        }),
        takeTurns: createTurns(),
    };
}

// The cap also changes when the settings are restored, and the first warning must not wait for clips.
function followCap() {
    return (dispatch, getState) =>
        selectIsLoaded(getState()) && dispatch(enforceCap());
}

function recheckAccess(isInForeground) {
    return (dispatch, getState) =>
        isInForeground &&
        getState().dashcam.access &&
        dispatch(refreshAccess());
}

export const dashcamFeature = {
    createTools,
    reactions: [
        { run: followCameraMode, select: selectCameraMode },
        { run: followTrip, select: selectOpenTripId },
        { run: followCap, select: selectCapBytes },
        { run: explainPause, select: selectIsPausedInBackground },
        { run: recheckAccess, select: selectIsInForeground },
    ],
    savedFiles: [
        {
            format: 1,
            name: 'clips.json',
            restore: (clips) => dashcamChanged({ clips }),
            schema: z.array(clipSchema),
            select: selectClips,
        },
        {
            format: 1,
            name: 'takes.json',
            restore: (takes) => dashcamChanged({ takes }),
            schema: z.array(takeSchema),
            select: selectTakes,
        },
    ],
    slices: [dashcamSlice],
    start: recoverClips,
};
