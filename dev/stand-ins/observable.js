/** State that React can follow with `useSyncExternalStore(subscribe, getState)`. Listeners get the state before. */
export function createObservable(initial) {
    const listeners = new Set();
    let state = initial;

    return {
        getState: () => state,
        set(changes) {
            const previous = state;

            state = { ...state, ...changes };

            for (const listener of listeners) listener(previous);
        },
        subscribe(listener) {
            listeners.add(listener);

            return () => listeners.delete(listener);
        },
    };
}
