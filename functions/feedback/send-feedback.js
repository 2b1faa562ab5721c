import { collectionsOf } from '../database/collections.js';
import { commitWithRetries } from '../database/commit-with-retries.js';
import { readLimit } from '../database/rate-limit.js';
import { networkOf } from '../http/identify-caller.js';
import { feedbackSchema } from '../shared/feedback.js';
import { HOUR_MS, toIso } from '../shared/time.js';

const LIMIT = { name: 'feedback', times: 10, withinMs: HOUR_MS };

export function createSendFeedback(services) {
    const { db, now } = services;
    const { feedback } = collectionsOf(db);

    function handle({ input: { id, ...fields }, request, uid }) {
        const document = id ? feedback.doc(id) : feedback.doc();

        return commitWithRetries(db, async (batch) => {
            const spend = await readLimit(
                services,
                LIMIT,
                uid ?? networkOf(request),
            );

            if ((await document.get()).exists) return;

            spend(batch);
            batch.create(document, { ...fields, sentAt: toIso(now()), uid });
        });
    }

    return { handle, method: 'POST', schema: feedbackSchema };
}
