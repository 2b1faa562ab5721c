import { difference, intersection, pick } from 'es-toolkit';
import { factsThatDiffer } from '../facts.js';

export function asNew(hazard, nowIso) {
    return {
        ...hazard,
        createdAt: hazard.createdAt ?? nowIso,
        updatedAt: hazard.updatedAt ?? nowIso,
    };
}

/** The stored hazard with these fields from a row; the very same object if that changes nothing. */
export function withFields(stored, row, fields, nowIso) {
    const merged = { ...stored, ...pick(row, fields), updatedAt: nowIso };

    return factsThatDiffer(stored, merged).length > 0 ? merged : stored;
}

/**
 * What to store, given what a list `said` last time, what it `says` now and what is `stored`; any may be
 * missing. Wherever the stored hazard departs from what its lists said, the staff have spoken, and they win.
 */
export function mergeHazard(
    { said, saidElsewhere = said, says, stored },
    nowIso,
) {
    if (!stored) {
        return said
            ? { isKept: Boolean(says) }
            : { hazard: asNew(says, nowIso) };
    }

    const corrected = said
        ? intersection(
              factsThatDiffer(said, stored),
              factsThatDiffer(saidElsewhere, stored),
          )
        : [];

    if (!says) {
        return corrected.length > 0 ? { hazard: stored, isKept: true } : {};
    }

    const revised = factsThatDiffer(said ?? stored, says);
    const taken = difference(revised, corrected);

    return {
        hazard: withFields(stored, says, taken.flat(), nowIso),
        isKept: taken.length < revised.length,
    };
}
