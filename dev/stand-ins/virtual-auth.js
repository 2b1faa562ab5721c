import { AppError } from '../../expo/lib/app-error.js';
import { createObservable } from './observable.js';

const unreachable = () => Promise.reject(new AppError('offline'));

/** An auth service with no server. A test says who is signed in: `{address, idToken, uid}` or null. */
export function createVirtualAuth(firstUser = null) {
    const session = createObservable({ user: firstUser });
    const setUser = (user) => session.set({ user });

    return {
        async getIdToken({ uid } = {}) {
            const { user } = session.getState();

            return user && (!uid || user.uid === uid) ? user.idToken : null;
        },
        resetPassword: unreachable,
        setUser,
        signIn: unreachable,
        signInWithToken: unreachable,
        signOut: async () => setUser(null),
        signUp: unreachable,
        watch(listener) {
            function tell() {
                const { user } = session.getState();

                listener(
                    user && { address: user.address ?? null, uid: user.uid },
                );
            }

            session.subscribe(tell);
            tell();
        },
    };
}
