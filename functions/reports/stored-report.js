// A stored report keeps its times as numbers, so that a confirmation can extend it without reading it.
import { FieldValue } from 'firebase-admin/firestore';
import { countryDocument } from '../packs/country-documents.js';
import { hazardSchema } from '../shared/hazard.js';
import { isHidden } from '../shared/report.js';
import { toIso } from '../shared/time.js';

/** Every write that drivers must learn of carries this, which is how `realtime` finds it. */
export const CHANGE_STAMP = { changedAt: FieldValue.serverTimestamp() };

export function isLive(report, nowMs) {
    return report.expiresAtMs > nowMs && !isHidden(report);
}

/** The report as everyone may see it. The schema leaves out who made it. */
export function toHazard(snapshot) {
    const report = snapshot.data();

    return hazardSchema.parse({
        ...report,
        id: snapshot.id,
        source: 'community',
        createdAt: toIso(report.createdAtMs),
        updatedAt: toIso(report.changedAt.toMillis()),
        expiresAt: toIso(report.expiresAtMs),
    });
}

export async function areReportsOff(db, country) {
    const [record] = await db.getAll(countryDocument(db, country), {
        fieldMask: ['reportsOff'],
    });

    return Boolean(record.get('reportsOff'));
}
