import { mapValues } from 'es-toolkit';
import { GeoPoint, Timestamp } from 'firebase-admin/firestore';
import { explainIssues } from '../shared/explain-issues.js';
import { hazardSchema } from '../shared/hazard.js';
import { hazardsCollection } from './country-documents.js';

function toPlainValue(value) {
    if (value instanceof Timestamp) return value.toDate().toISOString();

    return value instanceof GeoPoint
        ? { lat: value.latitude, lon: value.longitude }
        : value;
}

/** Reads a document that staff may have typed by hand. With a `problem`, `hazard` is as they left it. */
export function readStoredHazard(document, country) {
    const fields = mapValues(document.data(), toPlainValue);

    fields.createdAt ??= toPlainValue(document.createTime);
    fields.updatedAt ??= toPlainValue(document.updateTime);
    Object.assign(fields, { country, id: document.id, ownerId: null });

    const { data, error } = hazardSchema.safeParse(fields);

    return { hazard: data ?? fields, problem: error && explainIssues(error) };
}

export async function* streamStoredHazards(db, country) {
    for await (const document of hazardsCollection(db, country).stream()) {
        yield readStoredHazard(document, country);
    }
}
