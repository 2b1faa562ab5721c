import Constants from 'expo-constants';
import { createLocalMediaStore } from '../dev/local-media-store.js';
import { startApp } from './app/start-app.js';
import { createPhoneServices } from './lib/services/phone-services.js';
import { readReleaseSettings } from './release-settings.js';

startApp({
    ...createPhoneServices(
        readReleaseSettings(Constants.expoConfig.extra.settings),
    ),
    createMediaStore: createLocalMediaStore,
    push: null,
});
