import { FieldValue } from 'firebase-admin/firestore';
import { ensureProfile, profileDocument } from '../accounts/profiles.js';
import { POINTS, pointsAdded } from '../accounts/rating.js';
import { collectionsOf, digestOf } from '../database/collections.js';
import { commitWithRetries } from '../database/commit-with-retries.js';
import { readLimit } from '../database/rate-limit.js';
import { CallError } from '../http/call-error.js';
import { countryAt } from '../shared/borders.js';
import {
    REPORT_EVERY_MS,
    REPORT_LIFE_MS,
    reportSchema,
} from '../shared/report.js';
import { DAY_MS } from '../shared/time.js';
import { readNeighbourhood } from './neighbourhood.js';
import { voteDocument, voteOnReport } from './report-votes.js';
import { areReportsOff, CHANGE_STAMP } from './stored-report.js';

const LIMIT = { name: 'reports', times: 1, withinMs: REPORT_EVERY_MS };
const RECEIPT_LASTS_MS = 7 * DAY_MS;

export function createSubmitReport(services) {
    const { db, now } = services;

    async function toStoredReport({ createdAt, heading, lat, lon, type }, uid) {
        const country = countryAt({ lat, lon });
        const createdAtMs = Math.min(Date.parse(createdAt), now());
        const expiresAtMs = createdAtMs + REPORT_LIFE_MS[type];

        if (!country) {
            throw new CallError(
                'uncovered',
                'That position is outside the covered countries.',
            );
        }
        if (expiresAtMs <= now()) {
            throw new CallError('expired', 'The report has already expired.');
        }
        if (await areReportsOff(db, country)) {
            throw new CallError(
                'reports-off',
                `Reports are switched off in ${country}.`,
            );
        }

        return {
            ...CHANGE_STAMP,
            confirmations: 0,
            country,
            createdAtMs,
            direction: heading,
            dismissals: 0,
            expiresAtMs,
            isPenalised: false,
            lat,
            lon,
            type,
            uid,
        };
    }

    async function creditReporter(batch, uid) {
        await ensureProfile(db, batch, uid);
        batch.update(profileDocument(db, uid), {
            ...pointsAdded(POINTS.accepted, now()),
            reportsAccepted: FieldValue.increment(1),
        });
    }

    async function hasHadSay(uid, report) {
        return (
            report.get('uid') === uid ||
            (await voteDocument(db, { hazardId: report.id, uid }).get()).exists
        );
    }

    async function addOrConfirm(batch, sighting, report) {
        const { uid } = report;
        const { add, known } = await readNeighbourhood(services, sighting);

        // Reporting the same thing every minute earns nothing.
        if (known && (await hasHadSay(uid, known))) return known.id;

        await creditReporter(batch, uid);

        if (!known) return add(batch, report);

        voteOnReport(services, batch, known, { uid, value: 'confirm' });

        return known.id;
    }

    function handle({ input, uid }) {
        return commitWithRetries(db, async (batch) => {
            // In this order, a repeat that finds the limit spent also finds its receipt.
            const spend = await readLimit(services, LIMIT, uid);
            const receipt = await collectionsOf(db)
                .receipts.doc(digestOf(uid, input.id))
                .get();

            if (receipt.exists) return { hazardId: receipt.get('hazardId') };

            const report = await toStoredReport(input, uid);

            spend(batch);

            const hazardId = await addOrConfirm(batch, input, report);

            batch.create(receipt.ref, {
                expiresAtMs: now() + RECEIPT_LASTS_MS,
                hazardId,
                uid,
            });

            return { hazardId };
        });
    }

    return { handle, method: 'POST', needsAccount: true, schema: reportSchema };
}
