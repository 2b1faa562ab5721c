import { createAuth } from './create-auth.js';
import { secureStorage } from './secure-storage.js';

let persistence;

/** Firebase is loaded here, not at the top, so that it is never evaluated ahead of the first warning. */
export function connectPhoneAuth(firebaseSettings) {
    const { initializeApp } = require('firebase/app');
    const sdk = require('firebase/auth');

    // Firebase gives its one instance again only when asked with the very same persistence.
    persistence ??= sdk.getReactNativePersistence(secureStorage);

    return {
        auth: sdk.initializeAuth(initializeApp(firebaseSettings), {
            persistence,
        }),
        sdk,
    };
}

export function createPhoneAuth(firebaseSettings) {
    return createAuth(() => connectPhoneAuth(firebaseSettings));
}
