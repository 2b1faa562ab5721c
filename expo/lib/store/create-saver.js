import { isWithin } from '@farbeam/functions/shared/time.js';
import {
    damageFound,
    saveFailed,
    saveRecovered,
} from './status/status-slice.js';

const RETRY_AFTER_MS = 10_000;

/**
 * Keeps parts of the store in files. A saved file is `{name, format, schema, migrations?, select, restore}`:
 * `select` gives the data, unchanged in identity until it changes, and `restore` is the action that puts it back.
 * Saving follows each change at once, since Android freezes timers in the background.
 */
export function createSaver(store, { clock, storage }) {
    const entries = [];

    function isBehind(entry) {
        return entry.file.select(store.getState()) !== entry.saved;
    }

    async function catchUp(entry) {
        const { file } = entry;

        try {
            do {
                const data = file.select(store.getState());

                await storage.save(file.name, file, data);
                entry.saved = data;
            } while (isBehind(entry));

            entry.writing = null;

            if (entry.failedAt === null) return;

            entry.failedAt = null;
            store.dispatch(saveRecovered(file.name));
        } catch {
            Object.assign(entry, {
                failedAt: clock.now(),
                saved: undefined,
                writing: null,
            });
            store.dispatch(saveFailed(file.name));
        }
    }

    function saveChanges() {
        for (const entry of entries) {
            if (entry.writing || !isBehind(entry)) continue;
            if (
                entry.failedAt === null ||
                !isWithin(clock.now(), entry.failedAt, RETRY_AFTER_MS)
            ) {
                entry.writing = catchUp(entry);
            }
        }
    }

    async function restore(file) {
        try {
            const data = await storage.load(file.name, file);

            if (data !== null) store.dispatch(file.restore(data));

            entries.push({
                failedAt: null,
                file,
                saved: file.select(store.getState()),
                writing: null,
            });
        } catch {
            // A file that could not be read may be whole, so this run never writes over it.
            store.dispatch(damageFound(file.name));
            store.dispatch(saveFailed(file.name));
        }
    }

    store.subscribe(saveChanges);

    return {
        /** Settles once every change so far is written, or its failure is shown. */
        flush() {
            saveChanges();

            return Promise.all(
                entries
                    .filter((entry) => entry.writing)
                    .map((entry) => entry.writing),
            );
        },
        restore: (files) => Promise.all(files.map(restore)),
    };
}
