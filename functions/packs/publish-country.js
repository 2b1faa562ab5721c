import { gzipSync } from 'node:zlib';
import { hazardSchema } from '../shared/hazard.js';
import { buildPack } from '../shared/pack.js';
import { countryDocument, hazardsCollection } from './country-documents.js';
import { writeBytes } from './stored-bytes.js';

/** Builds a country's next pack from its hazards. Gives `{changed, hazardCount, version}`. */
export async function publishCountry({ db }, country) {
    const record = countryDocument(db, country);
    const version = ((await record.get()).get('pack.version') ?? 0) + 1;
    const hazards = [];

    for await (const document of hazardsCollection(db, country).stream()) {
        hazards.push(
            hazardSchema.parse({ ...document.data(), id: document.id }),
        );
    }

    const build = record.collection('builds').doc();

    await writeBytes(
        build,
        gzipSync(JSON.stringify(buildPack({ country, hazards, version })), {
            level: 9,
        }),
    );
    await record.set({ pack: { buildId: build.id, version } }, { merge: true });

    return { changed: true, hazardCount: hazards.length, version };
}
