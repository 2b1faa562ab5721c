import { chunk, isEqual, pickBy } from 'es-toolkit';
import { hazardsCollection } from '../../functions/packs/country-documents.js';
import { readStoredHazard } from '../../functions/packs/stored-hazards.js';

const ROUND_SIZE = 2000;

function restored({ after, before }, stored) {
    if (!before) return undefined;
    if (!after) return stored ?? before;
    if (!stored) return undefined;

    return {
        ...stored,
        ...pickBy(before, (_, field) => isEqual(stored[field], after[field])),
    };
}

/** A country's hazard documents in bulk. `onRound(stage, done, total)` is awaited before each round. */
export function createHazardStore(db, country, onRound) {
    const collection = hazardsCollection(db, country);

    async function inRounds(stage, items, work) {
        for (const [index, round] of chunk(items, ROUND_SIZE).entries()) {
            await onRound(stage, index * ROUND_SIZE, items.length);
            await work(round);
        }
    }

    async function count() {
        return (await collection.count().get()).data().count;
    }

    /** A Map of those that exist. */
    async function read(ids) {
        const hazards = new Map();

        await inRounds('Comparing', ids, async (round) => {
            for (const document of await db.getAll(
                ...round.map((id) => collection.doc(id)),
            )) {
                if (document.exists) {
                    hazards.set(
                        document.id,
                        readStoredHazard(document, country).hazard,
                    );
                }
            }
        });

        return hazards;
    }

    /** Takes `{id, before, after}`, and writes only the fields that differ, so other edits stay. */
    async function write(changes, stage = 'Writing') {
        // Firestore asks for writes to speed up slowly; its emulator has no such need.
        const writer = db.bulkWriter({
            throttling: !process.env.FIRESTORE_EMULATOR_HOST,
        });

        function send({ after, before, id }) {
            if (!after) return writer.delete(collection.doc(id));
            if (!before) return writer.set(collection.doc(id), after);

            return writer.update(
                collection.doc(id),
                pickBy(after, (value, field) => !isEqual(value, before[field])),
            );
        }

        try {
            await inRounds(stage, changes, (round) =>
                Promise.all([...round.map(send), writer.flush()]),
            );
        } finally {
            await writer.close();
        }
    }

    /** Takes back as much of these changes as was written, and spares what the staff have edited since. */
    async function undo(changes) {
        const storedById = await read(changes.map(({ id }) => id));
        const reversals = changes.map((change) => {
            const stored = storedById.get(change.id);

            return {
                after: restored(change, stored),
                before: stored,
                id: change.id,
            };
        });

        await write(
            reversals.filter(({ after, before }) => !isEqual(after, before)),
            'Undoing an unfinished import',
        );
    }

    return { count, read, undo, write };
}
