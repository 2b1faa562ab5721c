import { MINUTE_MS } from '@farbeam/functions/shared/time.js';
import { noop } from 'es-toolkit';

// The task manager runs timers for ten minutes, and starts that count again only once no task is pending.
const LONGEST_HOLD_MS = 2 * MINUTE_MS;

/**
 * Gives `hold(work)`, the promise for a task to return. Each pending task occupies one of Android's few job slots,
 * which later fixes need, so only the newest waits, for the work of all.
 */
export function createTaskHold() {
    let heldSinceMs;
    let release = noop;
    let unfinished = 0;

    function finish() {
        unfinished -= 1;

        if (unfinished === 0) release();
    }

    return (work) =>
        new Promise((resolve, reject) => {
            const nowMs = performance.now();

            release();
            release = resolve;

            if (unfinished === 0) heldSinceMs = nowMs;

            if (nowMs - heldSinceMs >= LONGEST_HOLD_MS) {
                heldSinceMs = nowMs;
                release();
            }

            unfinished += 1;
            Promise.resolve(work).catch(reject).finally(finish);
        });
}
