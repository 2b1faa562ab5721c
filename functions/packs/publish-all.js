import { COUNTRIES } from '../shared/countries.js';
import { publishCountry } from './publish-country.js';

export async function publishAll(services) {
    for (const country of COUNTRIES) await publishCountry(services, country);
}
