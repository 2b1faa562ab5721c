import { SECOND_MS } from '@farbeam/functions/shared/time.js';
import { noop } from 'es-toolkit';
import { AppError } from '../app-error.js';
import { createTurns } from '../create-turns.js';

const STOP_EVERY_MS = SECOND_MS;
const STOP_ATTEMPTS = 5;
const OVERDUE_MS = 3 * SECOND_MS;

/**
 * Gives the recorder one user at a time, and gives up on a recording that never ends.
 *
 * `recorder` is the device: `open({hasSound})`, `close()`, `record(durationS)` for a file's URI, `stop()`,
 * `listLeftovers()` for the `{uri, modifiedAtMs}` of files never taken over, `getAccess()` for
 * `{camera, microphone}`, `requestAccess(name)`, the view `Preview`, and optionally `needsReopening()`.
 */
export function createCamera({ clock, recorder }) {
    const inTurn = createTurns();
    let user = null;
    let opened = null;

    function close() {
        if (opened) recorder.close();

        opened = null;
    }

    async function open({ hasSound }) {
        if (opened?.hasSound === hasSound && !recorder.needsReopening?.()) {
            return;
        }

        close();
        opened = { hasSound };

        try {
            await recorder.open({ hasSound });
        } catch (error) {
            close();

            throw error;
        }
    }

    async function film(durationS, signal) {
        let cancelTimer = noop;
        let giveUp;
        const stalling = new Promise((_, reject) => (giveUp = reject));
        const cut = () => insistOnStop(STOP_ATTEMPTS);

        // iOS ignores a stop that arrives before its recording has begun.
        function insistOnStop(attemptsLeft) {
            cancelTimer();

            if (attemptsLeft === 0) return giveUp(new AppError('cameraFailed'));

            cancelTimer = clock.after(STOP_EVERY_MS, () =>
                insistOnStop(attemptsLeft - 1),
            );
            recorder.stop();
        }

        cancelTimer = clock.after(durationS * SECOND_MS + OVERDUE_MS, cut);
        signal.addEventListener('abort', cut);

        try {
            return await Promise.race([recorder.record(durationS), stalling]);
        } finally {
            cancelTimer();
            signal.removeEventListener('abort', cut);
        }
    }

    /** Aborts the present user's signal, and runs `work(signal)` once that user has finished. */
    function takeOver(work) {
        user?.abort();
        user = new AbortController();

        const { signal } = user;

        return inTurn(() => work(signal));
    }

    return { close, film, open, takeOver };
}
