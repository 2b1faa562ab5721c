import { feature, iso1A2Code } from '@rapideditor/country-coder';
import { COUNTRIES } from './countries.js';

const CRIMEA_WIKIDATA_ID = 'Q7835';

/** The covered country that holds a point, or null. */
export function countryAt({ lat, lon }) {
    const territory = feature([lon, lat], { level: 'subterritory' });

    if (!territory) return null;

    // The border data files Crimea under Russia; ISO 3166 has it in Ukraine.
    if (territory.properties.wikidata === CRIMEA_WIKIDATA_ID) return 'UA';

    const country = iso1A2Code([lon, lat]);

    return COUNTRIES.includes(country) ? country : null;
}
