export function countryDocument(db, country) {
    return db.collection('countries').doc(country);
}

export function hazardsCollection(db, country) {
    return countryDocument(db, country).collection('hazards');
}
