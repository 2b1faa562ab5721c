import { createSlice } from '@reduxjs/toolkit';

export const accountSlice = createSlice({
    // `session` is `{address, profile, uid}`. It is saved, since Firebase can take a minute to answer offline.
    initialState: { codeChannels: [], session: null },
    name: 'account',
    reducers: {
        codeChannelsLoaded(account, { payload }) {
            account.codeChannels = payload;
        },
        profileLoaded({ session }, { payload: profile }) {
            if (session?.uid === profile.id) session.profile = profile;
        },
        sessionRestored(account, { payload }) {
            account.session = payload.session;
        },
        userChanged(account, { payload: user }) {
            if (user?.uid !== account.session?.uid) {
                account.session = user && { ...user, profile: null };
            }
        },
    },
});

export const {
    codeChannelsLoaded,
    profileLoaded,
    sessionRestored,
    userChanged,
} = accountSlice.actions;

export function selectSession(state) {
    return state.account.session;
}

export function selectUid(state) {
    return state.account.session?.uid ?? null;
}

export function selectIsSignedIn(state) {
    return state.account.session !== null;
}

/** Those of `mail` and `sms` that the server can send a sign-in code by. */
export function selectCodeChannels(state) {
    return state.account.codeChannels;
}
