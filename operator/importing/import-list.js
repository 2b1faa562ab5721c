import { countBy, noop } from 'es-toolkit';
import { importRecordsCollection } from '../../functions/packs/country-documents.js';
import { readJson, writeJson } from '../../functions/packs/stored-bytes.js';
import { toIso } from '../../functions/shared/time.js';
import { formatCount, requireWithinLimit } from '../limits.js';
import { createHazardStore } from './hazard-store.js';
import { withImportTurn } from './import-turn.js';
import { planCorrections } from './plan-corrections.js';
import { planList } from './plan-list.js';

function kindOf({ after, before }) {
    if (!after) return 'removed';

    return before ? 'changed' : 'added';
}

function requireFewRemovals(removed, { notes, sizeBefore }) {
    if (removed * 5 <= sizeBefore) return;

    const share = `${formatCount(removed)} of the ${formatCount(sizeBefore)} hazards`;

    throw new Error(
        notes.list
            ? `This would remove ${share} of the list "${notes.list}", which is over a fifth: confirm with --yes, or name another list with --list.`
            : `This would remove ${share}, which is over a fifth: confirm with --yes.`,
    );
}

function createRecords(db, country, renew) {
    const collection = importRecordsCollection(db, country);

    return {
        async add(value) {
            const document = collection.doc();

            await renew();
            await writeJson(document, value);

            return document.id;
        },
        async keepOnly(ids) {
            for (const document of await collection.listDocuments()) {
                await renew();

                if (!ids.includes(document.id)) {
                    await db.recursiveDelete(document);
                }
            }
        },
        async read(id) {
            await renew();

            return readJson(collection.doc(id));
        },
    };
}

/** The journal goes first: until it is cleared, publishing holds back what it names, and the next import undoes it. */
async function carryOut({ changes, record }, { hazards, name, records, turn }) {
    let { lists } = turn.state;

    if (changes.length > 0) {
        // Undoing an addition takes only its id.
        const journal = changes.map((change) =>
            change.before ? change : { id: change.id },
        );

        await turn.save({ journalId: await records.add(journal) });
        await hazards.write(changes);
    }

    if (record) {
        lists = [
            ...lists.filter((list) => list.name !== name),
            { name, recordId: await records.add(record) },
        ];
    }

    if (record || changes.length > 0) {
        await turn.save({ journalId: null, lists });
    }

    await records.keepOnly(lists.map(({ recordId }) => recordId));
}

/** Stores what `readList` gave. Gives the counts `added`, `changed` and `removed`, with the plan's notes. */
export function importList(
    services,
    list,
    { country, isConfirmed = false, name, progress = noop },
) {
    const { db, now } = services;

    return withImportTurn(services, { country, progress }, async (turn) => {
        const records = createRecords(db, country, turn.renew);
        const hazards = createHazardStore(db, country, async (...step) => {
            await turn.renew();
            await progress(...step);
        });
        const recordByList = new Map();

        if (turn.state.journalId) {
            await hazards.undo(await records.read(turn.state.journalId));
            await turn.save({ journalId: null });
        }

        for (const known of list.isExport ? [] : turn.state.lists) {
            recordByList.set(known.name, await records.read(known.recordId));
        }

        const storedCount = await hazards.count();
        const plan = await (list.isExport ? planCorrections : planList)(list, {
            name,
            nowIso: toIso(now()),
            readHazards: (ids) => hazards.read(storedCount > 0 ? ids : []),
            records: recordByList,
            storedCount,
        });
        const {
            added = 0,
            changed = 0,
            removed = 0,
        } = countBy(plan.changes, kindOf);

        requireWithinLimit(
            storedCount + added - removed,
            `${country} would hold`,
        );

        if (!isConfirmed) requireFewRemovals(removed, plan);

        await carryOut(plan, { hazards, name, records, turn });

        return { added, changed, removed, ...plan.notes };
    });
}
