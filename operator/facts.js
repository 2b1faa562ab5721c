import crc32 from 'crc-32';
import { isEqual } from 'es-toolkit';
import { toUnits } from '../functions/shared/pack-chunk.js';

/** What a list or the staff can say about a hazard. Fields that only make sense together are one fact. */
export const FACTS = [
    ['type'],
    ['lat', 'lon'],
    ['direction', 'bothDirections'],
    ['speedLimit'],
    ['lanes'],
    ['controls'],
    ['sectionEnd'],
    ['expiresAt'],
    ['confirmations', 'dismissals'],
];

const MARK_LENGTH = 4;

export const FINGERPRINT = new RegExp(
    `^f[0-9a-z]{${FACTS.length * MARK_LENGTH}}$`,
);

// A spreadsheet drops a long position's last digits, and an empty list is an empty cell: neither is an edit.
function asSaved(field, value) {
    if (field === 'lat' || field === 'lon') return toUnits(value);

    return value?.length === 0 ? null : value;
}

function markOf(hazard, fact) {
    const checksum = crc32.str(
        JSON.stringify(fact.map((field) => asSaved(field, hazard[field]))),
    );

    return (checksum >>> 0)
        .toString(36)
        .padStart(MARK_LENGTH, '0')
        .slice(-MARK_LENGTH);
}

/** A short mark for each fact. It begins with a letter, so that a spreadsheet leaves it as text. */
export function fingerprintOf(hazard) {
    return `f${FACTS.map((fact) => markOf(hazard, fact)).join('')}`;
}

export function factsEditedSince(fingerprint, hazard) {
    return FACTS.filter(
        (fact, index) =>
            !fingerprint.startsWith(
                markOf(hazard, fact),
                1 + index * MARK_LENGTH,
            ),
    );
}

export function factsThatDiffer(first, second) {
    return FACTS.filter((fact) =>
        fact.some((field) => !isEqual(first[field], second[field])),
    );
}
