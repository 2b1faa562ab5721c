export function createMapboxView() {
    return null;
}
