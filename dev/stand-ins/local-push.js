import { createObservable } from './observable.js';

/** A PushService whose messages come from `emit`. Like a real one, it delivers nothing until the app registers. */
export function createLocalPush() {
    const registration = createObservable({ isRegistered: false });
    const handlers = new Set();

    return {
        emit(message) {
            if (!registration.getState().isRegistered) return;

            for (const handler of handlers) handler(message);
        },
        onMessage: (handler) => void handlers.add(handler),
        register: async () => registration.set({ isRegistered: true }),
        registration,
    };
}
