/** As a video player writes it: 2:05. */
export function playingTime(durationS) {
    return `${Math.floor(durationS / 60)}:${String(durationS % 60).padStart(2, '0')}`;
}
