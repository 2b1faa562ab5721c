import { featuresContaining } from '@rapideditor/country-coder';
import { COUNTRIES } from './countries.js';
import { boundsAround } from './geometry.js';

const CRIMEA_WIKIDATA_ID = 'Q7835';
// The borders are simplified, and cut about this much off towns such as Tornio.
const MARGIN_M = 600;

// The border data files Crimea under Russia; ISO 3166 has it in Ukraine.
function countryOf({ properties: { country, iso1A2, wikidata } }) {
    return wikidata === CRIMEA_WIKIDATA_ID ? 'UA' : (country ?? iso1A2);
}

// Only the smallest territories have a shape. The other features are the groups that they are filed under.
function coveredIn(placeOrBounds) {
    return featuresContaining(placeOrBounds)
        .filter(({ geometry }) => geometry)
        .map(countryOf)
        .filter((country) => COUNTRIES.includes(country));
}

/** The covered countries that a point may lie in: two, where it is too near their border to tell. */
export function countriesAround(point) {
    return coveredIn(boundsAround(point, MARGIN_M));
}

/** The covered country that holds a point or may do so, or null. */
export function countryAt(point) {
    return (
        coveredIn([point.lon, point.lat])[0] ??
        countriesAround(point)[0] ??
        null
    );
}
