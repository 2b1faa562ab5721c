import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapValues } from 'es-toolkit';
import { isoWeekOf } from '../iso-week.js';

test('weeks begin on Monday in UTC and belong to the year of their Thursday', () => {
    const weeks = {
        '2024-12-30T00:00:00Z': '2025-W01',
        '2026-01-01T12:00:00Z': '2026-W01',
        '2027-01-03T23:59:59Z': '2026-W53',
        '2027-01-04T02:00:00+03:00': '2026-W53',
        '2027-01-04T00:00:00Z': '2027-W01',
    };

    assert.deepEqual(
        mapValues(weeks, (_, iso) => isoWeekOf(Date.parse(iso))),
        weeks,
    );
});
