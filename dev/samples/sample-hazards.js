import { countryAt } from '@farbeam/functions/shared/borders.js';
import {
    metresBetween,
    movePoint,
} from '@farbeam/functions/shared/geometry.js';
import {
    HAZARD_TYPES,
    hazardSchema,
    ROAD_HAZARD_TYPES,
} from '@farbeam/functions/shared/hazard.js';
import { createRandom } from '../simulator/seeded-random.js';
import { buildSampleDrives } from './sample-drives.js';
import { SAMPLE_ORIGINS } from './sample-places.js';

export const SAMPLES_PER_COUNTRY = 240;

const CLEAR_OF_DRIVES_M = 750;

/** The sample drives' hazards, and others scattered around them. Every id begins with `sample-`. */
export function buildSampleHazards(country, nowIso) {
    const random = createRandom(
        country.charCodeAt(0) * 100 + country.charCodeAt(1),
    );
    const drives = Object.values(buildSampleDrives(country));
    const fixes = drives.flatMap((drive) => drive.fixes);
    const hazards = drives.flatMap((drive) => drive.hazards);

    while (hazards.length < SAMPLES_PER_COUNTRY) {
        const place = movePoint(
            SAMPLE_ORIGINS[country],
            random.between(0, 360),
            800 * 200 ** random.next(),
        );
        const type =
            random.next() < 0.45 ? 'fixed_speed' : random.pick(HAZARD_TYPES);
        const isRoadHazard = ROAD_HAZARD_TYPES.includes(type);

        if (
            countryAt(place) !== country ||
            fixes.some((fix) => metresBetween(fix, place) < CLEAR_OF_DRIVES_M)
        ) {
            continue;
        }

        hazards.push({
            ...place,
            direction: isRoadHazard ? null : random.integer(360),
            id: `sample-${country}-${hazards.length + 1}`,
            speedLimit: isRoadHazard ? null : random.pick([40, 50, 60, 80, 90]),
            type,
        });
    }

    return hazards.map((hazard) =>
        hazardSchema.parse({
            ...hazard,
            country,
            createdAt: nowIso,
            updatedAt: nowIso,
        }),
    );
}
