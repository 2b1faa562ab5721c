const dueTimes = new Map();

/** Calls back later, and gives the function that cancels it. */
function after(delayMs, callback) {
    const timer = setTimeout(run, delayMs);

    function cancel() {
        clearTimeout(timer);
        dueTimes.delete(run);
    }

    function run() {
        cancel();
        callback();
    }

    dueTimes.set(run, performance.now() + delayMs);

    return cancel;
}

/** Android freezes timers in the background, but not native events, which can stand in for them through this. */
export function runOverdue() {
    const nowMs = performance.now();

    dueTimes.forEach((dueMs, run) => dueMs < nowMs && run());
}

export const systemClock = {
    after,
    now: () => Date.now(),
    /** Lets waiting events, such as a GPS fix, run in the middle of long work. */
    yield: () => new Promise((resolve) => setTimeout(resolve)),
};
