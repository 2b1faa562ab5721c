import { noop } from 'es-toolkit';
import { reloadAppAsync } from 'expo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as Network from 'expo-network';
import * as Sharing from 'expo-sharing';
import { AppState, Platform } from 'react-native';

// iOS is "inactive" behind a system dialog or the control centre, where the app is still in use.
function isInForeground() {
    return (
        AppState.currentState === 'active' ||
        AppState.currentState === 'inactive'
    );
}

// Both calls reject on Android while the app has no activity, and then there is no screen to keep on.
function keepAwake(tag) {
    activateKeepAwakeAsync(tag).catch(noop);

    return () => void deactivateKeepAwake(tag).catch(noop);
}

function onOnlineChange(listener) {
    const report = ({ isConnected }) => listener(isConnected !== false);

    Network.addNetworkStateListener(report);
    Network.getNetworkStateAsync().then(report, noop);
}

function openBatterySettings() {
    if (Platform.OS === 'ios') return Linking.openSettings();

    return Linking.sendIntent(
        'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
    ).catch(() => Linking.openSettings());
}

export const phoneSystem = {
    isInForeground,
    keepAwake,
    languageTags: () => getLocales().map((locale) => locale.languageTag),
    onForegroundChange: (listener) =>
        AppState.addEventListener('change', () => listener(isInForeground())),
    onOnlineChange,
    openBatterySettings,
    openSettings: () => Linking.openSettings(),
    restart: () =>
        reloadAppAsync('The speech engine closed with the activity.'),
    share: ({ mimeType, uri }) => Sharing.shareAsync(uri, { mimeType }),
};
