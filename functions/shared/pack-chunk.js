// A chunk holds hazards as columns, sorted by latitude, which gzip far better than a list of objects
// and can be searched without building any.
import { boundsContain } from './geometry.js';
import { hazardSchema } from './hazard.js';
import {
    cellAt,
    encodeColumn,
    encodeNumbers,
    numberAt,
} from './pack-columns.js';

const UNITS_PER_DEGREE = 1e5;
const NUMBERED_ID = /^(.*?)([1-9]\d{0,14})$/;
const FIELDS = Object.keys(hazardSchema.shape).filter(
    (field) => !['id', 'lat', 'lon'].includes(field),
);

export function toUnits(degrees) {
    return Math.round(degrees * UNITS_PER_DEGREE);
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
        count: rows.length,
        south: lats[0] ?? 0,
        west,
        idStems: encodeColumn(ids.map((parts) => parts[1])),
        idNumbers: encodeNumbers(ids.map((parts) => Number(parts[2]))),
        lonOffsets: encodeNumbers(lons.map((lon) => lon - west)),
        latSteps: encodeNumbers(
            lats.map((lat, row) => lat - (lats[row - 1] ?? lat)),
        ),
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
    count,
    fields,
    idNumbers,
    idStems,
    latSteps,
    lonOffsets,
    south,
    west,
}) {
    const lats = new Float64Array(count);
    const lons = new Float64Array(count);

    for (let row = 0, latUnits = south; row < count; row += 1) {
        latUnits += numberAt(latSteps, row);
        lats[row] = latUnits / UNITS_PER_DEGREE;
        lons[row] = (west + numberAt(lonOffsets, row)) / UNITS_PER_DEGREE;
    }

    function idAt(row) {
        return `${cellAt(idStems, row)}${numberAt(idNumbers, row) || ''}`;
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

/** The hazards of an opened chunk that lie within the bounds. */
export function hazardsWithin(bounds, { count, hazardAt, lats, lons }) {
    const hazards = [];

    for (let row = 0; row < count; row += 1) {
        if (boundsContain(bounds, lats[row], lons[row])) {
            hazards.push(hazardAt(row));
        }
    }

    return hazards;
}

/** The tightest bounds around an opened chunk. */
export function boundsOfChunk({ count, lats, lons }) {
    return [
        lons.reduce((west, lon) => Math.min(west, lon)),
        lats[0],
        lons.reduce((east, lon) => Math.max(east, lon)),
        lats[count - 1],
    ];
}
