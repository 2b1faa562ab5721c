// A chunk holds hazards as columns, sorted by latitude, which gzip far better than a list of objects
// and can be searched without building any.
import { hazardSchema } from './hazard.js';

const UNITS_PER_DEGREE = 1e5;
const PICK_SYMBOLS = '0123456789abcdefghijklmnopqrstuvwxyz';
const NUMBERED_ID = /^(.*?)([1-9]\d{0,14})$/;
const FIELDS = Object.keys(hazardSchema.shape).filter(
    (field) => !['id', 'lat', 'lon'].includes(field),
);

function toUnits(degrees) {
    return Math.round(degrees * UNITS_PER_DEGREE);
}

/** Few distinct values become a table with one symbol a row; many stay a plain list. */
function encodeColumn(cells) {
    const symbolByKey = new Map();
    const values = [];
    let picks = '';

    for (const cell of cells) {
        const key =
            cell !== null && typeof cell === 'object'
                ? JSON.stringify(cell)
                : cell;

        if (!symbolByKey.has(key)) {
            if (values.length === PICK_SYMBOLS.length) return { values: cells };

            symbolByKey.set(key, PICK_SYMBOLS[values.length]);
            values.push(cell);
        }

        picks += symbolByKey.get(key);
    }

    return values.length > 1 ? { picks, values } : { values };
}

function cellAt({ picks, values }, row) {
    if (picks) return values[PICK_SYMBOLS.indexOf(picks[row])];

    return values[values.length === 1 ? 0 : row];
}

/** Takes hazards as `hazardSchema` gives them. Positions are rounded to about a metre. */
export function encodeChunk(hazards) {
    const rows = [...hazards].sort(
        (a, b) => toUnits(a.lat) - toUnits(b.lat) || (a.id < b.id ? -1 : 1),
    );
    const lats = rows.map(({ lat }) => toUnits(lat));
    const lons = rows.map(({ lon }) => toUnits(lon));
    const west = lons.reduce(
        (least, lon) => Math.min(least, lon),
        lons[0] ?? 0,
    );
    const ids = rows.map(({ id }) => NUMBERED_ID.exec(id) ?? [id, id, 0]);

    return {
        idNumbers: ids.map((parts) => Number(parts[2])),
        idStems: encodeColumn(ids.map((parts) => parts[1])),
        latSteps: lats.map((lat, row) => lat - (lats[row - 1] ?? 0)),
        lonOffsets: lons.map((lon) => lon - west),
        west,
        fields: Object.fromEntries(
            FIELDS.map((field) => [
                field,
                encodeColumn(rows.map((row) => row[field])),
            ]),
        ),
    };
}

/** Opens a chunk's positions for searching; a row becomes a Hazard only when asked for. */
export function openChunk({
    fields,
    idNumbers,
    idStems,
    latSteps,
    lonOffsets,
    west,
}) {
    const count = latSteps.length;
    const lats = new Float64Array(count);
    const lons = new Float64Array(count);

    for (let row = 0, latUnits = 0; row < count; row += 1) {
        latUnits += latSteps[row];
        lats[row] = latUnits / UNITS_PER_DEGREE;
        lons[row] = (west + lonOffsets[row]) / UNITS_PER_DEGREE;
    }

    function idAt(row) {
        return `${cellAt(idStems, row)}${idNumbers[row] || ''}`;
    }

    function hazardAt(row) {
        const hazard = { id: idAt(row), lat: lats[row], lon: lons[row] };

        for (const field of FIELDS) hazard[field] = cellAt(fields[field], row);

        return hazard;
    }

    return {
        count,
        hazardAt,
        idAt,
        lats,
        lons,
        typeAt: (row) => cellAt(fields.type, row),
    };
}

export function decodeChunk(chunk) {
    const { count, hazardAt } = openChunk(chunk);

    return Array.from({ length: count }, (_, row) => hazardAt(row));
}
