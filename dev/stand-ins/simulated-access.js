import { createObservable } from './observable.js';

/** Camera and microphone permissions that a test or the dev panel sets. A driver who is asked says yes. */
export function createSimulatedAccess(initial) {
    const access = createObservable({
        camera: 'undetermined',
        microphone: 'undetermined',
        ...initial,
    });

    return {
        access,
        getAccess: async () => access.getState(),
        async requestAccess(name) {
            if (access.getState()[name] === 'undetermined') {
                access.set({ [name]: 'granted' });
            }
        },
    };
}
