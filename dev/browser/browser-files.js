import { mapValues } from 'es-toolkit';
import { del, entries, set } from 'idb-keyval';
import { createMemoryFiles } from '../stand-ins/memory-files.js';

/** The promise of each recording's Blob, by URI, until it is adopted. */
export const cameraCache = new Map();

/** The files service in memory, with every change written through to IndexedDB. */
export function createBrowserFiles() {
    const contents = new Map();
    const blobUrls = new WeakMap();
    const loading = entries().then((saved) =>
        saved.forEach(([name, content]) => contents.set(name, content)),
    );
    let lastWrite;

    const writtenThrough = {
        delete(name) {
            if (contents.has(name)) lastWrite = del(name);

            return contents.delete(name);
        },
        get: (name) => contents.get(name),
        has: (name) => contents.has(name),
        keys: () => contents.keys(),
        set(name, content) {
            contents.set(name, content);
            lastWrite = set(name, content);

            return writtenThrough;
        },
    };

    const { contents: _, ...files } = {
        ...createMemoryFiles(writtenThrough),
        async adopt(uri, name) {
            writtenThrough.set(name, await cameraCache.get(uri));
            cameraCache.delete(uri);
        },
        async uri(name) {
            const content = contents.get(name);
            const blob =
                content instanceof Blob ? content : new Blob([content]);

            if (!blobUrls.has(blob)) {
                blobUrls.set(blob, URL.createObjectURL(blob));
            }

            return blobUrls.get(blob);
        },
    };

    return mapValues(files, (operation) => async (...parameters) => {
        await loading;

        const writeBefore = lastWrite;
        const result = await operation(...parameters);

        if (lastWrite !== writeBefore) await lastWrite;

        return result;
    });
}
