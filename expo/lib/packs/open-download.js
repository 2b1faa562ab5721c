import { openChunk } from '@farbeam/functions/shared/pack-chunk.js';
import { checksumOf, packReplySchema } from '@farbeam/functions/shared/pack.js';
import { invariant } from 'es-toolkit';
import { AppError } from '../app-error.js';
import { applyChanges } from './apply-changes.js';
import { packPath } from './pack-files.js';

async function orCorrupt(work) {
    try {
        return await work();
    } catch (cause) {
        throw new AppError('corrupt', { cause });
    }
}

/**
 * Opens a whole pack, or changes to the `installed` one, as `{reply, chunkAt}`. Either way `chunkAt(index)`
 * gives a chunk that matches the server's checksum, and anything else is a `corrupt` error.
 */
export function openDownload(files, { body, country, installed }) {
    return orCorrupt(() => {
        const reply = packReplySchema.parse(body);

        invariant(reply.country === country, 'The country differs.');

        const readChunk = reply.hazards
            ? (index) => ({ text: JSON.stringify(reply.hazards[index]) })
            : applyChanges(reply, installed.chunks, (file) =>
                  files.read(packPath(country, file)),
              );

        async function verifiedChunk(index) {
            const { file, text } = await readChunk(index);
            const checksum = reply.checksums[index];

            invariant(checksumOf(text) === checksum, 'The checksum differs.');

            return {
                checksum,
                file,
                opened: openChunk(JSON.parse(text)),
                text,
            };
        }

        return {
            chunkAt: (index) => orCorrupt(() => verifiedChunk(index)),
            reply,
        };
    });
}
