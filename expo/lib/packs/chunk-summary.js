import { HAZARD_TYPES } from '@farbeam/functions/shared/hazard.js';
import { round } from 'es-toolkit';

const MAX_CELLS = 25;
// The finest grid with few enough cells in use is chosen, which keeps far-flung towns apart.
const GRID_SIDES = [40, 20, 10, 5];

function gather({ count, lats, lons, typeAt }, cellOf) {
    const cells = new Map();

    for (let row = 0; row < count; row += 1) {
        const key = cellOf(row);

        if (!cells.has(key)) {
            if (cells.size === MAX_CELLS) return null;

            cells.set(key, { byType: {}, latSum: 0, lonSum: 0, total: 0 });
        }

        const cell = cells.get(key);
        const type = typeAt(row);

        cell.byType[type] = (cell.byType[type] ?? 0) + 1;
        cell.latSum += lats[row];
        cell.lonSum += lons[row];
        cell.total += 1;
    }

    return [...cells.values()];
}

/** Gives the band, of `side` equal ones, that a row's value lies in. */
function bandsOf(values) {
    const least = Math.min(...values);
    const span = Math.max(...values) - least || 1;

    return (row, side) =>
        Math.min(side - 1, Math.floor(((values[row] - least) / span) * side));
}

/** What the map draws of an opened chunk from far away: `[lat, lon, ...a count for each of HAZARD_TYPES]` by cell. */
export function summariseChunk(chunk) {
    const [latBand, lonBand] = [chunk.lats, chunk.lons].map(bandsOf);
    let cells = null;

    for (const side of GRID_SIDES) {
        cells ??= gather(
            chunk,
            (row) => latBand(row, side) * side + lonBand(row, side),
        );
    }

    return cells.map(({ byType, latSum, lonSum, total }) => [
        round(latSum / total, 4),
        round(lonSum / total, 4),
        ...HAZARD_TYPES.map((type) => byType[type] ?? 0),
    ]);
}
