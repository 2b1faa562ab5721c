import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSample } from './read-sample.js';

const HEADER = 'IDX,X,Y,TYPE,SPEED,DIRTYPE,DIRECTION';
const ROWS =
    '1,10.1,51.1,1,60,1,30\n2,10.2,51.2,5,0,2,360\n3,10.3,51.3,2,50,0,77';
const FIELDS = 'type speedLimit direction bothDirections';
const IGO = { dialect: 'igo' };
const AS_IGO = [
    ['fixed_speed', 60, 30, false],
    ['mobile_camera', null, 0, true],
    ['red_light', 50, null, true],
];

test('iGO gives the heading of travel, with or without a header or row numbers', () => {
    for (const text of [`${HEADER}\n${ROWS}`, ROWS]) {
        assert.deepEqual(readSample(text, FIELDS, IGO).rows, AS_IGO);
        assert.deepEqual(
            readSample(text.replace(/^\w+,/gm, ''), FIELDS, IGO).rows,
            AS_IGO,
        );
    }
});

test('Navitel is turned round, whether its comment or the option names it', () => {
    const turned = [[210], [180], [null]];

    assert.deepEqual(
        readSample(`${HEADER} // OpenSpeedcam 01-01-2027\n${ROWS}`, 'direction')
            .rows,
        turned,
    );
    assert.deepEqual(
        readSample(`${HEADER}\n${ROWS}`, 'direction', { dialect: 'navitel' })
            .rows,
        turned,
    );
});

test('a row number keeps its id however a spreadsheet formats it', () => {
    for (const number of [
        '1000',
        '1.000',
        '1,000',
        '1\u00a0000',
        '1000.0',
        '1.000,00',
    ]) {
        assert.deepEqual(
            readSample(`${HEADER}\n"${number}",10.1,51.1,1,60,1,30`, 'id', IGO)
                .rows,
            [['speedcam-1000']],
        );
    }
});

test('a dialect is never guessed', () => {
    for (const text of [`${HEADER}\n${ROWS}`, ROWS]) {
        assert.throws(() => readSample(text, 'id'), /--dialect/);
    }
});

test('PocketGIS has its own codes, and controls in its comments', () => {
    const text = `${HEADER},DISTANCE,ANGLE
1,10.1,51.1,3,60,1,10,300,20 // a1 | Перекрёсток "Север", съезд | Стоп-линия
2,10.2,51.2,100,60,1,10,300,20 // a2
3,10.3,51.3,20,0,0,0,300,20
4,10.4,51.4,107,0,1,90,300,20`;

    assert.deepEqual(readSample(text, 'type direction controls'), {
        rows: [
            ['red_light', 190, ['red_light', 'stop_line']],
            ['police_post', null, []],
            ['other', 270, []],
        ],
        skipped: ['line 3: a town entry is not a hazard'],
    });
});

test('a bad row is skipped with its line and reason, and a doubtful direction warns every way', () => {
    const text = `${HEADER}
1,10.1,north,1,60,1,0

2,10.2,51.2,77,60,1,0
3,51.3,10.3,1,60,1,0
4,10,4,51,4,1,60,1,0
5,10.5,51.5,1,60,1,-1
5,10.5,51.5,1,60,1,-1
5,10.6,51.6,1,60,9,90
6,10.7,51.7,1,6`;

    assert.deepEqual(readSample(text, 'lat direction', IGO), {
        rows: [
            [51.5, null],
            [51.6, null],
        ],
        skipped: [
            'line 2: latitude "north" is not a number',
            'line 4: TYPE "77" is unknown in the igo dialect',
            'line 5: 10.3, 51.3 is outside DE; latitude and longitude may be swapped',
            'line 6: it has more cells than the table has columns',
            'line 8: its id "speedcam-5" repeats that of line 7',
            'line 10: it is cut off before DIRTYPE',
        ],
    });
});
