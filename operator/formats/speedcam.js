import { dropRightWhile, union } from 'es-toolkit';
import { isNumber, toNumber, toPosition } from './cells.js';
import { quote, skip } from './entries.js';
import { limitInValue } from './speed-limits.js';
import { DIALECTS } from './speedcam-dialects.js';
import { toRecord } from './table.js';

const COLUMNS = ['lon', 'lat', 'type', 'speed', 'dirtype', 'direction'];
const COLUMNS_BY_COUNT = {
    6: COLUMNS,
    7: ['idx', ...COLUMNS],
    9: ['idx', ...COLUMNS, 'distance', 'angle'],
};
const NUMBER_FORMATTING = /[\s.,'](?=\d{3}(?!\d))|[.,]00?$/g;
const ONE_WAY = 1;
const TWO_WAYS = 2;
const CONTROL_WORDS = Object.entries({
    bus_lane: /полоса от/i,
    crosswalk: /пешеходы/i,
    lane: /рядность|разметка/i,
    phone: /телефон/i,
    seatbelt: /ремень|ремни/i,
    shoulder: /обочина/i,
    stop_line: /стоп-линия/i,
});

function splitOffComment(cells) {
    const at = cells.findIndex((cell) => cell.includes('//'));

    if (at < 0) return { comment: '', values: cells };

    return {
        comment: cells.slice(at).join(' '),
        values: [...cells.slice(0, at), cells[at].split('//')[0].trim()],
    };
}

/** The columns of a SpeedCam table, with or without its header. Null for any other table. */
export function speedcamColumns({ columns, rows }) {
    if (columns) {
        const hasCodes = isNumber(rows[0]?.cells[columns.indexOf('type')]);

        return columns.includes('dirtype') ||
            (hasCodes && columns.includes('speed'))
            ? columns
            : null;
    }

    const values = dropRightWhile(
        splitOffComment(rows[0].cells).values,
        (cell) => cell === '',
    );

    return values.slice(3).every(isNumber)
        ? (COLUMNS_BY_COUNT[values.length] ?? null)
        : null;
}

function detectDialect(columns, heading) {
    if (columns.includes('distance') && columns.includes('angle')) {
        return 'pocketgis';
    }
    if (columns.includes('idx') && /\/\/\s*openspeedcam/i.test(heading)) {
        return 'navitel';
    }

    throw new Error(
        'This SpeedCam file does not say whose dialect it is, and their directions are opposite: add --dialect igo, --dialect navitel or --dialect pocketgis.',
    );
}

function readDirection(record, turnDegrees) {
    const ways = toNumber(record.dirtype, 'DIRTYPE');
    const degrees = toNumber(record.direction, 'DIRECTION');

    if (
        ![ONE_WAY, TWO_WAYS].includes(ways) ||
        degrees === null ||
        degrees < 0 ||
        degrees > 360
    ) {
        return {};
    }

    return {
        bothDirections: ways === TWO_WAYS,
        direction: Math.round(degrees + turnDegrees) % 360,
    };
}

function controlsIn(comment) {
    return CONTROL_WORDS.filter(([, words]) => words.test(comment)).map(
        ([control]) => control,
    );
}

export function readSpeedcam(
    { heading, rows },
    columns,
    dialect = detectDialect(columns, heading),
) {
    const { kinds, turnDegrees } = DIALECTS[dialect];

    function toFields({ cells }) {
        const { comment, values } = splitOffComment(cells);
        const record = toRecord(columns, values);
        const position = toPosition(record);
        const { controls, notHazard, type } =
            kinds[toNumber(record.type, 'TYPE')] ??
            skip(
                `TYPE ${quote(record.type)} is unknown in the ${dialect} dialect`,
            );

        if (notHazard) skip(`${notHazard} is not a hazard`);
        if (values.length <= columns.indexOf('dirtype')) {
            skip('it is cut off before DIRTYPE');
        }

        return {
            controls: controls && union(controls, controlsIn(comment)),
            id: record.idx
                ? `speedcam-${record.idx.replace(NUMBER_FORMATTING, '')}`
                : null,
            speedLimit: limitInValue(record.speed),
            type,
            ...position,
            ...readDirection(record, turnDegrees),
        };
    }

    return { entries: rows, isNumbered: true, toFields };
}
