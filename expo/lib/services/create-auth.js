import { once, withTimeout } from 'es-toolkit';
import { AppError } from '../app-error.js';

const OPTIONAL_TOKEN_WAIT_MS = 5000;

const CODES = {
    'auth/email-already-in-use': 'email-taken',
    'auth/invalid-credential': 'wrong-password',
    'auth/invalid-email': 'invalid',
    'auth/invalid-refresh-token': 'unauthenticated',
    'auth/network-request-failed': 'offline',
    'auth/password-does-not-meet-requirements': 'weak-password',
    'auth/too-many-requests': 'too-soon',
    'auth/user-disabled': 'disabled',
    'auth/user-not-found': 'wrong-password',
    'auth/user-token-expired': 'unauthenticated',
    'auth/weak-password': 'weak-password',
    'auth/wrong-password': 'wrong-password',
};

/**
 * The auth service over Firebase Authentication. Failures are AppErrors.
 * `connect()` gives `{auth, sdk}`, and is not called before somebody watches or signs in.
 */
export function createAuth(connect) {
    const connection = once(connect);
    let isSignedIn = false;

    async function run(work) {
        try {
            return await work(connection());
        } catch (cause) {
            throw new AppError(CODES[cause.code] ?? 'server', { cause });
        }
    }

    function signOut() {
        return run(({ auth }) => auth.signOut());
    }

    async function readToken({ isForced, uid }) {
        try {
            return await run(async ({ auth }) => {
                await auth.authStateReady();

                const user = auth.currentUser;

                return user && (!uid || user.uid === uid)
                    ? user.getIdToken(isForced)
                    : null;
            });
        } catch (error) {
            if (error.code === 'unauthenticated') await signOut();

            throw error;
        }
    }

    return {
        /** The token of `uid`, or null if they are not signed in. With no `uid`, any that is quick to get. */
        async getIdToken(options = {}) {
            if (options.uid) return readToken(options);

            return isSignedIn
                ? withTimeout(() => readToken(options), OPTIONAL_TOKEN_WAIT_MS)
                : null;
        },
        resetPassword: ({ email, language }) =>
            run(async ({ auth, sdk }) => {
                auth.languageCode = language;

                // The answer must not tell who has an account.
                await sdk.sendPasswordResetEmail(auth, email).catch((error) => {
                    if (error.code !== 'auth/user-not-found') throw error;
                });
            }),
        signIn: ({ email, password }) =>
            run(({ auth, sdk }) =>
                sdk.signInWithEmailAndPassword(auth, email, password),
            ),
        signInWithToken: (token) =>
            run(({ auth, sdk }) => sdk.signInWithCustomToken(auth, token)),
        signOut,
        signUp: ({ email, password }) =>
            run(({ auth, sdk }) =>
                sdk.createUserWithEmailAndPassword(auth, email, password),
            ),
        /** Tells who is signed in, as `{address, uid}` or null, once that is known and at each change. */
        watch(listener) {
            connection().auth.onAuthStateChanged((user) => {
                isSignedIn = user !== null;
                listener(
                    user && {
                        address: user.email ?? user.phoneNumber,
                        uid: user.uid,
                    },
                );
            });
        },
    };
}
