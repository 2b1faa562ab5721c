const PAGE_SIZE = 200;

/** Calls `write(batch, document)` for every match. It must take the document out of the query's results. */
export async function drainQuery(query, write) {
    const { docs } = await query.limit(PAGE_SIZE).get();

    if (docs.length === 0) return;

    const batch = query.firestore.batch();

    await Promise.all(docs.map((document) => write(batch, document)));
    await batch.commit();

    if (docs.length === PAGE_SIZE) await drainQuery(query, write);
}

export function deleteMatches(query) {
    return drainQuery(query, (batch, { ref }) => batch.delete(ref));
}
