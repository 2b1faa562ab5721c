import { createHash } from 'node:crypto';

/** A document id that is the same for the same parts, and shows none of them. */
export function digestOf(...parts) {
    return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}

/** Every top-level collection but `countries`. */
export function collectionsOf(db) {
    return {
        cells: db.collection('cells'),
        codes: db.collection('codes'),
        feedback: db.collection('feedback'),
        limits: db.collection('limits'),
        receipts: db.collection('receipts'),
        reports: db.collection('reports'),
        users: db.collection('users'),
        votes: db.collection('votes'),
    };
}
