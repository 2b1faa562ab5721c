import { createSlice } from '@reduxjs/toolkit';
import { LANGUAGES } from '../../i18n/languages.js';

export const deviceSlice = createSlice({
    initialState: {
        isInForeground: true,
        isOnline: true,
        permission: {
            canAskAgain: true,
            isSwitchedOn: true,
            level: 'undetermined',
        },
        phoneLanguages: [],
        // Null until the speech engine has answered.
        voiceLanguages: null,
    },
    name: 'device',
    reducers: {
        deviceChanged: (device, { payload }) => ({ ...device, ...payload }),
    },
});

export const { deviceChanged } = deviceSlice.actions;

export function selectIsOnline(state) {
    return state.device.isOnline;
}

export function selectIsInForeground(state) {
    return state.device.isInForeground;
}

export function selectPermission(state) {
    return state.device.permission;
}

export function selectHasPreciseLocation(state) {
    return ['whileUsing', 'always'].includes(state.device.permission.level);
}

export function selectLanguage({ device, settings }) {
    return settings.language ?? device.phoneLanguages[0] ?? 'en';
}

/** The app's language if it has a voice, else another of ours that has one, else null for a tone. */
export function selectVoiceLanguage(state) {
    const { phoneLanguages, voiceLanguages } = state.device;
    const preferred = [selectLanguage(state), ...phoneLanguages, ...LANGUAGES];

    return (
        preferred.find(
            (language) => voiceLanguages?.includes(language) ?? true,
        ) ?? null
    );
}
