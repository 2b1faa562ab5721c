import { FieldValue } from 'firebase-admin/firestore';
import { profileDocument } from '../accounts/profiles.js';
import { POINTS, pointsAdded } from '../accounts/rating.js';
import { collectionsOf, digestOf } from '../database/collections.js';
import {
    commitWithRetries,
    writeIfUnchanged,
} from '../database/commit-with-retries.js';
import {
    CONFIRMATION_ADDS_MS,
    isHidden,
    VOTE_COUNTS,
} from '../shared/report.js';
import { toIso } from '../shared/time.js';
import { CHANGE_STAMP } from './stored-report.js';

export function voteDocument(db, { hazardId, uid }) {
    return collectionsOf(db).votes.doc(digestOf(uid, hazardId));
}

/** Stores `{hazardId, uid, value}`. The batch fails if that person has already voted on that hazard. */
export function recordVote({ db, now }, batch, vote) {
    batch.create(voteDocument(db, vote), { ...vote, createdAt: toIso(now()) });
}

function rateReporter({ db, now }, batch, report, points) {
    const uid = report.get('uid');

    if (uid) batch.update(profileDocument(db, uid), pointsAdded(points, now()));
}

/** Counts by increments alone, so that any number of people can vote at once. */
export function voteOnReport(services, batch, report, { uid, value }) {
    const isConfirmation = value === 'confirm';

    recordVote(services, batch, {
        country: report.get('country'),
        hazardId: report.id,
        source: 'community',
        uid,
        value,
    });
    batch.update(report.ref, {
        ...CHANGE_STAMP,
        [VOTE_COUNTS[value]]: FieldValue.increment(1),
        ...(isConfirmation && {
            expiresAtMs: FieldValue.increment(CONFIRMATION_ADDS_MS),
        }),
    });

    if (isConfirmation) rateReporter(services, batch, report, POINTS.confirmed);
}

/** Charges the reporter once for a hidden report, and refunds them if late confirmations bring it back. */
export function settlePenalty(services, document) {
    return commitWithRetries(services.db, async (batch) => {
        const report = await document.get();
        const isPenalised = isHidden(report.data());

        if (isPenalised === report.get('isPenalised')) return;

        writeIfUnchanged(batch, report, { isPenalised });
        rateReporter(
            services,
            batch,
            report,
            isPenalised ? POINTS.hidden : -POINTS.hidden,
        );
    });
}
