import {
    ADDRESS_SCHEMAS,
    profileSchema,
} from '@farbeam/functions/shared/account.js';
import { noop } from 'es-toolkit';
import { selectLanguage } from '../device/device-slice.js';
import { messageShown } from '../status/status-slice.js';
import {
    codeChannelsLoaded,
    profileLoaded,
    selectUid,
} from './account-slice.js';
import { accountForgotten } from './outbox-slice.js';

/** When the server cannot be reached, the saved profile stays on show. */
export function refreshProfile() {
    return (dispatch, getState, { api }) => {
        const uid = selectUid(getState());

        return (
            uid &&
            api
                .get('getProfile', {}, { uid })
                .then((profile) =>
                    dispatch(profileLoaded(profileSchema.parse(profile))),
                )
                .catch(noop)
        );
    };
}

/** Until the server has answered, sign-in by code is not offered. */
export function refreshCodeChannels() {
    return (dispatch, getState, { api }) =>
        api
            .get('codeChannels')
            .then(({ channels }) =>
                dispatch(
                    codeChannelsLoaded(
                        channels.filter(
                            (channel) => channel in ADDRESS_SCHEMAS,
                        ),
                    ),
                ),
            )
            .catch(noop);
}

export function rename(values) {
    return async (dispatch, getState, { api }) => {
        const profile = await api.post('renameProfile', values, {
            uid: selectUid(getState()),
        });

        dispatch(profileLoaded(profileSchema.parse(profile)));
    };
}

export function resetPassword({ email }) {
    return (dispatch, getState, { auth }) =>
        auth.resetPassword({ email, language: selectLanguage(getState()) });
}

/** Gives `{address, challenge}`, which `signInWithCode` needs beside the code. */
export function requestCode({ address }) {
    return async (dispatch, getState, { api }) => {
        const { challenge } = await api.post('requestCode', {
            address,
            language: selectLanguage(getState()),
        });

        return { address, challenge };
    };
}

export function signInWithCode(answer) {
    return async (dispatch, getState, { api, auth }) => {
        const { token, wasPasswordRemoved } = await api.post(
            'verifyCode',
            answer,
        );

        await auth.signInWithToken(token);

        if (wasPasswordRemoved) {
            dispatch(
                messageShown({
                    key: 'account:code.passwordRemoved',
                    tone: 'warning',
                }),
            );
        }
    };
}

export function deleteAccount() {
    return async (dispatch, getState, { api, auth }) => {
        const uid = selectUid(getState());

        await api.post('deleteAccount', {}, { uid });
        dispatch(accountForgotten(uid));
        await auth.signOut();
        dispatch(messageShown({ key: 'account:deletion.done' }));
    };
}
