import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { importStateDocument } from '../../functions/packs/country-documents.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const RENEW_EVERY_MS = 2 * SECOND_MS;
const DEAD_AFTER_MS = 15 * SECOND_MS;

/**
 * Runs `work({renew, save, state})` as a country's only import. It waits for one that is running, and
 * takes over from one that has stopped renewing its turn; that one then fails at its next step.
 */
export async function withImportTurn({ db, now }, { country, progress }, work) {
    const document = importStateDocument(db, country);
    const holder = randomUUID();
    let renewedAt = now();

    function tryToTake() {
        return db.runTransaction(async (transaction) => {
            const snapshot = await transaction.get(document);
            const state = {
                journalId: null,
                lists: [],
                revision: 0,
                ...snapshot.data(),
            };

            if (
                state.holder &&
                snapshot.readTime.toMillis() - snapshot.updateTime.toMillis() <
                    DEAD_AFTER_MS
            ) {
                return null;
            }

            transaction.set(document, { ...state, holder });

            return state;
        });
    }

    function update(fields) {
        return db.runTransaction(async (transaction) => {
            if ((await transaction.get(document)).get('holder') !== holder) {
                throw new Error(
                    `Another import of ${country} took over while this one stood still: run it again.`,
                );
            }

            transaction.update(document, fields);
        });
    }

    async function renew() {
        if (now() - renewedAt < RENEW_EVERY_MS) return;

        renewedAt = now();
        await update({ renewedAt });
    }

    // The revision tells a publish that hazards may have changed under it.
    const save = (fields) =>
        update({ ...fields, revision: FieldValue.increment(1) });
    let state;

    while (!(state = await tryToTake())) {
        progress(`Waiting for another import of ${country}`);
        await sleep(SECOND_MS);
    }

    try {
        return await work({ renew, save, state });
    } finally {
        // A turn that cannot be given back runs out by itself.
        await update({ holder: null }).catch(noop);
    }
}
