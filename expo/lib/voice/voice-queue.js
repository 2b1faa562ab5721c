import { attemptAsync, noop } from 'es-toolkit';

// A sleeping Bluetooth receiver swallows the start of a phrase, and every receiver plays its end late.
const LEAD_IN_MS = { auto: 700, aux: 150, bluetooth: 900, speaker: 150 };
const TAIL_MS = 400;
// Speech engines can fail without a word.
const WATCHDOG_MS = 8000;
const AUDIO_CALL_MS = 1000;
const SLOWEST_MS_PER_LETTER = 90;

/**
 * Speaks one phrase at a time, ducking other audio for the length of a burst.
 *
 * `speech` is the device: `holdAudio(audio)`, `releaseAudio(audio)`, `say({text, language})`, `stop()` and `playTone()`.
 */
export function createVoiceQueue({ clock, getAudio, speech }) {
    let waiting = [];
    let burst = null;
    let interrupt = noop;

    // No audio call may cost the driver the next, whether it fails or never answers. Gives whether it ended by itself.
    function attempt(call, { limitMs = AUDIO_CALL_MS, onStart = noop } = {}) {
        return new Promise((resolve) => {
            const cancelLimit = clock.after(limitMs, () => resolve(false));
            const end = (hasEnded) => {
                cancelLimit();
                resolve(hasEnded);
            };

            onStart(() => end(false));
            attemptAsync(async () => call()).then(() => end(true));
        });
    }

    async function sound(phrase) {
        const hasSpoken =
            phrase.language &&
            (await attemptAsync(async () => speech.say(phrase)))[0] === null;

        if (!hasSpoken) await speech.playTone();
    }

    async function speak(phrase) {
        const hasEnded = await attempt(() => sound(phrase), {
            limitMs: Math.max(
                WATCHDOG_MS,
                phrase.text.length * SLOWEST_MS_PER_LETTER,
            ),
            onStart: (cutShort) => (interrupt = cutShort),
        });

        if (!hasEnded) await attempt(() => speech.stop());
    }

    function pause(durationMs) {
        return new Promise((resolve) => clock.after(durationMs, resolve));
    }

    async function runBurst() {
        await attempt(() => speech.holdAudio(getAudio()));
        await pause(LEAD_IN_MS[getAudio().route]);

        while (waiting.length > 0) {
            const phrase = waiting.shift()();

            if (phrase) await speak(phrase);
            if (waiting.length === 0) await pause(TAIL_MS);
        }

        await attempt(() => speech.releaseAudio(getAudio()));
    }

    async function drain() {
        try {
            while (waiting.length > 0) await runBurst();
        } finally {
            burst = null;
        }
    }

    return {
        hush() {
            waiting = [];
            interrupt();
        },
        /** `compose` runs when the phrase's turn comes, and gives null if it is no longer worth saying. */
        say(compose, { isUrgent = false } = {}) {
            if (isUrgent) {
                waiting.unshift(compose);
                interrupt();
            } else {
                waiting.push(compose);
            }

            burst ??= drain();
        },
        untilQuiet: () => burst,
    };
}
