import { isEqual, noop, uniq } from 'es-toolkit';
import { ourLanguagesIn } from '../../i18n/languages.js';
import { deviceChanged, selectPermission } from './device-slice.js';

export function refreshPermission() {
    return async (dispatch, getState, { location }) => {
        const permission = await location.getPermission();

        if (!isEqual(permission, selectPermission(getState()))) {
            dispatch(deviceChanged({ permission }));
        }
    };
}

/** `reach` is `foreground` or `background`. Gives the permission's level afterwards. */
export function askForLocation(reach) {
    return async (dispatch, getState, { location }) => {
        await (reach === 'background'
            ? location.requestBackground()
            : location.requestForeground());
        await dispatch(refreshPermission());

        return selectPermission(getState()).level;
    };
}

/** Reads again all that the driver can change in the system settings. */
export function refreshDevice() {
    return (dispatch, getState, { speech, system }) => {
        dispatch(
            deviceChanged({
                isInForeground: system.isInForeground(),
                phoneLanguages: ourLanguagesIn(system.languageTags()),
            }),
        );

        // Nothing waits for this: an engine that never answers is assumed to have the voice.
        speech.listVoiceTags().then(
            (tags) =>
                dispatch(
                    deviceChanged({
                        voiceLanguages: uniq(ourLanguagesIn(tags)),
                    }),
                ),
            noop,
        );

        return dispatch(refreshPermission());
    };
}
