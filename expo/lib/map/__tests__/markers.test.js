import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    boundsContain,
    metresBetween,
    movePoint,
} from '@farbeam/functions/shared/geometry.js';
import {
    HAZARD_TYPES,
    hazardSchema,
} from '@farbeam/functions/shared/hazard.js';
import { range, round, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { createRandom } from '../../../../dev/simulator/seeded-random.js';
import { startVirtualPhone } from '../../../../dev/stand-ins/virtual-phone.js';
import { createMarkerLoader } from '../create-marker-loader.js';
import { toPlace } from '../geojson.js';
import { clusterFeature } from '../marker-features.js';
import { MARKER_SIZE } from '../marker-sizes.js';
import { projectionAt } from '../mercator.js';
import { isSameArea, viewArea } from '../view-area.js';

const CENTRE = { lat: 55.75, lon: 37.62 };
const SCREEN = { height: 844, width: 390 };
const random = createRandom(3);
const MANY = range(20_000).map((index) => {
    const { lat, lon } = movePoint(
        CENTRE,
        random.between(0, 360),
        300 * 2000 ** random.next(),
    );

    return {
        id: `h${index}`,
        lat: round(lat, 5),
        lon: round(lon, 5),
        type: random.pick(HAZARD_TYPES),
    };
});
const crowded = await startVirtualPhone({ hazards: MANY });

const areaAt = (zoom, place = CENTRE) => viewArea({ ...place, zoom }, SCREEN);
const totalOf = (markers) =>
    sumBy(markers, ({ properties }) => properties.count);
const atCentre = (type, index) => ({ id: `c${index}`, type, ...CENTRE });

function markersAt(
    phone,
    zoom,
    { loose = [], place, types = HAZARD_TYPES } = {},
) {
    return createMarkerLoader(phone.tools).markersIn(
        areaAt(zoom, place),
        types,
        loose,
    );
}

test('at any zoom and with any filter, no marker covers another', () =>
    fc.assert(
        fc.asyncProperty(
            fc.integer({ max: 38, min: 2 }),
            fc.nat(MANY.length - 1),
            fc.subarray(HAZARD_TYPES),
            async (halfZooms, index, types) => {
                const { xOf, yOf } = projectionAt(halfZooms / 2);
                const markers = await markersAt(crowded, halfZooms / 2, {
                    place: MANY[index],
                    types,
                });
                const spots = markers.map(({ geometry: { coordinates } }) => [
                    xOf(coordinates[0]),
                    yOf(coordinates[1]),
                ]);

                return spots.every(([x, y], at) =>
                    spots
                        .slice(0, at)
                        .every(
                            (other) =>
                                Math.hypot(x - other[0], y - other[1]) >
                                MARKER_SIZE - 0.1,
                        ),
                );
            },
        ),
        { numRuns: 40, seed: 6 },
    ));

test('a street view counts exactly the hazards in it', async () => {
    for (const zoom of [14.5, 16]) {
        const inView = MANY.filter(({ lat, lon }) =>
            boundsContain(areaAt(zoom).bounds, lat, lon),
        );

        assert.ok(inView.length > 0);
        assert.equal(totalOf(await markersAt(crowded, zoom)), inView.length);
    }
});

test('a whole country is counted from one file, and the counts follow the filter', async (t) => {
    const read = t.mock.method(crowded.files, 'read');

    assert.equal(totalOf(await markersAt(crowded, 3)), MANY.length);
    assert.equal(read.mock.callCount(), 1);

    const posts = await markersAt(crowded, 3, { types: ['police_post'] });

    assert.ok(
        posts.every(({ properties }) => properties.type === 'police_post'),
    );
    assert.equal(
        totalOf(posts),
        MANY.filter(({ type }) => type === 'police_post').length,
    );
});

test('the two commonest types of a spot get their own clusters, and the rest share one', async () => {
    const types = [
        ...Array(4).fill('red_light'),
        ...Array(3).fill('police_post'),
        'other',
        'wild_animals',
    ];
    const markers = await markersAt(
        await startVirtualPhone({ hazards: types.map(atCentre) }),
        10,
    );

    assert.deepEqual(
        markers.map(
            ({ properties }) => `${properties.count} ${properties.type}`,
        ),
        ['4 red_light', '3 police_post', '2 mixed'],
    );
});

test('up close, each hazard of one site has a marker that leads back to it', async () => {
    const phone = await startVirtualPhone({
        hazards: ['fixed_speed', 'fixed_speed'].map(atCentre),
    });
    const loose = [
        hazardSchema.parse({ ...atCentre('other', 2), source: 'personal' }),
    ];
    const markers = await markersAt(phone, 16, { loose });
    const hazards = await Promise.all(
        markers.map(({ properties }) =>
            createMarkerLoader(phone.tools).hazardOf(properties, loose),
        ),
    );

    assert.deepEqual(
        hazards.map(({ id, source }) => `${id} ${source}`).sort(),
        ['c0 official', 'c1 official', 'c2 personal'],
    );
});

test('a lone hazard is drawn in its place, with a wedge for its direction', async () => {
    const phone = await startVirtualPhone({
        hazards: [{ ...atCentre('fixed_speed', 0), direction: 0 }],
    });
    const [{ geometry, properties }] = await markersAt(phone, 8);

    assert.ok(metresBetween(toPlace(geometry.coordinates), CENTRE) < 0.1);
    assert.deepEqual([properties.direction, properties.wedge], [0, 'one-way']);
});

test('a count of thousands is shortened to fit its capsule', () => {
    const { properties } = clusterFeature(
        { ...CENTRE, count: 140_400, type: 'other' },
        CENTRE,
    );

    assert.deepEqual(
        range(4).map((index) => properties[`digit${index}`]),
        ['digit-1', 'digit-4', 'digit-0', 'digit-k'],
    );
});

test('markers are kept through a short pan, and made again after a long one or a zoom', () => {
    const camera = { ...CENTRE, zoom: 15 };

    assert.ok(
        isSameArea(camera, { ...movePoint(CENTRE, 0, 100), zoom: 14.999 }),
    );
    assert.ok(!isSameArea(camera, { ...movePoint(CENTRE, 90, 300), zoom: 15 }));
    assert.ok(!isSameArea(camera, { ...CENTRE, zoom: 14.9 }));
});
