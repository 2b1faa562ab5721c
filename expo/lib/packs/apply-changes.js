import { boundsOverlap } from '@farbeam/functions/shared/geometry.js';
import {
    encodeChunk,
    hazardsWithin,
    openChunk,
} from '@farbeam/functions/shared/pack-chunk.js';

/**
 * Rebuilds the server's chunks from those on the phone and a change set. Gives a function from a chunk's
 * index to its `text`, with its `file` where the phone already has that very chunk.
 */
export function applyChanges(changeSet, oldChunks, readFile) {
    const changed = openChunk(changeSet.changed);
    const outdatedIds = new Set(changeSet.removedIds);

    for (let row = 0; row < changed.count; row += 1) {
        outdatedIds.add(changed.idAt(row));
    }

    async function keep(checksum) {
        const { file } = oldChunks.find((old) => old.checksum === checksum);

        return { file, text: await readFile(file) };
    }

    async function rebuild(bounds) {
        const groups = [hazardsWithin(bounds, changed)];

        for (const old of oldChunks) {
            if (!boundsOverlap(old.bounds, bounds)) continue;

            const opened = openChunk(JSON.parse(await readFile(old.file)));

            groups.push(
                hazardsWithin(bounds, opened).filter(
                    ({ id }) => !outdatedIds.has(id),
                ),
            );
        }

        return { text: JSON.stringify(encodeChunk(groups.flat())) };
    }

    return (index) =>
        changeSet.areas[index]
            ? rebuild(changeSet.areas[index])
            : keep(changeSet.checksums[index]);
}
