import { noop } from 'es-toolkit';

// A sleeping Bluetooth receiver swallows the start of a phrase, and every receiver plays its end late.
const LEAD_IN_MS = { auto: 700, aux: 150, bluetooth: 900, speaker: 150 };
const TAIL_MS = 400;
// Speech engines can fail without a word.
const WATCHDOG_MS = 8000;
const SLOWEST_MS_PER_LETTER = 90;

/**
 * Speaks one phrase at a time, ducking other audio for the length of a burst.
 *
 * `speech` is the device: `holdAudio()`, `releaseAudio()`, `say({text, language})`, `stop()` and `playTone()`.
 */
export function createVoiceQueue({ clock, getAudioRoute, speech }) {
    let waiting = [];
    let burst = null;
    let interrupt = noop;

    // No failure of one audio call may cost the driver the next.
    async function attempt(call, onFailure = noop) {
        try {
            await call();
        } catch {
            await onFailure();
        }
    }

    function sound(phrase) {
        const playTone = () => attempt(() => speech.playTone());

        return phrase.language
            ? attempt(() => speech.say(phrase), playTone)
            : playTone();
    }

    async function speak(phrase) {
        let cancelWatchdog;
        const hasEnded = await new Promise((resolve) => {
            interrupt = () => resolve(false);
            cancelWatchdog = clock.after(
                Math.max(
                    WATCHDOG_MS,
                    phrase.text.length * SLOWEST_MS_PER_LETTER,
                ),
                interrupt,
            );
            sound(phrase).then(() => resolve(true));
        });

        cancelWatchdog();

        if (!hasEnded) await attempt(() => speech.stop());
    }

    function pause(durationMs) {
        return new Promise((resolve) => clock.after(durationMs, resolve));
    }

    async function runBurst() {
        await attempt(() => speech.holdAudio());
        await pause(LEAD_IN_MS[getAudioRoute()]);

        while (waiting.length > 0) {
            const phrase = waiting.shift()();

            if (phrase) await speak(phrase);
            if (waiting.length === 0) await pause(TAIL_MS);
        }

        await attempt(() => speech.releaseAudio());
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
