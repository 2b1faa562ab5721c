import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { collectionsOf } from '../database/collections.js';
import { RATING_PERIODS } from '../shared/account.js';
import { isoWeekOf } from './iso-week.js';
import { profileDocument } from './profiles.js';

export const POINTS = { accepted: 1, confirmed: 1, hidden: -2 };

const LEADING_ROWS = 50;

function fieldOf(period, nowMs) {
    return period === 'weekly' ? `weeks.${isoWeekOf(nowMs)}` : 'rating';
}

/** The update to a profile that adds `points` in every period. */
export function pointsAdded(points, nowMs) {
    return Object.fromEntries(
        RATING_PERIODS.map((period) => [
            fieldOf(period, nowMs),
            FieldValue.increment(points),
        ]),
    );
}

export function createLeaderboard({ db, now }) {
    const { users } = collectionsOf(db);

    async function handle({ input, uid }) {
        const field = fieldOf(input.period, now());
        const toRow = (profile, countAhead) => ({
            rank: countAhead + 1,
            displayName: profile.get('displayName'),
            rating: profile.get(field),
            isOwn: profile.id === uid,
        });

        async function findOwnRow() {
            const profile = await profileDocument(db, uid).get();

            if (profile.get(field) === undefined) return null;

            const ahead = await users
                .where(field, '>', profile.get(field))
                .count()
                .get();

            return toRow(profile, ahead.data().count);
        }

        const { docs } = await users
            .orderBy(field, 'desc')
            .limit(LEADING_ROWS)
            .select('displayName', field)
            .get();
        // Equal ratings share a place.
        const rows = docs.map((profile) =>
            toRow(
                profile,
                docs.findIndex(
                    (other) => other.get(field) === profile.get(field),
                ),
            ),
        );

        return {
            rows,
            own: uid && (rows.find((row) => row.isOwn) ?? (await findOwnRow())),
        };
    }

    return {
        handle,
        method: 'GET',
        schema: z.object({ period: z.enum(RATING_PERIODS) }),
    };
}
