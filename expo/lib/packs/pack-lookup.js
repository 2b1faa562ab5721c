import {
    boundsAround,
    boundsOverlap,
    metresBetween,
} from '@farbeam/functions/shared/geometry.js';
import {
    hazardsWithin,
    openChunk,
} from '@farbeam/functions/shared/pack-chunk.js';
import { packPath } from './pack-files.js';

const CHUNKS_KEPT = 96;
// The car's surroundings are gathered with this margin, and again once it is used up.
const MARGIN_M = 300;

/** Finds hazards in the shelf's packs, reading only the chunks that a question touches. */
export function createPackLookup({ files, onDamage, shelf }) {
    const recentChunks = new Map();
    let surroundings = null;

    async function readPackFile(country, file, open) {
        const manifest = shelf.manifests()[country];

        try {
            return open(
                JSON.parse((await files.read(packPath(country, file))) ?? ''),
            );
        } catch {
            recentChunks.delete(file);

            // An update may have swept the file away while it was being read.
            if (shelf.manifests()[country] === manifest) onDamage(country);

            return null;
        }
    }

    function loadChunk(country, file) {
        const chunk =
            recentChunks.get(file) ?? readPackFile(country, file, openChunk);

        recentChunks.delete(file);
        recentChunks.set(file, chunk);

        if (recentChunks.size > CHUNKS_KEPT) {
            recentChunks.delete(recentChunks.keys().next().value);
        }

        return chunk;
    }

    /** The opened chunks that overlap the bounds. */
    async function chunksIn(bounds) {
        const loading = Object.entries(shelf.manifests()).flatMap(
            ([country, { chunks }]) =>
                chunks
                    .filter((chunk) => boundsOverlap(chunk.bounds, bounds))
                    .map(({ file }) => loadChunk(country, file)),
        );

        return (await Promise.all(loading)).filter(Boolean);
    }

    async function hazardsIn(bounds) {
        return (await chunksIn(bounds)).flatMap((chunk) =>
            hazardsWithin(bounds, chunk),
        );
    }

    /** `{bounds, hazards}`, covering at least the radius around the car. */
    async function around(position, radiusM) {
        const manifests = shelf.manifests();

        if (
            surroundings?.manifests !== manifests ||
            surroundings.radiusM !== radiusM ||
            !(metresBetween(surroundings.centre, position) <= MARGIN_M)
        ) {
            const bounds = boundsAround(position, radiusM + MARGIN_M);

            surroundings = {
                bounds,
                centre: position,
                hazards: await hazardsIn(bounds),
                manifests,
                radiusM,
            };
        }

        return surroundings;
    }

    /** One summary for each chunk of a country's manifest, or null. */
    function overview(country) {
        return readPackFile(
            country,
            shelf.manifests()[country].overviewFile,
            (summaries) => summaries,
        );
    }

    return { around, chunksIn, hazardsIn, overview };
}
