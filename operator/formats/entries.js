import { requireWithinLimit } from '../limits.js';

/** Why one row is left out. It is no Error, since a list can have a great many and none needs a stack. */
class Skip {
    constructor(reason) {
        this.reason = reason;
    }
}

export function skip(reason) {
    throw new Skip(reason);
}

/** Runs `take(entry)` on each `{where}`, and gives `{where, reason}` for those that it skipped. */
export function takeEach(entries, take) {
    const skipped = [];

    requireWithinLimit(entries.length, 'The file holds');

    for (const entry of entries) {
        try {
            take(entry);
        } catch (error) {
            if (!(error instanceof Skip)) throw error;

            skipped.push({ where: entry.where, reason: error.reason });
        }
    }

    return skipped;
}

/** A file's own text, safe to show in a one-line message. */
export function quote(text) {
    return JSON.stringify(String(text).slice(0, 60));
}
