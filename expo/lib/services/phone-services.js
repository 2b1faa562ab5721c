import { randomUUID } from 'expo-crypto';
import { createApi } from './create-api.js';
import { createMapboxView } from './mapbox-view.js';
import { createPhoneAuth } from './phone-auth.js';
import { phoneFiles } from './phone-files.js';
import { phoneLocation } from './phone-location.js';
import { createPhoneRecorder } from './phone-recorder.js';
import { createPhoneSpeech } from './phone-speech.js';
import { phoneSystem } from './phone-system.js';
import { systemClock } from './system-clock.js';

export function createPhoneServices({ firebase, functionsUrl, mapboxToken }) {
    const auth = createPhoneAuth(firebase);

    return {
        api: createApi({ functionsUrl, getIdToken: auth.getIdToken }),
        auth,
        clock: systemClock,
        files: phoneFiles,
        location: phoneLocation,
        MapView: createMapboxView(mapboxToken),
        randomId: randomUUID,
        recorder: createPhoneRecorder(),
        speech: createPhoneSpeech(),
        system: phoneSystem,
    };
}
