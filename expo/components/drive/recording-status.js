export function RecordingMark() {
    return null;
}

export function RecordingBanner() {
    return null;
}
