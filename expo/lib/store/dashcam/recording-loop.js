import { isWithin, SECOND_MS, toIso } from '@farbeam/functions/shared/time.js';
import { AppError } from '../../app-error.js';
import {
    endTake,
    protectedBytes,
    VIDEO_BYTES_PER_S,
} from '../../dashcam/clip-rules.js';
import { BYTES_PER_MB } from '../../i18n/formats.js';
import { selectOpenTripId } from '../trips/trips-slice.js';
import { recoverClips, saveTake } from './clip-thunks.js';
import {
    selectCapBytes,
    selectClips,
    selectTakes,
} from './dashcam-selectors.js';
import { dashcamChanged, takeBegan } from './dashcam-slice.js';
import { haltRecording } from './dashcam-thunks.js';

// Left free for trips, packs and the phone itself.
const RESERVE_BYTES = 300 * BYTES_PER_MB;
const REOPEN_AFTER_MS = SECOND_MS;

function requireRoom() {
    return async (dispatch, getState, { files }) => {
        const state = getState();
        const clipBytes = state.settings.clipLengthS * VIDEO_BYTES_PER_S;

        if (protectedBytes(selectClips(state)) >= selectCapBytes(state)) {
            throw new AppError('capFull');
        }
        if ((await files.freeBytes()) < RESERVE_BYTES + clipBytes) {
            throw new AppError('phoneFull');
        }
    };
}

function recordClip(signal) {
    return async (dispatch, getState, { camera, clock, randomId }) => {
        const startMs = clock.now();
        const take = {
            durationS: getState().settings.clipLengthS,
            id: randomId(),
            startedAt: toIso(startMs),
            tripId: selectOpenTripId(getState()),
        };
        const filming = camera.film(take.durationS, signal);

        dispatch(takeBegan(take));

        const uri = await filming.finally(() =>
            dispatch(dashcamChanged({ filmingId: null })),
        );
        const tripId = take.tripId ?? selectOpenTripId(getState());

        // The next clip must not wait for this.
        dispatch(saveTake(uri, { ...endTake(take, clock.now()), tripId })).then(
            (isSaved) => isSaved || dispatch(haltRecording('saveFailed')),
        );

        if (!signal.aborted && isWithin(clock.now(), startMs, SECOND_MS)) {
            throw new Error('The camera ended the clip as soon as it began.');
        }
    };
}

function recordClips({ hasSound, signal }) {
    return async (dispatch, getState, { camera, clock }) => {
        let mayReopen = true;

        if (selectTakes(getState()).length > 0) await dispatch(recoverClips());

        while (!signal.aborted) {
            await dispatch(requireRoom());

            try {
                await camera.open({ hasSound });

                if (!signal.aborted) await dispatch(recordClip(signal));

                mayReopen = true;
            } catch (error) {
                camera.close();
                await dispatch(recoverClips());

                // A camera that hung would show the mark for another whole clip before failing again.
                if (signal.aborted || !mayReopen || error instanceof AppError) {
                    throw error;
                }

                mayReopen = false;
                await new Promise((resolve) =>
                    clock.after(REOPEN_AFTER_MS, resolve),
                );
            }
        }
    };
}

export function followCameraMode(mode) {
    return (dispatch, getState, { camera, system }) =>
        camera.takeOver(async (signal) => {
            // Also when the app is back already: a camera that has been in the background must be reopened.
            if (mode === 'off') return camera.close();
            if (signal.aborted) return;

            const letSleep =
                mode === 'preview' ? null : system.keepAwake('dashcam');
            const hasSound = mode === 'recordWithSound';

            try {
                await (mode === 'preview'
                    ? camera.open({ hasSound })
                    : dispatch(recordClips({ hasSound, signal })));
            } catch (error) {
                const notice =
                    error instanceof AppError ? error.code : 'cameraFailed';

                if (!signal.aborted) dispatch(haltRecording(notice));
            } finally {
                letSleep?.();
            }
        });
}
