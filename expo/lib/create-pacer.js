import { isWithin } from '@farbeam/functions/shared/time.js';

/** Gives a function that answers true at most once an interval. It needs no timer, and survives a clock set back. */
export function createPacer(clock, intervalMs) {
    let lastAt = -Infinity;

    return () => {
        const isDue = !isWithin(clock.now(), lastAt, intervalMs);

        if (isDue) lastAt = clock.now();

        return isDue;
    };
}
