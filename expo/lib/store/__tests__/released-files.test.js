// Each fixture is a phone's folder as a release wrote it. Never regenerate one: add a migration instead.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { HOUR_MS } from '@farbeam/functions/shared/time.js';
import { createMemoryFiles } from '../../../../dev/stand-ins/memory-files.js';
import {
    START_MS,
    startVirtualPhone,
} from '../../../../dev/stand-ins/virtual-phone.js';
import { loadTrips, newCar, notices, said } from '../../../../test/road.js';

test('all that 1.0.0 saved opens whole', async () => {
    const saved = JSON.parse(
        readFileSync(new URL('saved-by-1.0.0.json', import.meta.url), 'utf8'),
    );
    const startMs = START_MS + HOUR_MS;
    const phone = await startVirtualPhone({
        services: { files: createMemoryFiles(new Map(Object.entries(saved))) },
        startMs,
    });
    const { dashcam, objects, outbox, settings } = phone.store.getState();

    assert.deepEqual(
        [
            settings.toleranceKmh,
            objects[0].note,
            outbox[0].syncState,
            dashcam.clips[0].protected,
        ],
        [5, 'Elk', 'queued', true],
    );
    assert.deepEqual(
        (await loadTrips(phone)).map(({ speedingEvents, summary }) => [
            summary.maxSpeedKmh,
            speedingEvents.length,
            summary.wasCutOff,
        ]),
        [
            [108, 1, false],
            [50, 0, true],
        ],
    );

    // The first camera is silenced.
    await phone.drive(newCar({ t: startMs }).drive(60, 2500));
    assert.deepEqual(
        said(phone, 'approach').map(({ text }) => text),
        [
            'Speed camera, lanes 1–2, in 300 metres. Limit 60.',
            'Wild animals, in 300 metres.',
        ],
    );
    assert.deepEqual(notices(phone), []);
});
