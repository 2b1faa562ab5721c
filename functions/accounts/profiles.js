import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { collectionsOf } from '../database/collections.js';
import { commitWithRetries } from '../database/commit-with-retries.js';
import { renameSchema } from '../shared/account.js';

export function profileDocument(db, uid) {
    return collectionsOf(db).users.doc(uid);
}

/** A person's stored profile. If they have none, the batch makes it. */
export async function ensureProfile(db, batch, uid) {
    const snapshot = await profileDocument(db, uid).get();

    if (snapshot.exists) return snapshot.data();

    const profile = { displayName: `Driver ${randomInt(1000, 10_000)}` };

    batch.create(snapshot.ref, profile);

    return profile;
}

// The counts are stored only from a person's first point, which keeps everyone else off the leaderboard.
function toUser(id, { displayName, rating = 0, reportsAccepted = 0 }) {
    return { id, displayName, reportsAccepted, rating };
}

export function createGetProfile({ db }) {
    return {
        handle: async ({ uid }) =>
            toUser(
                uid,
                await commitWithRetries(db, (batch) =>
                    ensureProfile(db, batch, uid),
                ),
            ),
        method: 'GET',
        needsAccount: true,
        schema: z.object({}),
    };
}

export function createRenameProfile({ db }) {
    function handle({ input, uid }) {
        return commitWithRetries(db, async (batch) => {
            const profile = await ensureProfile(db, batch, uid);

            batch.update(profileDocument(db, uid), input);

            return toUser(uid, { ...profile, ...input });
        });
    }

    return { handle, method: 'POST', needsAccount: true, schema: renameSchema };
}
