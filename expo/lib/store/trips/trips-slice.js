import { createSlice } from '@reduxjs/toolkit';

export const tripsSlice = createSlice({
    // `summaries` lists the finished trips, newest first. Their points stay in the archive.
    initialState: { open: null, summaries: [] },
    name: 'trips',
    reducers: {
        summariesRestored: (trips, { payload }) => ({
            ...trips,
            summaries: payload,
        }),
        tripClosed(trips) {
            trips.open = null;
        },
        tripOpened(trips, { payload }) {
            trips.open = payload;
        },
        tripsDropped(trips, { payload: ids }) {
            trips.summaries = trips.summaries.filter(
                ({ id }) => !ids.includes(id),
            );
        },
        tripSummarised(trips, { payload: summary }) {
            trips.summaries = [
                summary,
                ...trips.summaries.filter(({ id }) => id !== summary.id),
            ].sort((a, b) => (a.startedAt < b.startedAt ? 1 : -1));
        },
    },
});

export const {
    summariesRestored,
    tripClosed,
    tripOpened,
    tripsDropped,
    tripSummarised,
} = tripsSlice.actions;

export function selectOpenTripId(state) {
    return state.trips.open?.id ?? null;
}

export function selectTrips(state) {
    return state.trips.summaries;
}

export function selectTripById(state, tripId) {
    return state.trips.summaries.find(({ id }) => id === tripId) ?? null;
}
