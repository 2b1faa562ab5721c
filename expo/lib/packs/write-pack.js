import { openChunk } from '@farbeam/functions/shared/pack-chunk.js';
import { checksumOf, packSchema } from '@farbeam/functions/shared/pack.js';
import { toIso } from '@farbeam/functions/shared/time.js';
import { AppError } from '../app-error.js';
import { summariseChunk } from './chunk-summary.js';
import { packPath } from './pack-files.js';

/** Checks a download and writes its chunks beside the pack in use. Gives the manifest that names them. */
export async function writePack(
    { clock, files, randomId },
    country,
    body,
    onProgress,
) {
    const { data: pack } = packSchema.safeParse(body);

    if (pack?.country !== country) throw new AppError('corrupt');

    const stem = randomId().slice(-12);
    const chunks = [];
    const overview = [];
    let hazardCount = 0;

    for (const [index, chunk] of pack.hazards.entries()) {
        const text = JSON.stringify(chunk);

        if (checksumOf(text) !== pack.checksums[index])
            throw new AppError('corrupt');

        const opened = openChunk(chunk);
        const { count, lats, lons } = opened;
        const file = `${stem}-${index}.json`;

        await files.write(packPath(country, file), text);
        chunks.push({
            bounds: [
                Math.min(...lons),
                lats[0],
                Math.max(...lons),
                lats[count - 1],
            ],
            file,
        });
        overview.push(summariseChunk(opened));
        hazardCount += count;
        onProgress((index + 1) / pack.hazards.length);
        // File writes block JavaScript on the phone, so fixes get a turn between chunks.
        await clock.yield();
    }

    if (hazardCount !== pack.hazardCount) throw new AppError('corrupt');

    const overviewFile = `${stem}-overview.json`;

    await files.write(
        packPath(country, overviewFile),
        JSON.stringify(overview),
    );

    return {
        chunks,
        downloadedAt: toIso(clock.now()),
        hazardCount,
        overviewFile,
        sizeBytes: pack.sizeBytes,
        version: pack.version,
    };
}
