import { COUNTRIES } from '@farbeam/functions/shared/countries.js';
import { toIso } from '@farbeam/functions/shared/time.js';
import { connectFirebase } from '../../functions/connect-firebase.js';
import { hazardsCollection } from '../../functions/packs/country-documents.js';
import { publishCountry } from '../../functions/packs/publish-country.js';
import { buildSampleHazards } from './sample-hazards.js';

async function fillIfEmpty(services, country) {
    const hazards = hazardsCollection(services.db, country);

    if (!(await hazards.limit(1).get()).empty) return;

    const batch = services.db.batch();

    for (const hazard of buildSampleHazards(country, toIso(services.now()))) {
        batch.set(hazards.doc(hazard.id), hazard);
    }

    await batch.commit();
    await publishCountry(services, country);
}

/** Gives each country without hazards its samples, in the emulators that `env` names. */
export async function publishSamples(env) {
    Object.assign(process.env, env);

    const services = connectFirebase();

    await Promise.all(
        COUNTRIES.map((country) => fillIfEmpty(services, country)),
    );
    await services.db.terminate();
}
