import { isEqual } from 'es-toolkit';
import {
    boundsOfChunk,
    decodeChunk,
    encodeChunk,
    openChunk,
} from '../shared/pack-chunk.js';
import { buildPack, packHeadSchema } from '../shared/pack.js';

export const VERSIONS_KEPT = 30;

/** By id, the hazards in those chunks of a pack that the other pack lacks. */
function hazardsOfOwnChunks(pack, other) {
    return new Map(
        pack.hazards
            .filter(
                (_, index) => !other.checksums.includes(pack.checksums[index]),
            )
            .flatMap(decodeChunk)
            .map((hazard) => [hazard.id, hazard]),
    );
}

function idsThatDiffer(oldPack, newPack) {
    const before = hazardsOfOwnChunks(oldPack, newPack);
    const ids = [];

    for (const [id, hazard] of hazardsOfOwnChunks(newPack, oldPack)) {
        if (JSON.stringify(hazard) !== JSON.stringify(before.get(id))) {
            ids.push(id);
        }

        before.delete(id);
    }

    return [...ids, ...before.keys()];
}

function nothingNew(pack) {
    return {
        ...packHeadSchema.parse(pack),
        since: pack.version,
        areas: pack.checksums.map(() => null),
        removedIds: [],
        changed: encodeChunk([]),
    };
}

/** Extends each change set that led to the previous pack so that it leads to the new one. */
function extendChangeSets(previous, pack, hazards) {
    const hazardById = new Map(hazards.map((hazard) => [hazard.id, hazard]));
    const latestIds = idsThatDiffer(previous.pack, pack);
    const areas = pack.hazards.map((chunk) => boundsOfChunk(openChunk(chunk)));

    return previous.changeSets.slice(-VERSIONS_KEPT).flatMap((earlier) => {
        const ids = [
            ...new Set([
                ...decodeChunk(earlier.changed).map(({ id }) => id),
                ...earlier.removedIds,
                ...latestIds,
            ]),
        ];
        const untouched = earlier.checksums.filter(
            (_, index) => !earlier.areas[index],
        );

        // Past this point the whole pack is hardly larger, and far less work for the phone.
        if (ids.length > hazards.length / 2) return [];

        return {
            ...packHeadSchema.parse(pack),
            since: earlier.since,
            areas: areas.map((bounds, index) =>
                untouched.includes(pack.checksums[index]) ? null : bounds,
            ),
            removedIds: ids.filter((id) => !hazardById.has(id)).sort(),
            changed: encodeChunk(ids.flatMap((id) => hazardById.get(id) ?? [])),
        };
    });
}

/**
 * All that `getPack` can say about a country's next version, as `{pack, changeSets}`. `previous` is the
 * same for the version before, if there is one, and is given back when the hazards are still the same.
 */
export function buildReplies({
    country,
    hazards,
    previous,
    version = (previous?.pack.version ?? 0) + 1,
}) {
    const pack = buildPack({ country, hazards, version });

    if (isEqual(pack.checksums, previous?.pack.checksums)) return previous;

    return {
        changeSets: [
            ...(previous ? extendChangeSets(previous, pack, hazards) : []),
            nothingNew(pack),
        ],
        pack,
    };
}
