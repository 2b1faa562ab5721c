import { maxBy, partition } from 'es-toolkit';
import { boundsOf } from './geometry.js';
import { toUnits } from './pack-chunk.js';

// During an update a phone holds two versions, which together stay under 500 files.
const MAX_AREAS = 240;
const SMALL_ENOUGH = 1024;

function gridColumn(lon) {
    return toUnits(lon) + toUnits(180);
}

// In our countries a degree of latitude is about twice as long as one of longitude.
function gridRow(lat) {
    return 2 * (toUnits(lat) + toUnits(90));
}

function highestDifferingBit(first, second) {
    return 31 - Math.clz32(first ^ second);
}

/** Cuts along the coarsest grid line that runs between the hazards. Null if they share one spot. */
function halve(hazards) {
    const [west, south, east, north] = boundsOf(hazards);
    const columnBit = highestDifferingBit(gridColumn(west), gridColumn(east));
    const rowBit = highestDifferingBit(gridRow(south), gridRow(north));

    if (columnBit < 0 && rowBit < 0) return null;

    return partition(
        hazards,
        columnBit >= rowBit
            ? ({ lon }) => (gridColumn(lon) >> columnBit) % 2 === 0
            : ({ lat }) => (gridRow(lat) >> rowBit) % 2 === 0,
    );
}

/**
 * Halves the fullest area again and again, so a capital and a steppe load equally fast. Areas never
 * overlap, and since the cuts follow a fixed grid, an edit in one leaves the others as they were.
 */
export function splitByArea(hazards) {
    const areas = hazards.length > 0 ? [hazards] : [];
    const indivisible = new Set();

    while (areas.length < MAX_AREAS) {
        const fullest = maxBy(
            areas.filter(
                (area) => area.length > SMALL_ENOUGH && !indivisible.has(area),
            ),
            (area) => area.length,
        );

        if (!fullest) break;

        const halves = halve(fullest);

        if (halves) areas.splice(areas.indexOf(fullest), 1, ...halves);
        else indivisible.add(fullest);
    }

    return areas;
}
