import { random, retry } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';

const LOST_RACE = [
    GrpcStatus.ABORTED,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
];

// A race is lost only to a caller who won it, so this many can meet on one document and all get through.
const MAX_RETRIES = 50;
const LONGEST_PAUSE_MS = 100;

/**
 * Commits the batch that `fill(batch)` builds, and gives what `fill` gave. Writes carry preconditions on what was
 * read; when one fails, `fill` runs again. Transactions would lock, and time out when many meet on one document.
 */
export function commitWithRetries(db, fill) {
    async function attempt() {
        const batch = db.batch();
        const result = await fill(batch);

        await batch.commit();

        return result;
    }

    return retry(attempt, {
        delay: () => random(LONGEST_PAUSE_MS),
        retries: MAX_RETRIES,
        shouldRetry: (error) => LOST_RACE.includes(error.code),
    });
}

/** Writes `fields` on condition that the document is still as its snapshot found it, or still missing. */
export function writeIfUnchanged(batch, { exists, ref, updateTime }, fields) {
    if (exists) batch.update(ref, fields, { lastUpdateTime: updateTime });
    else batch.create(ref, fields);
}
