import { mapValues, omit } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import * as sdk from 'firebase/auth';
import { AppError } from '../../expo/lib/app-error.js';
import { createAuth } from '../../expo/lib/services/create-auth.js';
import { connectPhoneAuth } from '../../expo/lib/services/phone-auth.js';

function emulate(auth, { authUrl }) {
    sdk.connectAuthEmulator(auth, authUrl, { disableWarnings: true });

    return { auth, sdk };
}

export function pointAuthAtEmulator(server) {
    emulate(connectPhoneAuth(server.firebase).auth, server);
}

/** The app's own auth service over the browser's storage. It obeys the dev panel's "Offline". */
export function createBrowserAuth(server, device) {
    const auth = createAuth(() =>
        emulate(
            sdk.initializeAuth(initializeApp(server.firebase), {
                persistence: sdk.browserLocalPersistence,
            }),
            server,
        ),
    );

    return {
        ...auth,
        ...mapValues(
            omit(auth, ['getIdToken', 'signOut', 'watch']),
            (call) => (input) =>
                device.getState().isOnline
                    ? call(input)
                    : Promise.reject(new AppError('offline')),
        ),
    };
}
