import { deviceChanged, deviceSlice, selectLanguage } from './device-slice.js';
import { refreshDevice } from './device-thunks.js';

function followDevice() {
    return (dispatch, getState, { system }) => {
        system.onOnlineChange((isOnline) =>
            dispatch(deviceChanged({ isOnline })),
        );
        system.onForegroundChange((isInForeground) =>
            dispatch(
                isInForeground
                    ? refreshDevice()
                    : deviceChanged({ isInForeground }),
            ),
        );

        return dispatch(refreshDevice());
    };
}

function switchLanguage(language) {
    return (dispatch, getState, { i18n }) => i18n.changeLanguage(language);
}

export const deviceFeature = {
    prepare: followDevice,
    reactions: [{ run: switchLanguage, select: selectLanguage }],
    slices: [deviceSlice],
};
