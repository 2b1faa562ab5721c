import { announce } from '../drive/announce.js';
import { messageShown } from '../status/status-slice.js';
import { selectOpenTripId } from '../trips/trips-slice.js';
import {
    selectAccess,
    selectIsRecordingWanted,
    selectRecordingNotice,
} from './dashcam-selectors.js';
import { dashcamChanged } from './dashcam-slice.js';

// The driver's eyes are on the road, or on another app.
function say(phrase) {
    return announce({ phrase, stage: 'dashcam' });
}

export function dismissRecordingNotice() {
    return dashcamChanged({ notice: null });
}

export function refreshAccess() {
    return async (dispatch, getState, { recorder }) => {
        const access = await recorder.getAccess();

        dispatch(dashcamChanged({ access }));

        if (
            access.camera !== 'granted' &&
            selectIsRecordingWanted(getState())
        ) {
            dispatch(haltRecording('noCamera'));
        }
        if (
            access.camera === 'granted' &&
            selectRecordingNotice(getState()) === 'noCamera'
        ) {
            dispatch(dismissRecordingNotice());
        }
    };
}

/** `name` is `camera` or `microphone`. Gives whether it is allowed afterwards. */
export function askForAccess(name) {
    return async (dispatch, getState, { recorder }) => {
        // On Android even a request that shows no dialog sends the app to the background.
        if ((await recorder.getAccess())[name] !== 'granted') {
            await recorder.requestAccess(name);
        }

        await dispatch(refreshAccess());

        return selectAccess(getState(), name) === 'granted';
    };
}

export function startRecording() {
    return async (dispatch, getState) => {
        if (!(await dispatch(askForAccess('camera')))) return;
        if (
            getState().settings.dashcamSound &&
            selectAccess(getState(), 'microphone') === 'undetermined'
        ) {
            await dispatch(askForAccess('microphone'));
        }

        dispatch(dashcamChanged({ notice: null, startedBy: 'driver' }));
    };
}

export function stopRecording() {
    return dashcamChanged({ notice: null, startedBy: null });
}

/** Ends a recording that cannot go on, and says why. */
export function haltRecording(notice) {
    return (dispatch, getState) => {
        const { isPreviewing, startedBy } = getState().dashcam;

        dispatch(dashcamChanged({ notice, startedBy: null }));

        if (startedBy) dispatch(say('stopped'));
        if (!isPreviewing) {
            dispatch(
                messageShown({ key: 'dashcam:spoken.stopped', tone: 'danger' }),
            );
        }
    };
}

export function explainPause(isPaused) {
    return (dispatch) => {
        if (!isPaused) return;

        dispatch(dashcamChanged({ notice: 'background' }));
        dispatch(say('paused'));
    };
}

/** Auto-start. The car is moving by now, so it opens no permission dialog. */
export function followTrip(tripId) {
    return async (dispatch, getState) => {
        const { dashcam, settings } = getState();

        if (tripId === null && dashcam.startedBy === 'trip') {
            dispatch(dashcamChanged({ startedBy: null }));
        }
        if (tripId === null || !settings.autoDashcam) return;

        await dispatch(refreshAccess());

        if (
            selectOpenTripId(getState()) !== tripId ||
            selectIsRecordingWanted(getState())
        ) {
            return;
        }

        dispatch(
            selectAccess(getState(), 'camera') === 'granted'
                ? dashcamChanged({ notice: null, startedBy: 'trip' })
                : haltRecording('noCamera'),
        );
    };
}
