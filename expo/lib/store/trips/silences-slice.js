import { createSlice } from '@reduxjs/toolkit';

export const silencesSlice = createSlice({
    initialState: [],
    name: 'silences',
    reducers: {
        silenceLifted: (silences, { payload }) =>
            silences.filter(({ id }) => id !== payload),
        silencesAdded: (silences, { payload }) => [...silences, ...payload],
    },
});

export const { silenceLifted, silencesAdded } = silencesSlice.actions;

export function selectSilences(state) {
    return state.silences;
}
