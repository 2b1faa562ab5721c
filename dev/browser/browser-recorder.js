export function createBrowserRecorder() {
    return null;
}
