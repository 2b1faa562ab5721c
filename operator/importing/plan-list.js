import { factsThatDiffer } from '../facts.js';
import { identifyRows } from './identify-rows.js';
import { mergeHazard, withFields } from './merge-hazard.js';

const NO_RECORD = { borrowedIds: [], dropped: [], rows: [] };

function allSaidIn(records) {
    return new Map(
        records
            .flatMap(({ dropped, rows }) => dropped.concat(rows))
            .map((row) => [row.id, row]),
    );
}

/**
 * The changes that a list's new edition makes, and the `record` to compare its next edition with. A record
 * has the list's `rows`, those it has `dropped` that the staff had corrected or deleted, and the `borrowedIds`
 * of hazards that the staff had made before any list named them.
 */
export async function planList(list, { name, nowIso, readHazards, records }) {
    const last = records.get(name) ?? NO_RECORD;
    const otherRecords = [...records.values()].filter(
        (record) => record !== last,
    );
    const own = allSaidIn([last]);
    const others = allSaidIn(otherRecords);
    const heldByOthers = new Set(
        otherRecords
            .flatMap(({ rows }) => rows.map(({ id }) => id))
            .concat(last.borrowedIds),
    );
    const rows = identifyRows(list, { name, others, own });
    const ids = [...rows.values()]
        .filter(
            (row) =>
                !own.has(row.id) ||
                factsThatDiffer(own.get(row.id), row).length > 0,
        )
        .concat(
            last.rows.filter(
                ({ id }) => !rows.has(id) && !heldByOthers.has(id),
            ),
        )
        .map(({ id }) => id);
    const storedById = await readHazards(ids);
    const dropped = last.dropped.filter(({ id }) => !rows.has(id));
    const borrowedIds = [...last.borrowedIds];
    const changes = [];
    let kept = 0;

    for (const id of ids) {
        const said = own.get(id) ?? others.get(id);
        const says = rows.get(id);
        const stored = storedById.get(id);
        // A sheet that names somebody else's hazard is the staff correcting it.
        const { hazard, isKept } =
            list.givenFields && stored && !own.has(id)
                ? { hazard: withFields(stored, says, list.givenFields, nowIso) }
                : mergeHazard({ said, says, stored }, nowIso);

        if (hazard !== stored)
            changes.push({ after: hazard, before: stored, id });
        else if (!says) dropped.push(said);

        if (stored && !said) borrowedIds.push(id);
        if (isKept) kept += 1;
    }

    const isSameEdition =
        ids.length === 0 &&
        rows.size === last.rows.length &&
        dropped.length === last.dropped.length;

    return {
        changes,
        notes: { kept, list: name },
        record: isSameEdition
            ? null
            : { borrowedIds, dropped, rows: [...rows.values()] },
        sizeBefore: last.rows.length,
    };
}
