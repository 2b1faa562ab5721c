import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { NEEDS_REAL_DATA, REAL_DATA } from '../../../test/shared-data.js';
import { readList } from '../read-list.js';
import { readText } from '../read-text.js';

const FOLDER = join(REAL_DATA, 'cameras');

// Each list's hazards, its skipped rows, and how many of the hazards have the given fields.
const LISTS = {
    'de-berlin-relations.osm': [2, 0, 2, { type: 'red_light' }],
    'de-hoyerswerda-relation.osm': [0, 1, 0, {}],
    'de-jena-osm-2014.geojson': [10, 0, 6, { speedLimit: 50 }],
    'de-jena-overpass-2014.json': [10, 0, 6, { speedLimit: 50 }],
    'de-osm-overpass-2020.osm': [4624, 6105, 4624, { direction: null }],
    'fi-garmin-80.csv': [302, 0, 302, { speedLimit: 80 }],
    'kz-navitel-excerpt.txt': [
        41,
        19,
        1,
        { direction: 145, id: 'speedcam-27817' },
    ],
    'ru-moscow-igo-speedcamonline-2013.txt': [
        1055,
        0,
        298,
        { speedLimit: null },
    ],
    'ru-pocketgis-excerpt.txt': [
        20,
        2,
        1,
        { direction: 204, id: 'speedcam-4' },
    ],
    'ua-control-devices-new.kml': [166, 1, 150, { speedLimit: 50 }],
};

for (const [name, [read, skipped, matching, fields]] of Object.entries(LISTS)) {
    test(`${name} gives ${read} hazards`, NEEDS_REAL_DATA, async () => {
        const list = readList(await readText(join(FOLDER, name), 'utf-8'), {
            country: name.slice(0, 2).toUpperCase(),
            dialect: /igo/.exec(name)?.[0],
        });
        const matches = list.hazards.filter((hazard) =>
            Object.entries(fields).every(
                ([field, value]) => hazard[field] === value,
            ),
        );

        assert.deepEqual(
            [list.hazards.length, list.skipped.length, matches.length],
            [read, skipped, matching],
        );
    });
}
