import { HAZARD_TYPES } from '../../functions/shared/hazard.js';
import { toPosition } from './cells.js';
import { limitInName, limitInValue, lowestLimit } from './speed-limits.js';
import { columnName, toRecord } from './table.js';

const LIMIT_FIELD =
    /^(speed|maxspeed|vmax|tempo|скорость|швидкість|nopeus)(kmh)?$|limit(kmh)?$|geschwindigkeit|ограничение|обмеження|rajoitus/;
const TYPE_WORDS = Object.entries({
    average_speed:
        /average.speed|section.control|abschnittskontrolle|средн\S+ скорост|середн\S+ швидк|keskinopeu/i,
    red_light:
        /red.?light|rotlicht|ampelblitzer|на красный|на червоне|punavalo/i,
    mobile_camera:
        /\bmobile?r? (radar|blitzer|speed|cam)|(radar|blitzer) mobil|тренога|засада/i,
    police_post: /police.post|пост дпс/i,
});

// Map editors repeat a point's fields in its description, as lines of "name: value".
function labelledNumbers(text) {
    const lines = text.replace(/<br\s*\/?>/gi, '\n');

    return Array.from(
        lines.matchAll(/^([^:\n]{1,80}): *(\d+(?: ?mph)?(?:\n\d+$)*)/gm),
        ([, name, value]) => [columnName(name), value],
    );
}

/** A point of a POI list, GPX or KML. Its free text may name a limit or a kind, but never a certain direction. */
export function namedPointFields(point) {
    const details = Object.entries(point.details).map(([name, value]) => [
        columnName(name),
        value,
    ]);
    const words = details
        .map(([, value]) => value)
        .filter((value) => typeof value === 'string');
    const text = words.join(' | ');
    const limits = details
        .concat(words.flatMap(labelledNumbers))
        .filter(([name]) => LIMIT_FIELD.test(name))
        .map(([, value]) => limitInValue(value));

    return {
        ...toPosition(point),
        speedLimit: lowestLimit(limits) ?? limitInName(text),
        type:
            HAZARD_TYPES.find((type) => words.includes(type)) ??
            TYPE_WORDS.find(([, pattern]) => pattern.test(text))?.[0] ??
            'fixed_speed',
    };
}

/** Without a header, the columns are longitude, latitude and free text. */
export function readPoiTable({ columns, rows }) {
    function toFields({ cells }) {
        const { lat, lon, ...details } = columns
            ? toRecord(columns, cells)
            : { lat: cells[1], lon: cells[0], name: cells.slice(2).join(', ') };

        return namedPointFields({ details, lat, lon });
    }

    return { entries: rows, toFields };
}
