import { featuresContaining } from '@rapideditor/country-coder';
import { memoize, uniq } from 'es-toolkit';
import { COUNTRIES } from './countries.js';
import { boundsAround } from './geometry.js';

const CRIMEA_WIKIDATA_ID = 'Q7835';
// The borders are simplified, and cut about this much off towns such as Tornio.
const MARGIN_M = 600;
// Half of a cell of 0.1°, and the margin.
const CELL_REACH_M = 5700 + MARGIN_M;

// The border data files Crimea under Russia; ISO 3166 has it in Ukraine.
function countryOf({ properties: { country, iso1A2, wikidata } }) {
    return wikidata === CRIMEA_WIKIDATA_ID ? 'UA' : (country ?? iso1A2);
}

// Only the smallest territories have a shape. The other features are the groups that they are filed under.
function countriesIn(placeOrBounds) {
    return uniq(
        featuresContaining(placeOrBounds)
            .filter(({ geometry }) => geometry)
            .map(countryOf),
    );
}

function isCovered(country) {
    return COUNTRIES.includes(country);
}

const countriesOfCell = memoize((cell) => {
    const [lat, lon] = cell.split(' ').map(Number);

    return countriesIn(boundsAround({ lat, lon }, CELL_REACH_M));
});

/** The covered countries that a point may lie in: two, where it is too near their border to tell. */
export function countriesAround(point) {
    // Most rows of a list share their cell with many others, and no border crosses it.
    const nearby = countriesOfCell(
        `${point.lat.toFixed(1)} ${point.lon.toFixed(1)}`,
    );

    return (
        nearby.length > 1 ? countriesIn(boundsAround(point, MARGIN_M)) : nearby
    ).filter(isCovered);
}

/** The covered country that holds a point or may do so, or null. */
export function countryAt(point) {
    return (
        countriesIn([point.lon, point.lat]).find(isCovered) ??
        countriesIn(boundsAround(point, MARGIN_M)).find(isCovered) ??
        null
    );
}
