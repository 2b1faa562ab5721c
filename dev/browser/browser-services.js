import { mapValues, pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';
import { AppError } from '../../expo/lib/app-error.js';
import { createApi } from '../../expo/lib/services/create-api.js';
import { createLocalMediaStore } from '../local-media-store.js';
import { createBrowserAuth } from '../stand-ins/emulated-auth.js';
import { createLocalPush } from '../stand-ins/local-push.js';
import { createSimulatedDevice } from '../stand-ins/simulated-device.js';
import { createBrowserClock } from './browser-clock.js';
import { createBrowserFiles } from './browser-files.js';
import { createBrowserRecorder } from './browser-recorder.js';
import { createBrowserSpeech } from './browser-speech.js';
import { BrowserMapView } from './map/browser-map-view.js';
import { remembered } from './remembered.js';

export function createBrowserDevice() {
    const saved = remembered('device');
    const device = createSimulatedDevice({
        ...saved.get(),
        languageTags: [...navigator.languages],
    });

    device.subscribe(() =>
        saved.set(pick(device.getState(), ['permission', 'willGrant'])),
    );
    addEventListener('online', () => device.set({ isOnline: true }));
    addEventListener('offline', () => device.set({ isOnline: false }));

    return device;
}

async function download({ name, uri }) {
    Object.assign(document.createElement('a'), {
        download: name,
        href: uri,
    }).click();
}

export function createBrowserServices(device, server) {
    const clock = createBrowserClock();
    const auth = createBrowserAuth(server, device);
    const api = createApi({
        functionsUrl: server.functionsUrl,
        getIdToken: auth.getIdToken,
    });

    return {
        api: mapValues(
            api,
            (call) =>
                (...parameters) =>
                    device.getState().isOnline
                        ? call(...parameters)
                        : Promise.reject(new AppError('offline')),
        ),
        auth,
        clock,
        createMediaStore: createLocalMediaStore,
        files: createBrowserFiles(),
        location: device.location,
        MapView: BrowserMapView,
        push: createLocalPush(),
        randomId: randomUUID,
        recorder: createBrowserRecorder({ clock }),
        // The sheet's own input throws on blur in a browser.
        SheetTextInput: TextInput,
        speech: createBrowserSpeech(clock),
        system: { ...device.system, share: download },
    };
}
