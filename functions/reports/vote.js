import { ensureProfile } from '../accounts/profiles.js';
import { collectionsOf } from '../database/collections.js';
import { commitWithRetries } from '../database/commit-with-retries.js';
import { CallError } from '../http/call-error.js';
import { hazardsCollection } from '../packs/country-documents.js';
import { COUNTRIES } from '../shared/countries.js';
import { voteSchema } from '../shared/report.js';
import {
    recordVote,
    settlePenalty,
    voteDocument,
    voteOnReport,
} from './report-votes.js';

export function createVote(services) {
    const { db, now } = services;

    async function voteOnOfficial(batch, vote) {
        const candidates = await db.getAll(
            ...COUNTRIES.map((country) =>
                hazardsCollection(db, country).doc(vote.hazardId),
            ),
        );
        const country = COUNTRIES.find((_, index) => candidates[index].exists);

        if (!country) {
            throw new CallError('not-found', 'There is no such hazard.');
        }

        recordVote(services, batch, { ...vote, country, source: 'official' });
    }

    function voteOnCommunity(batch, report, vote) {
        if (report.get('uid') === vote.uid) {
            throw new CallError(
                'own-report',
                'You cannot vote on your own report.',
            );
        }
        if (report.get('expiresAtMs') <= now()) {
            throw new CallError('not-found', 'That report has expired.');
        }

        voteOnReport(services, batch, report, vote);
    }

    async function handle({ input, uid }) {
        const vote = { ...input, uid };
        const document = collectionsOf(db).reports.doc(vote.hazardId);
        const isOnReport = await commitWithRetries(db, async (batch) => {
            const [report, earlier] = await db.getAll(
                document,
                voteDocument(db, vote),
            );

            if (earlier.get('value') === vote.value) return report.exists;
            if (earlier.exists) {
                throw new CallError(
                    'already-voted',
                    'You have already voted on this hazard.',
                );
            }

            await ensureProfile(db, batch, uid);

            if (report.exists) voteOnCommunity(batch, report, vote);
            else await voteOnOfficial(batch, vote);

            return report.exists;
        });

        // A repeat settles too, in case the first attempt stopped short of it.
        if (isOnReport) await settlePenalty(services, document);
    }

    return { handle, method: 'POST', needsAccount: true, schema: voteSchema };
}
