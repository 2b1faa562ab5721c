import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSample } from './read-sample.js';

const CAMERA = { highway: 'speed_camera' };
const node = (id, lat, lon, tags) => ({ id, lat, lon, tags, type: 'node' });
const [SOUTH, DEVICE, NORTH, EAST, ABSENT] = [1, 2, 3, 4, 5];
const NODES = [
    node(SOUTH, 51, 10),
    node(DEVICE, 51.001, 10, { ...CAMERA, direction: '180', maxspeed: '70' }),
    node(NORTH, 51.002, 10),
    node(EAST, 51, 10.002),
];

function relation(id, roles, tags) {
    return {
        id,
        members: Object.entries(roles).flatMap(([role, refs]) =>
            [refs].flat().map((ref) => ({
                ref,
                role,
                type: role === 'section' ? 'way' : 'node',
            })),
        ),
        tags: { enforcement: 'maxspeed', type: 'enforcement', ...tags },
        type: 'relation',
    };
}

function directionWith(...roleSets) {
    const relations = roleSets.map((roles, id) =>
        relation(id, { device: DEVICE, ...roles }),
    );

    return readSample(
        { elements: [...relations, ...NODES] },
        'direction bothDirections',
    ).rows;
}

test('only relations give a direction, and only where they leave no doubt', () => {
    const northwards = { from: SOUTH, to: NORTH };

    assert.deepEqual(directionWith(), [[null, true]]);
    assert.deepEqual(directionWith(northwards), [[0, false]]);
    assert.deepEqual(directionWith({ from: NORTH, to: ABSENT }), [
        [180, false],
    ]);
    assert.deepEqual(directionWith({ from: SOUTH, to: [EAST, NORTH] }), [
        [0, false],
    ]);
    assert.deepEqual(directionWith(northwards, { from: NORTH, to: SOUTH }), [
        [0, true],
    ]);
    assert.deepEqual(directionWith(northwards, { from: EAST }), [[null, true]]);
    assert.deepEqual(directionWith(northwards, { from: ABSENT }), [
        [null, true],
    ]);
});

test('an average-speed relation is one hazard from its start to its end, entered along its road', () => {
    const section = relation(
        9,
        { device: DEVICE, from: SOUTH, section: 7, to: NORTH },
        { enforcement: 'average_speed', maxspeed: '100' },
    );
    const road = { id: 7, nodes: [NORTH, EAST, SOUTH], type: 'way' };

    assert.deepEqual(
        readSample(
            { elements: [...NODES, section] },
            'type lat direction speedLimit sectionEnd',
        ).rows,
        [['average_speed', 51, 0, 100, { lat: 51.002, lon: 10 }]],
    );
    assert.deepEqual(
        readSample({ elements: [...NODES, road, section] }, 'direction').rows,
        [[90]],
    );
    assert.deepEqual(
        readSample(
            {
                elements: [
                    ...NODES.slice(0, 2),
                    node(NORTH, 51.1, 10),
                    section,
                ],
            },
            'direction bothDirections',
        ).rows,
        [[null, true]],
    );
});

test('a relation without its device, or for tolls, is skipped', () => {
    const elements = [
        NODES[0],
        relation(8, { device: ABSENT }),
        relation(9, { device: SOUTH }, { enforcement: 'toll' }),
    ];
    const { rows, skipped } = readSample({ elements }, 'id');

    assert.deepEqual(rows, []);
    assert.match(
        skipped.join('\n'),
        /^node 1: .*"toll".*\nrelation 8: its device is missing/,
    );
});

test('XML, Overpass JSON and GeoJSON give the same hazard', () => {
    const reltags = { enforcement: 'traffic_signals', type: 'enforcement' };
    const xml = `<osm><node id="2" lat="51.001" lon="10"><tag k="highway" v="speed_camera"/><tag k="maxspeed" v="70"/></node>
<node id="6" action="delete" lat="51.5" lon="10"><tag k="highway" v="speed_camera"/></node>
<relation id="9"><member type="node" ref="1" role="from" lat="51" lon="10"/><member type="node" ref="2" role="device"/>
<tag k="type" v="enforcement"/><tag k="enforcement" v="traffic_signals"/></relation></osm>`;
    const overpass = {
        elements: [
            ...NODES,
            relation(9, { device: DEVICE, from: SOUTH }, reltags),
            node(DEVICE, 51.001, 10),
        ],
    };
    const features = ['from', 'device'].map((role, index) => ({
        geometry: {
            coordinates: [NODES[index].lon, NODES[index].lat],
            type: 'Point',
        },
        id: `node/${NODES[index].id}`,
        properties: {
            ...NODES[index].tags,
            '@relations': [{ rel: 9, reltags, role }],
        },
    }));

    for (const source of [xml, overpass, { features }]) {
        assert.deepEqual(readSample(source, 'id type direction speedLimit'), {
            rows: [['osm-node-2', 'red_light', 0, 70]],
            skipped: [],
        });
    }
});

test('an answer that Overpass cut short is refused', () => {
    assert.throws(
        () =>
            readSample(
                { elements: NODES, remark: 'runtime error: timed out' },
                'id',
            ),
        /download it again/,
    );
});
