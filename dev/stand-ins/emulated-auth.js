export function pointAuthAtEmulator() {}

export function createBrowserAuth() {
    return { getIdToken: async () => null };
}
