import { countriesAround, countryAt } from '../../functions/shared/borders.js';
import { explainIssues } from '../../functions/shared/explain-issues.js';
import { hazardSchema } from '../../functions/shared/hazard.js';
import { placeKey, placeNumber } from '../place-number.js';
import { quote, skip, takeEach } from './entries.js';
import { openSource } from './open-source.js';
import { lowestLimit } from './speed-limits.js';

const rowSchema = hazardSchema.extend({
    id: hazardSchema.shape.id.nullable().default(null),
});

function requireInside(country, { lat, lon }) {
    if (countriesAround({ lat, lon }).includes(country)) return;

    const isSwapped =
        Math.abs(lon) <= 90 && countryAt({ lat: lon, lon: lat }) === country;

    skip(
        `${lat}, ${lon} is outside ${country}${isSwapped ? '; latitude and longitude may be swapped' : ''}`,
    );
}

function toHazard(fields, country, { isVerbatim }) {
    const { data: hazard, error } = rowSchema.safeParse({
        ...fields,
        country,
        ownerId: null,
        source: 'official',
    });

    if (error) skip(explainIssues(error));

    requireInside(country, hazard);

    if (!isVerbatim && hazard.direction === null) hazard.bothDirections = true;

    return hazard;
}

/** A list's text as `{hazards, marks, skipped}` with its source's traits. `marks` is by id. */
export function readList(text, { country, dialect }) {
    const { entries, toFields, ...traits } = openSource(text, dialect);
    const taken = new Map();
    const marks = new Map();

    // Lists that were joined together repeat each other's row numbers.
    function isNumberReused(hazard) {
        return (
            traits.isNumbered &&
            taken.has(hazard.id) &&
            placeKey(taken.get(hazard.id).hazard) !== placeKey(hazard)
        );
    }

    function take(entry) {
        const fields = toFields(entry);
        const hazard = toHazard(fields, country, traits);
        const isNamedByPlace = hazard.id === null || isNumberReused(hazard);

        if (isNamedByPlace) hazard.id = `place-${placeNumber(hazard)}`;

        const twin = taken.get(hazard.id);

        if (twin && !isNamedByPlace) {
            skip(`its id ${quote(hazard.id)} repeats that of ${twin.where}`);
        }

        if (twin) {
            twin.hazard.speedLimit = lowestLimit([
                twin.hazard.speedLimit,
                hazard.speedLimit,
            ]);
            skip(`it repeats ${twin.where}`);
        }

        taken.set(hazard.id, { hazard, where: entry.where });

        if (traits.isExport) marks.set(hazard.id, fields.mark);
    }

    const skipped = takeEach(entries, take);

    return {
        ...traits,
        hazards: Array.from(taken.values(), ({ hazard }) => hazard),
        marks,
        skipped,
    };
}
