import crc32 from 'crc-32';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { countrySchema } from './countries.js';
import { splitByArea } from './pack-areas.js';
import { encodeChunk } from './pack-chunk.js';

const PACK_FORMAT = 1;

export const packHeadSchema = z.object({
    country: countrySchema,
    format: z.literal(PACK_FORMAT),
    version: z.int().min(1),
    hazardCount: z.int().min(0),
    sizeBytes: z.int().min(0),
    checksums: z.array(z.int()),
});

/** What `getPack` gives: a whole pack, or the changes since a version. */
export const packReplySchema = z.union([
    packHeadSchema.extend({ hazards: z.array(z.unknown()) }),
    packHeadSchema.extend({
        since: z.int(),
        areas: z.array(z.array(z.number()).length(4).nullable()),
        changed: z.unknown(),
        removedIds: z.array(z.string()),
    }),
]);

export function checksumOf(text) {
    return crc32.str(text);
}

/** A whole pack. `sizeBytes` is what its chunks take on the phone. */
export function buildPack({ country, hazards, version }) {
    const chunks = splitByArea(hazards).map(encodeChunk);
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
