import { z } from 'zod';
import { collectionsOf } from '../database/collections.js';
import { deleteMatches, drainQuery } from '../database/drain-query.js';
import { profileDocument } from './profiles.js';

async function erasePerson(db, uid) {
    const { feedback, receipts, reports, votes } = collectionsOf(db);
    const theirs = (collection) => collection.where('uid', '==', uid);

    await Promise.all([
        deleteMatches(theirs(receipts)),
        drainQuery(theirs(reports), (batch, { ref }) =>
            batch.update(ref, { uid: null }),
        ),
        drainQuery(theirs(feedback), (batch, { ref }) =>
            batch.update(ref, { contact: null, uid: null }),
        ),
        // A vote's id is derived from the voter, so it moves to a new one.
        drainQuery(theirs(votes), (batch, vote) =>
            batch
                .delete(vote.ref, { exists: true })
                .create(votes.doc(), { ...vote.data(), uid: null }),
        ),
    ]);
    await profileDocument(db, uid).delete();
}

export function createDeleteAccount({ auth, db }) {
    async function handle({ uid }) {
        // The data goes first, so that after a failure the person can still sign in and ask again.
        await erasePerson(db, uid);
        await auth.deleteUser(uid).catch((error) => {
            if (error.code !== 'auth/user-not-found') throw error;
        });
        // Their queue may have delivered something in between.
        await erasePerson(db, uid);
    }

    return { handle, method: 'POST', needsAccount: true, schema: z.object({}) };
}
