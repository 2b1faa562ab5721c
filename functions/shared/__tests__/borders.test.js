import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countriesAround, countryAt } from '../borders.js';

const PLACES = [
    ['Helsinki', 60.17, 24.94, 'FI'],
    ['Mariehamn', 60.1, 19.94, 'FI'],
    ['Tornio', 65.8481, 24.1466, 'FI'],
    ['Sigmarszell', 47.577, 9.767, 'DE'],
    ['Kaliningrad', 54.71, 20.51, 'RU'],
    ['Novosibirsk', 55.03, 82.92, 'RU'],
    ['Simferopol', 44.95, 34.1, 'UA'],
    ['Basel', 47.558, 7.588, null],
    ['Kreuzlingen', 47.645, 9.175, null],
    ['Narva', 59.377, 28.19, null],
    ['Strasbourg', 48.583, 7.746, null],
];

for (const [name, lat, lon, country] of PLACES) {
    test(`${name} is in ${country ?? 'no covered country'}`, () => {
        assert.equal(countryAt({ lat, lon }), country);
        assert.deepEqual(
            countriesAround({ lat, lon }),
            country ? [country] : [],
        );
    });
}
