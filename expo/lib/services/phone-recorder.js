export function createPhoneRecorder() {
    return null;
}
