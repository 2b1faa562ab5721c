import Papa from 'papaparse';
import { hazardSchema } from '../../functions/shared/hazard.js';
import { fingerprintOf } from '../facts.js';
import { isBlank } from './cells.js';

const SHEET_FIELDS = Object.keys(hazardSchema.shape);

const FORMULA = /^\s*[=+\-@]|^[\t\r\n]/;
// A spreadsheet would turn ids such as 007, 1e5 or 3-4 into numbers and dates.
const SAFE_ID = /^(\p{L}|[1-9]\d{0,9}$)/u;

function toLine(cells) {
    return `${Papa.unparse([cells], { escapeFormulae: FORMULA, quotes: (cell) => /[;\t]/.test(cell) })}\r\n`;
}

// Spaces part the values in a cell, since "1,2" would become a number and "1-2" a date.
function toCell(value) {
    return value !== null && typeof value === 'object'
        ? Object.values(value).join(' ')
        : value;
}

// The byte order mark tells Excel that the text is UTF-8.
export const SHEET_HEADER = `\uFEFF${toLine([...SHEET_FIELDS, 'remove', 'fingerprint'])}`;

export function toSheetLine(hazard) {
    const shown = {
        ...hazard,
        id:
            SAFE_ID.test(hazard.id) && !isBlank(hazard.id)
                ? hazard.id
                : `'${hazard.id}`,
    };

    return toLine([
        ...SHEET_FIELDS.map((field) => toCell(shown[field])),
        '',
        fingerprintOf(hazard),
    ]);
}
