import { factsThatDiffer } from '../facts.js';
import { identifyRows } from './identify-rows.js';
import { mergeHazard, withFields } from './merge-hazard.js';

/**
 * What is remembered of a list: its `rows`, those it has `dropped` that the staff had corrected or deleted,
 * and the `borrowedIds` of rows whose hazards it has no right to remove.
 */
const NO_RECORD = { borrowedIds: [], dropped: [], rows: [] };

function byId(rows) {
    return new Map(rows.map((row) => [row.id, row]));
}

function saidIn({ dropped, rows }) {
    return dropped.concat(rows);
}

function heldIn({ borrowedIds, rows }) {
    const borrowed = new Set(borrowedIds);

    return rows.filter(({ id }) => !borrowed.has(id));
}

/** The changes that a list's new edition makes, and the `record` to compare its next edition with. */
export async function planList(list, { name, nowIso, readHazards, records }) {
    const last = records.get(name) ?? NO_RECORD;
    const otherRecords = [...records.values()].filter(
        (record) => record !== last,
    );
    const own = byId(saidIn(last));
    const others = byId(otherRecords.flatMap(saidIn));
    const heldByOthers = byId(otherRecords.flatMap(heldIn));
    const rows = identifyRows(list, { name, others, own });
    const isGone = ({ id }) => !rows.has(id);
    const isRevised = (row) =>
        !own.has(row.id) || factsThatDiffer(own.get(row.id), row).length > 0;
    const record = {
        borrowedIds: last.borrowedIds.filter((id) => rows.has(id)),
        dropped: last.dropped.filter(isGone),
        rows: [...rows.values()],
    };
    const ids = record.rows
        .filter(isRevised)
        .concat(heldIn(last).filter(isGone))
        .map(({ id }) => id);
    const storedById = await readHazards(ids);
    const changes = [];
    let kept = 0;

    for (const id of ids) {
        const said = own.get(id) ?? others.get(id);
        const saidElsewhere = heldByOthers.get(id);
        const says = rows.get(id) ?? saidElsewhere;
        const stored = storedById.get(id);
        // A sheet that names somebody else's hazard is the staff correcting it.
        const isCorrection = list.givenFields && stored && !own.has(id);
        const { hazard, isKept } = isCorrection
            ? { hazard: withFields(stored, says, list.givenFields, nowIso) }
            : mergeHazard({ said, saidElsewhere, says, stored }, nowIso);

        if (hazard !== stored) {
            changes.push({ after: hazard, before: stored, id });
        } else if (!says) record.dropped.push(said);

        if (isCorrection || (stored && !said)) record.borrowedIds.push(id);
        if (isKept) kept += 1;
    }

    const isSameEdition =
        ids.length === 0 &&
        rows.size === last.rows.length &&
        !last.rows.some(isGone);

    return {
        changes,
        notes: { kept, list: name },
        record: isSameEdition ? null : record,
        sizeBefore: last.rows.length,
    };
}
