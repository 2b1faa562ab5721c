export function countryDocument(db, country) {
    return db.collection('countries').doc(country);
}

export function hazardsCollection(db, country) {
    return countryDocument(db, country).collection('hazards');
}

export function buildsCollection(db, country) {
    return countryDocument(db, country).collection('builds');
}

/** Holds the bytes of one `getPack` reply: the changes `since` a version, or with null the whole pack. */
export function replyDocument(db, country, buildId, since) {
    return buildsCollection(db, country)
        .doc(buildId)
        .collection('replies')
        .doc(since === null ? 'whole' : `since-${since}`);
}

/** `{holder, journalId, lists, revision}`. A `journalId` means that an import's writes are not all in. */
export function importStateDocument(db, country) {
    return countryDocument(db, country).collection('imports').doc('state');
}

/** The bytes of journals, and of what each list said when it was last imported. */
export function importRecordsCollection(db, country) {
    return importStateDocument(db, country).collection('records');
}
