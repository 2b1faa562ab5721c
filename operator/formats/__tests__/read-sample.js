import { readList } from '../read-list.js';

/** Reads a list in Germany, and gives the named fields of each hazard and a line for each skipped row. */
export function readSample(text, fields, options) {
    const { hazards, skipped } = readList(
        typeof text === 'string' ? text : JSON.stringify(text),
        { country: 'DE', ...options },
    );

    return {
        rows: hazards.map((hazard) =>
            fields.split(' ').map((field) => hazard[field]),
        ),
        skipped: skipped.map(({ reason, where }) => `${where}: ${reason}`),
    };
}
