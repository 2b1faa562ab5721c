import { parse } from 'node:path';

const YEAR = String.raw`20\d\d`;
const MONTH = '(?:0?[1-9]|1[0-2])';
const DAY = String.raw`(?:[12]\d|3[01]|0?[1-9])`;
const MONTH_NAME = String.raw`(?<!\p{L})(?:jan(?:uary?)?|feb(?:ruary?)?|mar(?:ch)?|apr(?:il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(?:ust)?|sep(?:t|tember)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cz](?:ember)?)`;
const TIME = String.raw`[t-]?[0-2]\d(?:-?[0-5]\d){1,2}z?`;
const DATE = new RegExp(
    String.raw`(?<!\d)(?:${[
        `${YEAR}-?${MONTH}-?${DAY}(?:${TIME})?`,
        `${DAY}-?${MONTH}-?${YEAR}(?:${TIME})?`,
        `${MONTH}-${DAY}-${YEAR}`,
        String.raw`[0-3]\d-[01]\d-\d\d`,
        `(?:${DAY}-?)?${MONTH_NAME}-?${YEAR}`,
        `(?:(?:0[1-9]|1[0-2])-)?${YEAR}(?:-?${MONTH})?`,
    ].join('|')})(?!\d)`,
    'gu',
);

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

    return toListName(name.replace(DATE, '-').replace(/-v\d(?=-|$)/, ''));
}
