// A group is what shares one spot on the screen: `{x, y, total, counts, sources}`. `counts` follows HAZARD_TYPES,
// and `sources` holds a function for each hazard that is known singly, which builds it.
import { HAZARD_TYPES } from '@farbeam/functions/shared/hazard.js';

const BIN_SIZE = 32;

function emptyGroup() {
    return {
        counts: HAZARD_TYPES.map(() => 0),
        sources: [],
        total: 0,
        x: 0,
        y: 0,
    };
}

function weighIn(group, x, y, total) {
    group.total += total;
    group.x += ((x - group.x) * total) / group.total;
    group.y += ((y - group.y) * total) / group.total;
}

function absorb(group, { counts, sources, total, x, y }) {
    weighIn(group, x, y, total);
    counts.forEach((count, index) => (group.counts[index] += count));

    for (const source of sources) group.sources.push(source);
}

/** Sorts hazards of the shown types into small squares of the screen, so that merging has few groups to compare. */
export function createBins({ xOf, yOf }, shownTypes) {
    const isShown = HAZARD_TYPES.map((type) => shownTypes.includes(type));
    const bins = new Map();

    function addToBin(lat, lon, total) {
        const x = xOf(lon);
        const y = yOf(lat);
        const key =
            Math.floor(x / BIN_SIZE) * 2 ** 24 + Math.floor(y / BIN_SIZE);

        if (!bins.has(key)) bins.set(key, emptyGroup());

        weighIn(bins.get(key), x, y, total);

        return bins.get(key);
    }

    return {
        addCounts(lat, lon, counts) {
            const total = counts.reduce(
                (shown, count, index) =>
                    isShown[index] ? shown + count : shown,
                0,
            );

            if (total === 0) return;

            const bin = addToBin(lat, lon, total);

            for (let index = 0; index < counts.length; index += 1) {
                if (isShown[index]) bin.counts[index] += counts[index];
            }
        },
        addHazard(lat, lon, type, source) {
            const index = HAZARD_TYPES.indexOf(type);

            if (!isShown[index]) return;

            const bin = addToBin(lat, lon, 1);

            bin.counts[index] += 1;
            bin.sources.push(source);
        },
        groups: () => [...bins.values()],
    };
}

/** Merges groups, the largest first, until no two overlap. `sizeOf` gives a group's `{height, width}`. */
export function mergeOverlapping(groups, sizeOf) {
    const placed = [];

    function place(group) {
        const { height, width } = sizeOf(group);
        const index = placed.findIndex(
            (other) =>
                Math.abs(other.group.x - group.x) < (other.width + width) / 2 &&
                Math.abs(other.group.y - group.y) < (other.height + height) / 2,
        );

        if (index === -1) return placed.push({ group, height, width });

        const [other] = placed.splice(index, 1);

        absorb(other.group, group);

        return place(other.group);
    }

    [...groups].sort((a, b) => b.total - a.total || a.x - b.x).forEach(place);

    return placed.map(({ group }) => group);
}
