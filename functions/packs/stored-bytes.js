import { gunzipSync, gzipSync } from 'node:zlib';
import { OvertakenError } from './overtaken.js';

// A Firestore document holds at most 1 MiB.
const PART_BYTES = 900_000;

export function gzipJson(value) {
    return gzipSync(JSON.stringify(value));
}

/** Stores a value of any size, gzipped, in the `parts` under a document. */
export async function writeJson(document, value) {
    const bytes = gzipJson(value);
    const count = Math.ceil(bytes.length / PART_BYTES);

    for (let index = 0; index < count; index += 1) {
        await document
            .collection('parts')
            .doc(String(index).padStart(3, '0'))
            .set({
                bytes: bytes.subarray(
                    index * PART_BYTES,
                    (index + 1) * PART_BYTES,
                ),
                count,
            });
    }
}

export async function readBytes(document) {
    const { docs } = await document.collection('parts').get();

    if (docs.length !== docs[0]?.get('count')) {
        throw new OvertakenError(`Parts of ${document.path} are missing.`);
    }

    return Buffer.concat(docs.map((part) => part.get('bytes')));
}

export async function readJson(document) {
    return JSON.parse(gunzipSync(await readBytes(document)));
}
