import { HOUR_MS } from '../shared/time.js';
import { collectionsOf } from './collections.js';
import { deleteMatches, drainQuery } from './drain-query.js';

// `realtime` reads reports for a while after they expire, to tell the phones.
const REPORTS_LINGER_MS = HOUR_MS;

/** Deletes all that has expired. No rule depends on it having run. */
export async function cleanUp({ db, now }) {
    const { cells, codes, limits, receipts, reports, votes } =
        collectionsOf(db);
    const expiredBy = (collection, timeMs) =>
        collection.where('expiresAtMs', '<=', timeMs);

    for (const collection of [cells, codes, limits, receipts]) {
        await deleteMatches(expiredBy(collection, now()));
    }

    await drainQuery(
        expiredBy(reports, now() - REPORTS_LINGER_MS),
        async (batch, { id, ref }) => {
            await deleteMatches(votes.where('hazardId', '==', id));
            batch.delete(ref);
        },
    );
}
