import { profileSchema } from '@farbeam/functions/shared/account.js';
import { createSelector } from '@reduxjs/toolkit';
import { once } from 'es-toolkit';
import { z } from 'zod';
import { selectIsInForeground } from '../device/device-slice.js';
import { selectIsLoaded } from '../status/status-slice.js';
import {
    accountSlice,
    selectIsSignedIn,
    selectSession,
    sessionRestored,
    userChanged,
} from './account-slice.js';
import { refreshProfile } from './account-thunks.js';

const sessionSchema = z.object({
    address: z.string().nullable(),
    profile: profileSchema.nullable(),
    uid: z.string(),
});

function createTools({ auth }, { dispatch, getState }) {
    function follow(user) {
        dispatch(userChanged(user));

        if (user && !selectSession(getState()).profile) {
            dispatch(refreshProfile());
        }
    }

    return { watchAuth: once(async () => auth.watch(follow)) };
}

// A background start with nobody signed in never loads Firebase.
function selectNeedsAuth(state) {
    return (
        selectIsLoaded(state) &&
        (selectIsInForeground(state) || selectIsSignedIn(state))
    );
}

function startAuth() {
    return (dispatch, getState, { watchAuth }) =>
        watchAuth().catch(console.error);
}

export const accountFeature = {
    createTools,
    reactions: [{ run: startAuth, select: selectNeedsAuth }],
    savedFiles: [
        {
            format: 1,
            name: 'account.json',
            restore: sessionRestored,
            schema: z.object({ session: sessionSchema.nullable() }),
            // Wrapped, since a file that holds null counts as missing and its backup would sign the driver in again.
            select: createSelector([selectSession], (session) => ({ session })),
        },
    ],
    slices: [accountSlice],
};
