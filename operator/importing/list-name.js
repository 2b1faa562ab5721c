import { parse } from 'node:path';

const YEAR = String.raw`20\d\d`;
const MONTH = '(?:0[1-9]|1[0-2])';
const DAY = String.raw`(?:0[1-9]|[12]\d|3[01])`;
const MONTH_NAME = String.raw`(?<!\p{L})(?:jan(?:uary?)?|feb(?:ruary?)?|mar(?:ch)?|apr(?:il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(?:ust)?|sep(?:t|tember)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cz](?:ember)?)`;
const TIME = String.raw`[t-]?[0-2]\d(?:-?[0-5]\d){1,2}z?`;
// Fullest first, so that a number beside a date is not taken for part of it.
const DATES = [
    `${DAY}-${MONTH}-${YEAR}${TIME}`,
    `${YEAR}-?${MONTH}-?${DAY}(?:${TIME})?`,
    `(?:${DAY}-?${MONTH}|${MONTH}-${DAY})-?${YEAR}(?:${TIME})?`,
    String.raw`\d\d-?${MONTH}-?\d\d`,
    `(?:${DAY}-?)?${MONTH_NAME}-?${YEAR}`,
    `${YEAR}-?${MONTH}|(?:${MONTH}-)?${YEAR}`,
].map((date) => new RegExp(String.raw`(?<!\d)(?:${date})(?!\d)`, 'u'));

export function toListName(text) {
    const words = text
        .normalize()
        .toLowerCase()
        .match(/[\p{L}\p{N}]+/gu);

    return words?.join('-').slice(0, 60) ?? 'list';
}

/** Editions of one list differ by a date, a version or a browser's "(1)". Other numbers, such as a limit, tell lists apart. */
export function listNameOf(path) {
    const name = toListName(parse(path).name.replace(/\(\d\d?\)$/, ''));
    const undated = DATES.reduce((rest, date) => rest.replace(date, '-'), name);

    return toListName(undated.replace(/-v\d(?=-|$)/, ''));
}
