import { Timestamp } from 'firebase-admin/firestore';
import { collectionsOf } from '../database/collections.js';
import { isWithin, MINUTE_MS } from '../shared/time.js';
import { createLiveView } from './live-view.js';
import { areReportsOff, toHazard } from './stored-report.js';

export const FRESH_FOR_MS = 3000;

// A server timestamp is taken just before its write becomes visible, so each query looks back a little.
const LOOK_BACK_MS = 3000;
const EXPIRY_TOLD_FOR_MS = 10 * MINUTE_MS;

/**
 * One country's reports, kept in this instance's memory. Gives a function for the current view of them, which reads
 * only what has changed, and that once for all the polls that are waiting.
 */
export function createLiveCache({ db, now }, country) {
    const inCountry = collectionsOf(db).reports.where('country', '==', country);
    const entries = new Map();
    let readAtMs = null;
    let refreshing = null;
    let view = null;

    function takeIn({ docs, readTime }) {
        readAtMs = readTime.toMillis();

        for (const report of docs) {
            const { id, updateTime } = report;

            if (entries.get(id)?.updateTime.isEqual(updateTime)) continue;

            // Moved from Firestore's clock onto ours, erring late: a phone may then get a change twice, but never miss it.
            const changedAtMs = Math.max(
                now() - (readAtMs - updateTime.toMillis()),
                (view?.asOfMs ?? 0) + 1,
            );

            entries.set(id, {
                changedAtMs,
                hazard: toHazard(report),
                report: report.data(),
                updateTime,
            });
        }
    }

    async function refresh() {
        const asOfMs = now();
        const forgetBeforeMs = asOfMs - EXPIRY_TOLD_FOR_MS;
        const query =
            readAtMs === null
                ? inCountry.where('expiresAtMs', '>', forgetBeforeMs)
                : inCountry.where(
                      'changedAt',
                      '>',
                      Timestamp.fromMillis(readAtMs - LOOK_BACK_MS),
                  );
        const [changes, isOff] = await Promise.all([
            query.get(),
            areReportsOff(db, country),
        ]);

        takeIn(changes);

        for (const [id, { report }] of entries) {
            if (report.expiresAtMs <= forgetBeforeMs) entries.delete(id);
        }

        view = createLiveView([...entries.values()], { asOfMs, isOff });

        return view;
    }

    return () => {
        if (view && isWithin(now(), view.asOfMs, FRESH_FOR_MS)) return view;

        refreshing ??= refresh().finally(() => (refreshing = null));

        return refreshing;
    };
}
