export function createVirtualAuth() {
    return { getIdToken: async () => null };
}
