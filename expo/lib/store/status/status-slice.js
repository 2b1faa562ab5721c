import { createSlice } from '@reduxjs/toolkit';

const statusSlice = createSlice({
    initialState: {
        damagedFiles: [],
        message: null,
        // `starting`, then `warning` once all that warnings need is loaded, then `loaded`.
        phase: 'starting',
        unsavedFiles: [],
    },
    name: 'status',
    reducers: {
        damageDismissed(status) {
            status.damagedFiles = [];
        },
        damageFound(status, { payload: name }) {
            status.damagedFiles.push(name);
        },
        messageEnded(status) {
            status.message = null;
        },
        /** Shows a passing message: `{key, tone?, values?}`, where `key` names a translation. */
        messageShown(status, { payload }) {
            status.message = payload;
        },
        phaseReached(status, { payload }) {
            status.phase = payload;
        },
        saveFailed(status, { payload: name }) {
            if (status.unsavedFiles.includes(name)) return;

            status.unsavedFiles.push(name);
            status.message = { key: 'common:saveFailed', tone: 'danger' };
        },
        saveRecovered(status, { payload: name }) {
            status.unsavedFiles = status.unsavedFiles.filter(
                (each) => each !== name,
            );
        },
    },
});

export const {
    damageDismissed,
    damageFound,
    messageEnded,
    messageShown,
    phaseReached,
    saveFailed,
    saveRecovered,
} = statusSlice.actions;

export const statusFeature = { slices: [statusSlice] };

export function selectIsLoaded(state) {
    return state.status.phase === 'loaded';
}
