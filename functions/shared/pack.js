import crc32 from 'crc-32';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { countrySchema } from './countries.js';
import { boundsOf, metresBetween } from './geometry.js';
import { encodeChunk } from './pack-chunk.js';

export const PACK_FORMAT = 1;

const MAX_CHUNKS = 256;
const MIN_CHUNK_CAPACITY = 1024;

export const packSchema = z.object({
    checksums: z.array(z.int()),
    country: countrySchema,
    format: z.literal(PACK_FORMAT),
    hazardCount: z.int().min(0),
    hazards: z.array(z.unknown()),
    sizeBytes: z.int().min(0),
    version: z.int().min(1),
});

export function checksumOf(text) {
    return crc32.str(text);
}

export function chunkCapacity(hazardCount) {
    return Math.max(MIN_CHUNK_CAPACITY, Math.ceil(hazardCount / MAX_CHUNKS));
}

/** Halves along the longer side until each area fits, so a capital and a steppe load equally fast. */
export function splitByArea(hazards, capacity) {
    if (hazards.length <= capacity) return hazards.length > 0 ? [hazards] : [];

    const [west, south, east, north] = boundsOf(hazards);
    const corner = { lat: south, lon: west };
    const isWide =
        east - west > 180 ||
        metresBetween(corner, { lat: south, lon: east }) >
            metresBetween(corner, { lat: north, lon: west });
    const sorted = [...hazards].sort(
        isWide ? (a, b) => a.lon - b.lon : (a, b) => a.lat - b.lat,
    );
    const middle = Math.ceil(sorted.length / 2);

    return [
        ...splitByArea(sorted.slice(0, middle), capacity),
        ...splitByArea(sorted.slice(middle), capacity),
    ];
}

/** The body of `getPack`. `sizeBytes` is what its chunks take on the phone. */
export function buildPack({ country, hazards, version }) {
    const chunks = splitByArea(hazards, chunkCapacity(hazards.length)).map(
        encodeChunk,
    );
    const texts = chunks.map((chunk) => JSON.stringify(chunk));

    return {
        country,
        format: PACK_FORMAT,
        version,
        hazardCount: hazards.length,
        sizeBytes: sumBy(texts, (text) => text.length),
        checksums: texts.map(checksumOf),
        hazards: chunks,
    };
}
