import '@rnmapbox/maps/setup-jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent, reloadAppAsync } from 'expo';
import { AppState } from 'react-native';
import { createMemoryFiles } from '../../dev/stand-ins/memory-files.js';
import {
    START_MS,
    startVirtualPhone,
} from '../../dev/stand-ins/virtual-phone.js';
import { deliverToTask, device } from '../../test/phone/device-mocks.js';
import { cameraAt, loadTrips, newCar } from '../../test/road.js';
import { phoneFiles } from '../lib/services/phone-files.js';

jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    registerRootComponent: jest.fn(),
    reloadAppAsync: jest.fn(),
}));
jest.mock('axios', () => ({
    create: () => ({
        request: () => Promise.reject(new Error('Network Error')),
    }),
}));
jest.mock('expo-camera', () => {
    const notAsked = async () => ({ canAskAgain: true, granted: false });

    return {
        Camera: {
            getCameraPermissionsAsync: notAsked,
            getMicrophonePermissionsAsync: notAsked,
        },
    };
});
jest.mock('expo-crypto', () => ({
    randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: async () => ({ isConnected: false }),
}));
jest.mock('expo-constants', () => ({
    expoConfig: {
        extra: {
            settings: {
                EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
                EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-farbeam',
                EXPO_PUBLIC_FUNCTIONS_URL: 'http://127.0.0.1',
                EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.test',
            },
        },
    },
}));

async function copyOfDisk(folder, copy = createMemoryFiles()) {
    for (const { name, sizeBytes } of await phoneFiles.list(folder)) {
        const path = `${folder}/${name}`;

        await (sizeBytes === null
            ? copyOfDisk(path, copy)
            : copy.write(path, await phoneFiles.read(path)));
    }

    return copy;
}

test('the release entry speaks and saves with no React tree, then opens every screen, and closes with its activity', async () => {
    await startVirtualPhone({
        hazards: [cameraAt(600)],
        services: { files: phoneFiles },
    });
    jest.useFakeTimers({ doNotFake: ['setImmediate'], now: START_MS });
    AppState.currentState = 'background';
    device.taskOptions = {};

    require('../index.js');

    for (const fix of newCar().run(70, 45)) {
        await jest.advanceTimersByTimeAsync(1000);
        deliverToTask([fix]);
    }

    const [trip] = await loadTrips(
        await startVirtualPhone({
            services: { files: await copyOfDisk('trips') },
        }),
    );

    expect(device.utterances.map(({ text }) => text)).toEqual([
        'Speed camera, in 300 metres. Limit 60.',
        'Slow down! Limit 60.',
    ]);
    expect(trip.points.length).toBeGreaterThanOrEqual(35);

    const [[Root]] = registerRootComponent.mock.calls;
    const passTime = () => act(() => jest.advanceTimersByTimeAsync(500));

    AppState.currentState = 'active';
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
    );
    render(<Root />);
    await passTime();
    expect(screen.getByTestId('drive-speed')).toHaveTextContent('70');

    for (const name of [
        'map',
        'dashcam',
        'trips',
        'database',
        'rating',
        'settings',
        'more',
        'account',
        'hud',
    ]) {
        fireEvent.press(
            screen.getByTestId(`drawer-${name}`, {
                includeHiddenElements: true,
            }),
        );
        await passTime();
        expect(screen.getByTestId(`${name}-screen`)).toBeOnTheScreen();
    }

    screen.unmount();
    await passTime();
    expect(device.taskOptions).toBeNull();
    expect(JSON.parse(await phoneFiles.read('trips.json')).data).toMatchObject([
        { speedingCount: 1, wasCutOff: false },
    ]);

    render(<Root />);
    await passTime();
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
