import { CallError } from '../http/call-error.js';
import { collectionsOf, digestOf } from './collections.js';
import { writeIfUnchanged } from './commit-with-retries.js';

/**
 * Reads how much of a limit, `{name, times, withinMs}`, a `caller` has used. Gives `spend(batch)`, which refuses
 * or adds one more use to the batch, so that a call which stores nothing uses nothing up.
 */
export async function readLimit(
    { db, now },
    { name, times, withinMs },
    caller,
) {
    const snapshot = await collectionsOf(db)
        .limits.doc(digestOf(name, caller))
        .get();
    const nowMs = now();
    const usedAtMs = (snapshot.get('usedAtMs') ?? []).filter(
        (atMs) => nowMs - atMs < withinMs,
    );

    return (batch) => {
        if (usedAtMs.length >= times) {
            throw new CallError(
                'too-soon',
                `The limit on ${name} is reached. Try again later.`,
                {
                    retryAfterMs: usedAtMs[0] + withinMs - nowMs,
                },
            );
        }

        writeIfUnchanged(batch, snapshot, {
            expiresAtMs: nowMs + withinMs,
            usedAtMs: [...usedAtMs, nowMs],
        });
    };
}
