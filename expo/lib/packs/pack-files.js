import { z } from 'zod';

export const PACKS_FOLDER = 'packs';

export const MANIFEST = {
    format: 1,
    schema: z.object({
        chunks: z.array(
            z.object({
                bounds: z.array(z.number()),
                checksum: z.number(),
                file: z.string(),
            }),
        ),
        downloadedAt: z.string(),
        hazardCount: z.int(),
        overviewFile: z.string(),
        sizeBytes: z.int(),
        version: z.int(),
    }),
};

export function packFolder(country) {
    return `${PACKS_FOLDER}/${country}`;
}

export function packPath(country, file = 'manifest.json') {
    return `${packFolder(country)}/${file}`;
}

/** Removes what a manifest does not name: the version it replaced, or an install that was cut off. */
export async function sweepPackFolder(files, country, manifest) {
    const kept = new Set([
        manifest?.overviewFile,
        ...(manifest?.chunks ?? []).map(({ file }) => file),
    ]);

    for (const { name } of await files.list(packFolder(country))) {
        if (!kept.has(name) && !name.startsWith('manifest.json')) {
            await files.remove(packPath(country, name));
        }
    }
}
