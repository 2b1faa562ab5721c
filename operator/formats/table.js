import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { requireWithinLimit } from '../limits.js';
import { isNumber } from './cells.js';
import { skip } from './entries.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
// Counting these refuses an oversized list long before parsing it would.
const LINE_WITH_POSITION = /\d[.,]\d+"?[,;\t|] ?"?-?\d+[.,]\d.*/g;
const LAT_NAMES = /^(y|lat|latitude|широта|breite|breitengrad)$/;
const LON_NAMES =
    /^(x|lon|lng|long|longitude|долгота|довгота|länge|längengrad)$/;

export function columnName(cell) {
    const name = cell
        .toLowerCase()
        .replace(/\/\/.*|\(.*\)|[^\p{L}\p{N}]/gu, '');

    if (LAT_NAMES.test(name)) return 'lat';

    return LON_NAMES.test(name) ? 'lon' : name;
}

function isHeader(cells) {
    if (cells.some(isNumber)) return false;

    const names = cells.map(columnName);

    return names.includes('lat') && names.includes('lon');
}

function startsWithNumbers(cells) {
    const first = cells.findIndex(Boolean);

    return isNumber(cells[first]) && isNumber(cells[first + 1]);
}

// The parser leaves the quotes on a cell that has a space before them.
function tidy(cells) {
    return cells.map((cell) => cell.replace(/^\s+"(.*)"\s*$/s, '$1').trim());
}

/** Counting separators would mistake decimal commas for them, so each is tried on the first rows. */
function findDelimiter(text) {
    return maxBy(DELIMITERS, (delimiter) => {
        const rows = Papa.parse(text.slice(0, SAMPLE_LENGTH), {
            delimiter,
        }).data.map(tidy);

        return rows.some(isHeader)
            ? Infinity
            : rows.filter(startsWithNumbers).length;
    });
}

/** A spreadsheet that expects another separator opens a table in one column, and quotes each row as a cell. */
function unquoteRows(text) {
    return text.replace(/^"(.*)"$/gm, (line, row) =>
        row.replaceAll('""', '').includes('"')
            ? line
            : row.replaceAll('""', '"'),
    );
}

function parseRows(text) {
    const rows = [];
    let line = 1;

    Papa.parse(text, {
        delimiter: findDelimiter(text),
        newline: '\n',
        step({ data, errors }) {
            const cells = tidy(data);
            const lineCount = data.join('').split('\n').length;

            if (errors.length > 0 && lineCount > 1) {
                throw new Error(`A quote on line ${line} is never closed.`);
            }
            if (cells.some(Boolean)) {
                rows.push({ cells, where: `line ${line}` });
            }

            line += lineCount;
        },
    });

    return rows;
}

/** A spreadsheet's table need not start in its first column. */
function dropMargin(rows) {
    while (rows.length > 0 && rows.every(({ cells }) => cells[0] === '')) {
        for (const { cells } of rows) cells.shift();
    }
}

// A spreadsheet's errors, such as #REF!, are broken rows and no comments.
function isComment([first]) {
    return /^(\/\/|#(?!\d|[\p{Lu}/0]+[!?]?$))/u.test(first);
}

/**
 * Delimited text as `{columns, heading, rows}`. `columns` is null without a header, and `heading` is the
 * text of the header and all above it. Gives null for text that is no table of positions.
 */
export function readTable(text) {
    requireWithinLimit(
        text.match(LINE_WITH_POSITION)?.length,
        'The file holds',
    );

    const rows = parseRows(unquoteRows(text.replace(/\r\n?/g, '\n')));
    const start = rows.findIndex(
        ({ cells }) => isHeader(cells) || startsWithNumbers(cells),
    );

    if (start < 0) return null;

    dropMargin(rows.slice(start));

    const { cells: firstCells } = rows[start];
    const columns = isHeader(firstCells) ? firstCells.map(columnName) : null;
    // Above the first sound row of a headerless list, a broken row must not pass for a title.
    const isTitle = (cells, index) =>
        index < start && (columns || !cells.slice(0, 2).some(isNumber));

    return {
        columns,
        heading: rows
            .slice(0, start + 1)
            .flatMap(({ cells }) => cells)
            .join(' '),
        rows: rows.filter(
            ({ cells }, index) =>
                !isTitle(cells, index) && !isComment(cells) && !isHeader(cells),
        ),
    };
}

/** A row's cells by column name. */
export function toRecord(columns, cells) {
    const record = Object.create(null);

    if (
        cells.length > columns.length &&
        cells.slice(columns.length).some(Boolean)
    ) {
        skip('it has more cells than the table has columns');
    }

    columns.forEach((name, index) => (record[name] = cells[index] ?? ''));

    return record;
}
