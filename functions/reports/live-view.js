import { gzipSync } from 'node:zlib';
import { memoize, orderBy, partition } from 'es-toolkit';
import { toIso } from '../shared/time.js';
import { isLive } from './stored-report.js';

/** A country's reports at one moment. Each different reply is put together and gzipped once. */
export function createLiveView(entries, { asOfMs, isOff }) {
    const newestFirst = orderBy(
        entries.map(({ changedAtMs, hazard, report }) => ({
            // Expiring is a change too.
            changedAtMs:
                report.expiresAtMs <= asOfMs
                    ? Math.max(changedAtMs, report.expiresAtMs)
                    : changedAtMs,
            hazard,
            isShown: !isOff && isLive(report, asOfMs),
        })),
        ['changedAtMs'],
        ['desc'],
    );

    const replyWithNewest = memoize((count) => {
        const [shown, removed] = partition(
            newestFirst.slice(0, count),
            (entry) => entry.isShown,
        );

        return gzipSync(
            JSON.stringify({
                reports: shown.map(({ hazard }) => hazard),
                removedIds: removed.map(({ hazard }) => hazard.id),
                nowIso: toIso(asOfMs),
                ...(isOff && { reportsOff: true }),
            }),
        );
    });

    return {
        asOfMs,
        /** The gzipped reply with all that changed after `sinceMs`. */
        replySince(sinceMs) {
            const firstKnown = isOff
                ? -1
                : newestFirst.findIndex(
                      ({ changedAtMs }) => changedAtMs <= sinceMs,
                  );

            return replyWithNewest(
                firstKnown === -1 ? newestFirst.length : firstKnown,
            );
        },
    };
}
