import { isWithin } from '@farbeam/functions/shared/time.js';
import { createTripFiles } from './trip-files.js';

const SAVE_EVERY_MS = 10_000;
const RECORDS_PER_BLOCK = 600;

/** Keeps the records of trips. What a full disk refuses stays in memory and is tried again. */
export function createTripArchive({ clock, onSaveResult, ...tools }) {
    const tripFiles = createTripFiles(tools);
    let unwritten = [];
    let saving = Promise.resolve();
    let triedAt = 0;

    function append(tripId, record) {
        let block = unwritten.at(-1);

        if (
            block?.tripId !== tripId ||
            block.records.length >= RECORDS_PER_BLOCK
        ) {
            if (block) block.isFull = true;

            block = {
                index: block?.tripId === tripId ? block.index + 1 : 0,
                isFull: false,
                pieceCount: 0,
                records: [],
                savedCount: 0,
                tripId,
            };
            unwritten.push(block);
        }

        block.records.push(record);
        block.isFull = record.kind === 'end';
    }

    async function writeAll() {
        for (const block of [...unwritten]) {
            if (block.isFull) {
                await tripFiles.writeBlock(block);
                unwritten = unwritten.filter((each) => each !== block);
            } else if (block.records.length > block.savedCount) {
                const records = block.records.slice(block.savedCount);

                await tripFiles.writePiece(block, records);
                block.pieceCount += 1;
                block.savedCount += records.length;
            }
        }
    }

    function save() {
        triedAt = clock.now();
        saving = saving.then(writeAll).then(
            () => onSaveResult(true),
            () => onSaveResult(false),
        );

        return saving;
    }

    async function read(tripId) {
        const inMemory = unwritten
            .filter((block) => block.tripId === tripId)
            .map(({ index, records }) => [index, records]);

        return Object.values({
            ...(await tripFiles.readBlocks(tripId)),
            ...Object.fromEntries(inMemory),
        }).flat();
    }

    async function remove(tripId) {
        unwritten = unwritten.filter((block) => block.tripId !== tripId);
        await save();
        await tripFiles.remove(tripId);
    }

    return {
        append,
        listIds: tripFiles.listIds,
        read,
        remove,
        save,
        saveIfDue: () =>
            unwritten.length > 0 &&
            !isWithin(clock.now(), triedAt, SAVE_EVERY_MS)
                ? save()
                : saving,
    };
}
