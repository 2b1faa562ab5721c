import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listNameOf } from '../list-name.js';

test('editions of a list share its name', () => {
    const editions = [
        'in/SpeedCam.txt',
        'speedcam (2).csv',
        'speedcam_2027-01-07.txt',
        'speedcam20270107.txt',
        'speedcam 07.01.2027.txt',
        'speedcam 07.01.27.txt',
        'speedcam-2027-01-07T06-30-00Z.txt',
        'speedcam_17-11-2026_12-24.txt',
        '2027-01 speedcam.txt',
        'speedcam Jan 2027.txt',
        'speedcam-2026.txt',
        'speedcam_v2.txt',
    ];

    for (const file of editions) {
        assert.equal(listNameOf(file), 'speedcam', file);
    }
});

test('limits and region numbers tell lists apart', () => {
    assert.deepEqual(
        [
            'FI100.csv',
            'garmin-80-2027-01-07.csv',
            'garmin-30-2027-01-07.csv',
            'garmin_20270107_100.csv',
            'Регион 77.txt',
            '2027-01-07.txt',
        ].map(listNameOf),
        ['fi100', 'garmin-80', 'garmin-30', 'garmin-100', 'регион-77', 'list'],
    );
});
