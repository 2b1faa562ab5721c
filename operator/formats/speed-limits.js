import { COUNTRIES } from '../../functions/shared/countries.js';
import { MAX_LIMIT_KMH } from '../../functions/shared/hazard.js';

const KMH_PER_MPH = 1.609344;
const UNIT = String.raw`(?:km\s?/?\s?[ht]|kph|mph|км\s?/?\s?(?:ч|год|сағ))`;
const CAMERA_WORD = String.raw`(?:radar|blitzer|tempo|limit|speed|maxspeed|speedcam|(?:nopeus)?[ck]amera|(?:nopeus)?rajoitus|радар|камера|ограничение|обмеження|скорост[ьи]|швидк(?:ість|ості))`;
const LIMITS = String.raw`(?<!\d)\d{1,3}(?:/\d{2,3})?(?![.,]?\d)`;
// House 50a, an ordinal, kilometre 50+200, a distance, and a street named after an anniversary.
const NOT_A_PLACE = String.raw`(?!\p{L}|-\p{sc=Cyrillic}|\+|\s?(?:km|m|км|м|лет|років)(?!\p{L}))`;
const STATED_LIMITS = [
    new RegExp(String.raw`@\s*(${LIMITS}(?:\s*mph)?)`, 'giu'),
    new RegExp(String.raw`(${LIMITS}\s*${UNIT})`, 'giu'),
];
// A country code may stand in between, as in "Radar DE 50".
const AFTER_WORD = new RegExp(
    String.raw`(?<!\p{L})${CAMERA_WORD}(?:[\s_](?:${COUNTRIES.join('|')}|fix\p{L}*|fest|mobile?))?[\s_:=([-]*(${LIMITS})${NOT_A_PLACE}`,
    'giu',
);

export function lowestLimit(limitsKmh) {
    const known = limitsKmh.filter(Boolean);

    return known.length > 0 ? known.reduce((a, b) => Math.min(a, b)) : null;
}

/** The limit in a field meant for one, such as `50`, `30 mph` or `30 or 50`. Of several, the lowest. */
export function limitInValue(value) {
    const text = String(value ?? '').replace(
        /@[^;]*|\([^)]*\)|\d+:\d+|^-\d+/g,
        '',
    );
    const factor = /mph/i.test(text) ? KMH_PER_MPH : 1;

    return lowestLimit(
        (text.match(/\d+([.,]\d(?!\d)|[.,]0+)?/g) ?? [])
            .map((number) => Math.round(Number.parseInt(number, 10) * factor))
            .filter((limitKmh) => limitKmh >= 5 && limitKmh <= MAX_LIMIT_KMH),
    );
}

/** The limit in a point's name. Names are often addresses, so a bare number is none. */
export function limitInName(name) {
    const found = (pattern) =>
        [...name.matchAll(pattern)].map((match) => limitInValue(match[1]));
    const stated = STATED_LIMITS.flatMap(found);

    // "Camera 17" is a serial number: signs go in steps of ten.
    return lowestLimit(
        stated.length > 0
            ? stated
            : found(AFTER_WORD).filter(
                  (limitKmh) => limitKmh % 10 === 0 && limitKmh <= 140,
              ),
    );
}
