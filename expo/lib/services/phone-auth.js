export function createPhoneAuth() {
    return { getIdToken: async () => null };
}
