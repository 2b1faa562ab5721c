import { systemClock } from '../../expo/lib/services/system-clock.js';
import { remembered } from './remembered.js';

const FASTEST_TIMERS = 50;

/** Real time, plus all that fast playback has skipped. */
export function createBrowserClock() {
    const savedSkip = remembered('skipped-ms');
    let skippedMs = savedSkip.get() ?? 0;
    const timers = new Set();
    let rate = 1;
    const now = () => Date.now() + skippedMs;

    function after(delayMs, callback) {
        const timer = { dueAt: now() + delayMs, fire };
        const cancelTimeout = systemClock.after(
            delayMs / Math.min(rate, FASTEST_TIMERS),
            fire,
        );

        function cancel() {
            cancelTimeout();
            timers.delete(timer);
        }

        function fire() {
            cancel();
            callback();
        }

        timers.add(timer);

        return cancel;
    }

    return {
        ...systemClock,
        after,
        getRate: () => rate,
        now,
        setRate: (value) => void (rate = value),
        skipTo(timeMs) {
            skippedMs += Math.max(0, timeMs - now());
            savedSkip.set(skippedMs);

            for (const timer of timers) if (timer.dueAt <= now()) timer.fire();
        },
    };
}
