import { boundsOfChunk } from '@farbeam/functions/shared/pack-chunk.js';
import { toIso } from '@farbeam/functions/shared/time.js';
import { AppError } from '../app-error.js';
import { summariseChunk } from './chunk-summary.js';
import { packPath } from './pack-files.js';

/** Writes an opened download's new chunks beside the pack in use. Gives the manifest that names them. */
export async function writePack(
    { clock, files, randomId },
    { chunkAt, reply },
    onProgress,
) {
    const { checksums, country, hazardCount, sizeBytes, version } = reply;
    const stem = randomId().slice(-12);
    const chunks = [];
    const overview = [];
    let counted = 0;

    async function write(suffix, text) {
        const file = `${stem}-${suffix}.json`;

        await files.write(packPath(country, file), text);

        return file;
    }

    for (let index = 0; index < checksums.length; index += 1) {
        const { checksum, file, opened, text } = await chunkAt(index);

        chunks.push({
            bounds: boundsOfChunk(opened),
            checksum,
            file: file ?? (await write(index, text)),
        });
        overview.push(summariseChunk(opened));
        counted += opened.count;
        onProgress((index + 1) / checksums.length);
        // File writes block JavaScript on the phone, so fixes get a turn between chunks.
        await clock.yield();
    }

    if (counted !== hazardCount) throw new AppError('corrupt');

    return {
        chunks,
        downloadedAt: toIso(clock.now()),
        hazardCount,
        overviewFile: await write('overview', JSON.stringify(overview)),
        sizeBytes,
        version,
    };
}
