import { intersection } from 'es-toolkit';
import { FACTS, factsEditedSince } from '../facts.js';
import { asNew, withFields } from './merge-hazard.js';

/** The changes that a corrected export makes: only what was edited in it, so an old one undoes nothing newer. */
export async function planCorrections(
    { givenFields, hazards, marks, skipped },
    { nowIso, readHazards, storedCount },
) {
    const edits = hazards
        .map((row) => {
            const { fingerprint, isRemoved } = marks.get(row.id);
            // Into an empty country, an export is restored whole.
            const facts =
                fingerprint && storedCount > 0
                    ? factsEditedSince(fingerprint, row)
                    : FACTS;

            return {
                fields: intersection(facts.flat(), givenFields),
                isRemoved,
                row,
            };
        })
        .filter(({ fields, isRemoved }) => isRemoved || fields.length > 0);
    const storedById = await readHazards(edits.map(({ row }) => row.id));
    const changes = edits.map(({ fields, isRemoved, row }) => {
        const before = storedById.get(row.id);
        const edited = before
            ? withFields(before, row, fields, nowIso)
            : asNew(row, nowIso);

        return { after: isRemoved ? undefined : edited, before, id: row.id };
    });

    return {
        changes: changes.filter(({ after, before }) => after !== before),
        notes: {
            unlisted: Math.max(
                0,
                storedCount - hazards.length - skipped.length,
            ),
        },
        record: null,
        sizeBefore: storedCount,
    };
}
