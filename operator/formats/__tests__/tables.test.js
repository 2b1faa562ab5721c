import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { hazardSchema } from '../../../functions/shared/hazard.js';
import { factsEditedSince } from '../../facts.js';
import { readList } from '../read-list.js';
import { SHEET_HEADER, toSheetLine } from '../write-sheet.js';
import { readSample } from './read-sample.js';

const read = (text) => readList(text, { country: 'DE', dialect: 'igo' });

const TABLES = {
    POI: '10.125,51.125,Radar 50\n10.25,51.25,Ringweg 30\n',
    sheet: 'id,type,lat,lon,speedLimit,bothDirections\na,red_light,51.125,10.125,50,true\nb,other,51.25,10.25,,\n',
    SpeedCam:
        'IDX,X,Y,TYPE,SPEED,DIRTYPE,DIRECTION\n1,10.125,51.125,1,50,1,90\n2,10.25,51.25,3,0,0,0\n',
};
const SAVINGS = {
    'a byte order mark': (text) => `\uFEFF${text}`,
    'a title': (text) => `Cameras, January 2027\n\n${text}`,
    'a title in brackets': (text) => `[Cameras]\n${text}`,
    'an empty first column': (text) => text.replace(/^(?=.)/gm, ','),
    CRLF: (text) => text.replaceAll('\n', '\r\n'),
    'each row saved as one cell': (text) =>
        text.replace(/[^,\n]+$/gm, '""$&""').replace(/.+/g, '"$&"'),
    'every cell quoted': (text) => text.replace(/[^,\n]+/g, '"$&"'),
    'empty rows and columns': (text) => text.replaceAll('\n', ',,\n,,,\n \n'),
    'other letter case': (text) =>
        text.replace(/^.*/, (line) => line.toLowerCase()),
    'quotes and spaces': (text) => text.replace(/[^,\n]+/g, ' "$&"'),
    'semicolons and decimal commas': (text) =>
        text.replaceAll(',', ';').replaceAll('.', ','),
    tabs: (text) => text.replaceAll(',', '\t'),
};

for (const [saving, save] of Object.entries(SAVINGS)) {
    test(`a table with ${saving} reads like the clean one`, () => {
        for (const [name, text] of Object.entries(TABLES)) {
            assert.equal(read(text).hazards.length, 2, name);
            assert.deepEqual(read(save(text)), read(text), name);
        }
    });
}

test('a file that cannot be read as a whole is refused with the cause', () => {
    assert.throws(() => read(' \n'), /empty/);
    assert.throws(() => read('Dear colleagues,\nhello'), /no known format/);
    assert.throws(() => read('<html></html>'), /no known format/);
    assert.throws(() => read('[{"id": "a",'), /JSON is broken/);
    assert.throws(() => read('<osm>\n<node id="1">'), /XML is broken.* line 2/);
    assert.throws(
        () => read('10.1,51.1,"Ring\n10.2,51.2,"Weg"\n'),
        /quote on line 1/,
    );
});

test('comments pass in silence, but a spreadsheet error is reported', () => {
    assert.deepEqual(
        readSample('10.1,51.1,A\n# North\n// East\n#REF!,51.2,B', 'lat'),
        {
            rows: [[51.1]],
            skipped: ['line 4: longitude "#REF!" is not a number'],
        },
    );
});

test('a sheet takes cells as staff type them, and names those it cannot', () => {
    const text = `id;type;lat;lon;lanes;bothDirections;speedLimit;expiresAt
a;Red light;51,1;10,1;1-3;WAHR;50 km/h;2027-03-31
b;other;51,2;10,2;1, 2;ЛОЖЬ;0;2027-03-31 18:00+0300
c;other;51,3;10,3;01. Feb;;;
d;other;51,4;10,4;;;;01/02/2027`;
    const { rows, skipped } = readSample(
        text,
        'type lanes bothDirections speedLimit expiresAt',
    );

    assert.deepEqual(rows, [
        ['red_light', [1, 2, 3], true, 50, '2027-03-31T00:00:00Z'],
        ['other', [1, 2], false, null, '2027-03-31T18:00:00+03:00'],
    ]);
    assert.match(
        skipped.join('\n'),
        /^line 4: lanes "01. Feb".*\nline 5: expiresAt/,
    );
});

test('an export holds no formula, and reads back as it was', () => {
    const hazards = [
        '=1+1',
        '+a',
        '-',
        '@a',
        "'a",
        ' =a',
        '007',
        'a;=b',
        'a,"b"',
        'мост',
        'none',
        '#a',
    ].map((id) =>
        hazardSchema.parse({
            controls: ['speed', 'phone'],
            country: 'DE',
            direction: 12.5,
            expiresAt: '2027-03-31T18:00:00.000Z',
            id,
            lanes: [1, 2],
            lat: 51.123456789,
            lon: 10.1,
            sectionEnd: { lat: 51.2, lon: 10.2 },
            type: 'average_speed',
        }),
    );
    const text =
        SHEET_HEADER +
        hazards
            .map((hazard) => toSheetLine({ ...hazard, ownerId: '=A1\nb' }))
            .join('');
    const resaved = read(text.replaceAll('51.123456789', '51.12345679'));

    assert.deepEqual(
        Papa.parse(text)
            .data.flat()
            .filter((cell) => /^\s*[=+\-@]/.test(cell)),
        [],
    );
    assert.deepEqual(read(text).hazards, hazards);
    assert.deepEqual(
        resaved.hazards.flatMap((row) =>
            factsEditedSince(resaved.marks.get(row.id).fingerprint, row),
        ),
        [],
    );
});

test('Hazard JSON keeps its ids, loses any owner and names bad items', () => {
    const camera = {
        id: 7,
        lat: 51,
        lon: 10,
        ownerId: 'someone',
        type: 'red_light',
    };
    const { rows, skipped } = readSample(
        [camera, null, { ...camera, lat: 95 }],
        'id ownerId',
    );

    assert.deepEqual(rows, [['7', null]]);
    assert.match(
        skipped.join('\n'),
        /^item 2: it is not an object\nitem 3: lat:/,
    );
});
