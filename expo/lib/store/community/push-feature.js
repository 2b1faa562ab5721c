import { noop } from 'es-toolkit';
import { pushMessageSchema } from '../../services/push-service.js';
import { selectIsOnline } from '../device/device-slice.js';
import { messageShown, selectIsLoaded } from '../status/status-slice.js';
import { selectUid } from './account-slice.js';
import { refreshProfile } from './account-thunks.js';

function showNotices() {
    return (dispatch, getState, { push }) => {
        push?.onMessage((message) => {
            const notice = pushMessageSchema.safeParse(message).data;

            if (!notice) return;

            dispatch(messageShown({ key: `community:notices.${notice.kind}` }));
            dispatch(refreshProfile());
        });
    };
}

function selectUidToRegister(state) {
    return selectIsLoaded(state) && selectIsOnline(state) && selectUid(state);
}

// Notices are a courtesy: a failed registration waits for the next start, sign-in or connection.
function register(uid) {
    return (dispatch, getState, { push }) =>
        uid && push?.register().catch(noop);
}

export const pushFeature = {
    reactions: [{ run: register, select: selectUidToRegister }],
    start: showNotices,
};
