import { createSlice } from '@reduxjs/toolkit';

export const dashcamSlice = createSlice({
    initialState: {
        // `{camera, microphone}`, each `granted`, `denied` or `undetermined`. Null until the dashcam is first used.
        access: null,
        // Newest first.
        clips: [],
        // The take that the camera is writing, and the last one that "Keep this" protected.
        filmingId: null,
        keptId: null,
        isPreviewing: false,
        // Why recording stopped, or has a gap.
        notice: null,
        // `driver`, `trip`, or null while nobody wants a recording.
        startedBy: null,
        // Clips that have begun and are not yet in the media store.
        takes: [],
    },
    name: 'dashcam',
    reducers: {
        dashcamChanged: (dashcam, { payload }) => ({ ...dashcam, ...payload }),
        takeBegan(dashcam, { payload: take }) {
            dashcam.filmingId = take.id;
            dashcam.takes.push(take);
        },
        takeClosed(dashcam, { payload: takeId }) {
            dashcam.takes = dashcam.takes.filter(({ id }) => id !== takeId);
        },
    },
});

export const { dashcamChanged, takeBegan, takeClosed } = dashcamSlice.actions;
