import { createObservable } from './observable.js';

const FRESH_PHONE = {
    isInForeground: true,
    isLocationOn: true,
    isOnline: true,
    isWatching: false,
    languageTags: ['en'],
    permission: 'undetermined',
    // The most that the driver grants when asked.
    willGrant: 'always',
};

/** The location and system services of a phone whose state a test or the dev panel sets. */
export function createSimulatedDevice(initial) {
    const { getState, set, subscribe } = createObservable({
        ...FRESH_PHONE,
        ...initial,
    });
    const awakeTags = new Set();
    const requests = [];
    let handleFixes;

    const onChangeOf = (key) => (listener) =>
        subscribe(
            (previous) =>
                previous[key] !== getState()[key] && listener(getState()[key]),
        );

    const location = {
        getPermission: async () => ({
            canAskAgain:
                getState().permission === 'undetermined' ||
                (getState().permission === 'whileUsing' &&
                    getState().willGrant === 'always'),
            isSwitchedOn: getState().isLocationOn,
            level: getState().permission,
        }),
        onFixes: (handler) => void (handleFixes = handler),
        requestBackground: async () =>
            set({ permission: getState().willGrant }),
        requestForeground: async () =>
            set({
                permission:
                    getState().willGrant === 'always'
                        ? 'whileUsing'
                        : getState().willGrant,
            }),
        start: async () => set({ isWatching: true }),
        stop: async () => set({ isWatching: false }),
    };

    const system = {
        isInForeground: () => getState().isInForeground,
        keepAwake(tag) {
            awakeTags.add(tag);

            return () => void awakeTags.delete(tag);
        },
        languageTags: () => getState().languageTags,
        onForegroundChange: onChangeOf('isInForeground'),
        onOnlineChange(listener) {
            onChangeOf('isOnline')(listener);
            listener(getState().isOnline);
        },
        openBatterySettings: async () => void requests.push('battery settings'),
        openSettings: async () => void requests.push('app settings'),
        restart: async () => void requests.push('restart'),
        share: async (file) => void requests.push(file),
    };

    return {
        awakeTags,
        /** Settles when the app has finished with the fixes, speech included. */
        deliver: async (fixes) =>
            getState().isWatching &&
            getState().isLocationOn &&
            handleFixes(fixes),
        getState,
        location,
        /** What the app has asked the system to open or share. */
        requests,
        set,
        subscribe,
        system,
    };
}
