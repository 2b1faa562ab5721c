import { quote, skip } from './entries.js';

const NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const BLANK = /^(|-|–|—|null|none|n\/a|na)$/i;
// Spreadsheets write booleans in their own language.
const YES = /^(true|yes|y|x|1|wahr|ja|истина|да|істина|так|tosi|kyllä)$/i;
const NO = /^(false|no|n|0|falsch|nein|ложь|нет|хибність|ні|epätosi|ei)$/i;

export function isBlank(cell) {
    return BLANK.test(cell ?? '');
}

export function isNumber(cell) {
    return NUMBER.test(cell);
}

/** Takes a decimal point or comma. A blank cell is null. */
export function toNumber(cell, label) {
    if (isNumber(cell)) return Number(String(cell).replace(',', '.'));

    return isBlank(cell)
        ? null
        : skip(`${label} ${quote(cell)} is not a number`);
}

export function toBoolean(cell, label) {
    if (YES.test(cell)) return true;

    return isBlank(cell) || NO.test(cell)
        ? false
        : skip(`${label} ${quote(cell)} is neither yes nor no`);
}

export function toPosition({ lat, lon }) {
    if (isBlank(lat) || isBlank(lon)) skip('it has no position');

    return { lat: toNumber(lat, 'latitude'), lon: toNumber(lon, 'longitude') };
}
