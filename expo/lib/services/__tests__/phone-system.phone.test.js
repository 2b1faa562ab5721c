import { deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as Network from 'expo-network';
import { AppState, Platform } from 'react-native';
import { phoneSystem } from '../phone-system.js';

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: () => Promise.reject(new Error('No activity')),
    deactivateKeepAwake: jest.fn(() =>
        Promise.reject(new Error('No activity')),
    ),
}));
jest.mock('expo-linking', () => ({
    openSettings: jest.fn(),
    sendIntent: jest.fn(() => Promise.reject(new Error('No such screen'))),
}));
jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: async () => ({ isConnected: false }),
}));

test('the network is reported at the start and on each change, and an unknown state counts as online', async () => {
    const states = [];

    await phoneSystem.onOnlineChange((isOnline) => states.push(isOnline));
    Network.addNetworkStateListener.mock.calls[0][0]({});

    expect(states).toEqual([false, true]);
});

test('a system dialog over the app is not the background', () => {
    const isInForeground = (state) =>
        Object.assign(AppState, { currentState: state }) &&
        phoneSystem.isInForeground();

    expect(['active', 'inactive', 'background'].map(isInForeground)).toEqual([
        true,
        true,
        false,
    ]);
});

test('keep-awake releases its own tag, and survives having no activity', () => {
    phoneSystem.keepAwake('hud')();

    expect(deactivateKeepAwake).toHaveBeenCalledWith('hud');
});

test('battery help opens the app’s settings where there is no battery screen', async () => {
    await phoneSystem.openBatterySettings();

    expect(Linking.sendIntent).toHaveBeenCalledTimes(
        Platform.OS === 'android' ? 1 : 0,
    );
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
