export function createLocalMediaStore() {
    return null;
}
