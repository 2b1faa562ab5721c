export const systemClock = {
    /** Calls back later, and gives the function that cancels it. */
    after(delayMs, callback) {
        const timer = setTimeout(callback, delayMs);

        return () => clearTimeout(timer);
    },
    now: () => Date.now(),
    /** Lets waiting events, such as a GPS fix, run in the middle of long work. */
    yield: () => new Promise((resolve) => setTimeout(resolve)),
};
