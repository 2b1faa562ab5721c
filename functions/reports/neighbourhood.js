import { minBy, uniq } from 'es-toolkit';
import { collectionsOf } from '../database/collections.js';
import { writeIfUnchanged } from '../database/commit-with-retries.js';
import { boundsAround, metresBetween } from '../shared/geometry.js';
import { isSameSighting, SAME_SPOT_M } from '../shared/report.js';
import { isLive } from './stored-report.js';

// Wider than a spot even in the Arctic, so that a spot's four corners name every cell it touches.
const CELL_DEGREES = 0.04;

function cellOf(lat, lon) {
    return `${Math.floor(lat / CELL_DEGREES)}_${Math.floor(lon / CELL_DEGREES)}`;
}

function cellsAround(point) {
    const [west, south, east, north] = boundsAround(point, SAME_SPOT_M);

    return uniq(
        [south, north].flatMap((lat) => [cellOf(lat, west), cellOf(lat, east)]),
    );
}

/**
 * Looks around a sighting. Gives `known`, the live report of the same thing if there is one, and `add(batch, report)`,
 * whose batch fails if another report came up nearby since the look.
 */
export async function readNeighbourhood({ db, now }, sighting) {
    const { cells, reports } = collectionsOf(db);
    const names = cellsAround(sighting);
    const guards = await db.getAll(...names.map((name) => cells.doc(name)));
    const { docs } = await reports.where('cell', 'in', names).get();
    const same = docs.filter(
        (report) =>
            isLive(report.data(), now()) &&
            isSameSighting(sighting, report.data()),
    );

    return {
        add(batch, report) {
            const document = reports.doc();

            for (const guard of guards) {
                writeIfUnchanged(batch, guard, {
                    expiresAtMs: report.expiresAtMs,
                    lastReportId: document.id,
                });
            }

            batch.create(document, {
                ...report,
                cell: cellOf(report.lat, report.lon),
            });

            return document.id;
        },
        known: minBy(same, (report) => metresBetween(sighting, report.data())),
    };
}
