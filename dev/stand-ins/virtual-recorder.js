export function createVirtualRecorder() {
    return null;
}
