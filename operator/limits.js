export const MAX_FILE_MB = 200;
export const MAX_HAZARDS = 1_000_000;

export function formatCount(count) {
    return count.toLocaleString('en');
}

/** `subject` begins the refusal, as in "The file holds". */
export function requireWithinLimit(count, subject) {
    if (count > MAX_HAZARDS) {
        throw new Error(
            `${subject} ${formatCount(count)} hazards, and the limit for a country is ${formatCount(MAX_HAZARDS)}.`,
        );
    }
}
