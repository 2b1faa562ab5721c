/** A value that survives a reload. */
export function remembered(name) {
    const key = `farbeam-dev-${name}`;

    return {
        get: () => JSON.parse(localStorage.getItem(key)),
        set: (value) => localStorage.setItem(key, JSON.stringify(value)),
    };
}
