/** Lets every pending promise callback run. */
export function settle() {
    return new Promise((resolve) => setImmediate(resolve));
}

/** A clock that moves only when told to. */
export function createVirtualClock(startMs) {
    const timers = new Set();
    let nowMs = startMs;

    function nextTimer(untilMs) {
        let next = null;

        for (const timer of timers) {
            if (timer.at <= untilMs && !(next?.at <= timer.at)) next = timer;
        }

        return next;
    }

    async function advanceTo(untilMs) {
        await settle();

        for (
            let timer = nextTimer(untilMs);
            timer;
            timer = nextTimer(untilMs)
        ) {
            timers.delete(timer);
            nowMs = Math.max(nowMs, timer.at);
            timer.callback();
            await settle();
        }

        nowMs = Math.max(nowMs, untilMs);
    }

    return {
        advance: (durationMs) => advanceTo(nowMs + durationMs),
        advanceTo,
        after(delayMs, callback) {
            const timer = { at: nowMs + delayMs, callback };

            timers.add(timer);

            return () => timers.delete(timer);
        },
        /** Moves the time and no timer: a phone that froze the app, or had its clock set. */
        jumpTo(timeMs) {
            for (const timer of timers) timer.at += timeMs - nowMs;

            nowMs = timeMs;
        },
        now: () => nowMs,
        yield: settle,
    };
}
