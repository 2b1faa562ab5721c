import { readFile, stat } from 'node:fs/promises';
import { MAX_FILE_MB } from '../limits.js';

function decode(bytes, encoding) {
    try {
        return new TextDecoder(encoding, { fatal: true }).decode(bytes);
    } catch (error) {
        if (error.code === 'ERR_ENCODING_NOT_SUPPORTED') {
            throw new Error(`--encoding ${encoding} is not a known encoding.`);
        }

        return null;
    }
}

export async function readText(path, encoding) {
    const file = await stat(path).catch(() => null);

    if (!file?.isFile()) throw new Error(`There is no file at ${path}.`);
    if (file.size > MAX_FILE_MB * 1e6) {
        throw new Error(
            `The file is larger than the limit of ${MAX_FILE_MB} MB.`,
        );
    }

    const text = decode(await readFile(path), encoding);

    if (text === null || text.includes('\0')) {
        throw new Error(
            `The file is not ${encoding} text: name its encoding with --encoding, such as windows-1251 or utf-16le, or unpack it if it is an archive.`,
        );
    }

    return text;
}
