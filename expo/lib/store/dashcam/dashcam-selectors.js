import { createSelector } from '@reduxjs/toolkit';
import { BYTES_PER_MB } from '../../i18n/formats.js';
import { selectIsInForeground } from '../device/device-slice.js';
import { selectIsLoaded } from '../status/status-slice.js';
import { selectTrips } from '../trips/trips-slice.js';

export function selectClips(state) {
    return state.dashcam.clips;
}

export function selectClipById(state, clipId) {
    return selectClips(state).find(({ id }) => id === clipId) ?? null;
}

export function selectTakes(state) {
    return state.dashcam.takes;
}

export function selectCapBytes(state) {
    return state.settings.storageCapMB * BYTES_PER_MB;
}

/** `name` is `camera` or `microphone`. */
export function selectAccess(state, name) {
    return state.dashcam.access?.[name] ?? null;
}

export function selectFilmingTake({ dashcam }) {
    return dashcam.takes.find(({ id }) => id === dashcam.filmingId) ?? null;
}

export function selectIsRecording(state) {
    return state.dashcam.filmingId !== null;
}

export function selectIsRecordingWanted(state) {
    return state.dashcam.startedBy !== null;
}

export function selectIsKept({ dashcam }) {
    return dashcam.filmingId !== null && dashcam.filmingId === dashcam.keptId;
}

export function selectIsPausedInBackground(state) {
    return selectIsRecordingWanted(state) && !selectIsInForeground(state);
}

export function selectRecordingNotice(state) {
    return state.dashcam.notice;
}

/** What the camera should be doing: `off`, `preview`, `record` or `recordWithSound`. */
export function selectCameraMode(state) {
    const { dashcam, settings } = state;

    if (
        selectAccess(state, 'camera') !== 'granted' ||
        !selectIsInForeground(state) ||
        !selectIsLoaded(state)
    ) {
        return 'off';
    }
    if (!selectIsRecordingWanted(state)) {
        return dashcam.isPreviewing && dashcam.notice !== 'cameraFailed'
            ? 'preview'
            : 'off';
    }

    return settings.dashcamSound &&
        selectAccess(state, 'microphone') === 'granted'
        ? 'recordWithSound'
        : 'record';
}

const selectTripStarts = createSelector(
    [selectTrips],
    (trips) => new Map(trips.map(({ id, startedAt }) => [id, startedAt])),
);

/** Null for a trip that was deleted, or too short to keep. */
export function selectTripStart(state, tripId) {
    const { open } = state.trips;

    return open?.id === tripId
        ? open.startedAt
        : (selectTripStarts(state).get(tripId) ?? null);
}
