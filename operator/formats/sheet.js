import { range } from 'es-toolkit';
import { HAZARD_TYPES, isoTimeSchema } from '../../functions/shared/hazard.js';
import { FINGERPRINT } from '../facts.js';
import { isBlank, toBoolean, toNumber, toPosition } from './cells.js';
import { quote, skip } from './entries.js';
import { columnName, toRecord } from './table.js';

const YEAR_FIRST_TIME =
    /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(:[\d.]+)? ?(?:Z|UTC|([+-]\d\d):?(\d\d))?)?$/;

function toWords(cell) {
    return cell
        .toLowerCase()
        .split(/[\s,;|"[\]]+/)
        .filter(Boolean);
}

function toLanes(cell) {
    return toWords(cell).flatMap((word) => {
        const [, first, last = first] =
            /^(\d\d?)(?:[-–](\d\d?))?$/.exec(word) ??
            skip(`lanes ${quote(cell)} should be written as "1 2"`);

        return range(Math.min(first, last), Math.max(first, last) + 1);
    });
}

function toPoint(cell) {
    const [lat, lon, ...rest] = cell.match(/-?\d+([.,]\d+)?/g) ?? [];

    return lon && rest.length === 0
        ? toPosition({ lat, lon })
        : skip(
              `sectionEnd ${quote(cell)} should be a latitude, a space and a longitude`,
          );
}

function toTimeOrNull(cell) {
    const [, day, minute = '00:00', second = ':00', zoneHours, zoneMinutes] =
        YEAR_FIRST_TIME.exec(cell) ?? [];
    const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z';

    return (
        isoTimeSchema.safeParse(`${day}T${minute}${second}${zone}`).data ?? null
    );
}

const READERS = {
    bothDirections: toBoolean,
    confirmations: toNumber,
    controls: toWords,
    createdAt: toTimeOrNull,
    direction: (cell, field) => toNumber(cell.replace(/°$/, ''), field),
    dismissals: toNumber,
    expiresAt: (cell) =>
        toTimeOrNull(cell) ??
        skip(
            `expiresAt ${quote(cell)} should be written as 2027-03-31 or 2027-03-31T18:00:00Z`,
        ),
    id: (cell) => cell,
    lanes: toLanes,
    sectionEnd: toPoint,
    speedLimit: (cell, field) =>
        toNumber(cell.replace(/\s*km\/h$/i, ''), field),
    type: (cell) => cell.toLowerCase().replace(/[\s-]+/g, '_'),
    updatedAt: toTimeOrNull,
};

/** Whether a table has the Hazard fields as headers, and not just a `type` in somebody else's words. */
export function isSheet({ columns, rows }) {
    const typeAt = columns?.indexOf('type') ?? -1;

    return (
        typeAt >= 0 &&
        (!columns.includes('name') ||
            rows.some(({ cells }) =>
                HAZARD_TYPES.includes(READERS.type(cells[typeAt] ?? '')),
            ))
    );
}

export function readSheet({ columns, rows }) {
    const given = Object.keys(READERS)
        .map((field) => [field, columnName(field)])
        .filter(([, column]) => columns.includes(column));

    function toFields({ cells }) {
        const record = toRecord(columns, cells);
        const { fingerprint, remove } = record;
        const fields = toPosition(record);

        if (fingerprint && !FINGERPRINT.test(fingerprint)) {
            skip(
                'its fingerprint was altered: restore it, or clear it to apply the whole row',
            );
        }

        for (const [field, column] of given) {
            // The export's apostrophe keeps a cell from being taken for a formula or a number.
            if (!isBlank(record[column])) {
                fields[field] = READERS[field](
                    record[column].replace(/^'/, ''),
                    field,
                );
            }
        }

        fields.mark = { fingerprint, isRemoved: toBoolean(remove, 'remove') };

        return fields;
    }

    return {
        entries: rows,
        givenFields: ['lat', 'lon', ...given.map(([field]) => field)],
        isExport: columns.includes('fingerprint') || columns.includes('remove'),
        isVerbatim: true,
        toFields,
    };
}
