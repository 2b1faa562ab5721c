import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { selectUid } from './account-slice.js';

const NOT_LOADED = { board: null, errorCode: null };

const rowSchema = z.object({
    displayName: z.string(),
    isOwn: z.boolean(),
    rank: z.int(),
    rating: z.int(),
});
const boardSchema = z.object({
    own: rowSchema.nullable(),
    rows: z.array(rowSchema),
});

export const loadLeaderboard = createAsyncThunk(
    'leaderboards/load',
    async (period, { extra: { api }, getState }) =>
        boardSchema.parse(
            await api.get(
                'leaderboard',
                { period },
                { uid: selectUid(getState()) },
            ),
        ),
);

const leaderboardsSlice = createSlice({
    extraReducers: (builder) =>
        builder.addAsyncThunk(loadLeaderboard, {
            pending(boards, { meta: { arg, requestId } }) {
                boards[arg] = {
                    board: boards[arg]?.board ?? null,
                    errorCode: null,
                    requestId,
                };
            },
            settled(boards, { error, meta: { arg, requestId }, payload }) {
                if (boards[arg]?.requestId !== requestId) return;

                if (error) boards[arg].errorCode = error.code ?? 'server';
                else boards[arg].board = payload;
            },
        }),
    // By period.
    initialState: {},
    name: 'leaderboards',
    reducers: { boardsForgotten: () => ({}) },
});

export const leaderboardFeature = {
    reactions: [
        { run: leaderboardsSlice.actions.boardsForgotten, select: selectUid },
    ],
    slices: [leaderboardsSlice],
};

/** `{board, errorCode}`. The last board stays while a newer one loads or fails. */
export function selectLeaderboard(state, period) {
    return state.leaderboards[period] ?? NOT_LOADED;
}
