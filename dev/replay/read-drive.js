import { readCsvDrive } from './read-csv-drive.js';
import { readGpxDrive } from './read-gpx-drive.js';

const ISO_TIME =
    /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:[.,]\d+)?) ?(Z|[+-]\d\d:?\d\d)?$/i;
const UNKNOWN = /^(|-|n\/?a|nan|null|none)$/i;

function readTime({ time = '', where }) {
    const [, date, clock, zone = 'Z'] = ISO_TIME.exec(time) ?? [];
    const timeMs = Date.parse(`${date}T${clock?.replace(',', '.')}${zone}`);

    if (Number.isNaN(timeMs)) {
        throw new Error(
            `${where}: the time "${time}" is not like 2027-01-04T08:00:00Z.`,
        );
    }

    return timeMs;
}

function readNumber(row, field) {
    const text = row[field] ?? '';

    if (UNKNOWN.test(text)) return null;

    const value = Number(text.replace(',', '.').replace('−', '-'));

    if (!Number.isFinite(value)) {
        throw new Error(`${row.where}: "${text}" is not a number.`);
    }

    return value;
}

function toFix(row) {
    const [lat, lon, speedMs] = ['lat', 'lon', 'speedMs'].map((field) =>
        readNumber(row, field),
    );
    const t = readTime(row);

    if (lat === null || lon === null) return [];
    if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
        throw new Error(`${row.where}: ${lat}, ${lon} is not a position.`);
    }

    return {
        accuracyM: null,
        heading: readNumber(row, 'heading'),
        lat,
        lon,
        speedKmh:
            speedMs === null ? readNumber(row, 'speedKmh') : speedMs * 3.6,
        t,
    };
}

/** The fixes of a GPX or CSV drive, in the file's order and with their faults left in. */
export function readDrive(text) {
    const fixes = (
        text.trimStart().startsWith('<')
            ? readGpxDrive(text)
            : readCsvDrive(text)
    ).flatMap(toFix);

    if (fixes.length === 0) {
        throw new Error('The drive holds no track points with a time.');
    }

    return fixes;
}
