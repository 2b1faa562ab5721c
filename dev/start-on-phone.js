import Constants from 'expo-constants';
import { startApp } from '../expo/app/start-app.js';
import { createPhoneServices } from '../expo/lib/services/phone-services.js';
import { createLocalMediaStore } from './local-media-store.js';
import { devServerSettings } from './server-settings.js';
import { pointAuthAtEmulator } from './stand-ins/emulated-auth.js';
import { createLocalPush } from './stand-ins/local-push.js';

/** A dev client: the real phone adapters, against the emulators on the machine that serves the bundle. */
export function startOnPhone() {
    const server = devServerSettings(
        Constants.expoConfig.hostUri.split(':')[0],
    );
    const services = createPhoneServices({
        ...server,
        mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? null,
    });

    pointAuthAtEmulator(server);
    startApp({
        ...services,
        createMediaStore: createLocalMediaStore,
        push: createLocalPush(),
    });
}
