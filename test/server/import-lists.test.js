import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { openCameraDesk, speedcamList } from './camera-desk.js';

const CONFIRMED = { isConfirmed: true };

test('an edition adds, changes and removes, and the same one again does nothing', async (context) => {
    const { importText, publish, published } = await openCameraDesk(context);
    const edition = speedcamList([{ limit: 40, n: 1 }, 2, 3, 4, 6]);

    assert.deepEqual(
        await importText(speedcamList([1, 2, 3, 4, 5])),
        [5, 0, 0],
    );
    assert.deepEqual(await importText(edition), [1, 1, 1]);
    assert.deepEqual(await published(), { 1: 40, 2: 60, 3: 60, 4: 60, 6: 60 });
    assert.deepEqual(await importText(edition), [0, 0, 0]);
    assert.equal((await publish()).changed, false);
});

test('removing over a fifth of a list writes nothing until it is confirmed', async (context) => {
    const { importText, published } = await openCameraDesk(context);
    const shorter = speedcamList([{ limit: 40, n: 1 }, 2, 3]);

    await importText(speedcamList([1, 2, 3, 4]));
    await assert.rejects(importText(shorter), /1 of the 4 .*--yes/);
    assert.deepEqual(await published(), { 1: 60, 2: 60, 3: 60, 4: 60 });
    assert.deepEqual(await importText(shorter, CONFIRMED), [0, 1, 1]);
});

test('lists with the same row numbers, even imported at once, leave each other alone', async (context) => {
    const { importText, published } = await openCameraDesk(context);

    await Promise.all([
        importText(speedcamList([1, 2])),
        importText(speedcamList([1, 2], { lon: 38 }), { name: 'east' }),
    ]);
    await importText(speedcamList([1], { lon: 38 }), {
        name: 'east',
        ...CONFIRMED,
    });

    assert.deepEqual(
        Object.values(await published('lon')).sort(),
        [37, 37, 38],
    );
});

test('a hazard in two lists is stored once, and stays until both drop it', async (context) => {
    const { importText } = await openCameraDesk(context);

    await importText(speedcamList([1, 2]));
    assert.deepEqual(
        await importText(speedcamList([1, 2]), { name: 'copy' }),
        [0, 0, 0],
    );
    assert.deepEqual(await importText(speedcamList([1]), CONFIRMED), [0, 0, 0]);
    assert.deepEqual(
        await importText(speedcamList([1]), { name: 'copy', ...CONFIRMED }),
        [0, 0, 1],
    );
});

test('what another list says of a shared hazard is not taken for a correction', async (context) => {
    const { importText, published } = await openCameraDesk(context);
    const withLimit = (limit) => speedcamList([1, { limit, n: 2 }]);
    const copy = { name: 'copy', ...CONFIRMED };

    await importText(withLimit(60));
    await importText(withLimit(70), copy);
    await importText(withLimit(80));
    assert.deepEqual(await published(), { 1: 60, 2: 80 });

    await importText(withLimit(90), copy);
    await importText(speedcamList([1]), copy);
    assert.deepEqual(await published(), { 1: 60, 2: 80 });
    assert.deepEqual(await importText(speedcamList([1]), CONFIRMED), [0, 0, 1]);
});

test('corrections and deletions in Firestore outlast every later edition', async (context) => {
    const { camera, importText, published } = await openCameraDesk(context);
    const revised = speedcamList(
        [1, 2, 3].map((n) => ({ direction: 100, limit: 80, n })),
    );

    await importText(speedcamList([1, 2, 3]));
    await camera(1).update({ note: 'Sign checked', speedLimit: 40 });
    await camera(2).delete();

    for (const edition of [
        revised,
        speedcamList([{ limit: 80, n: 3 }]),
        revised,
    ]) {
        await importText(edition, CONFIRMED);
        assert.deepEqual(await published(), { 1: 40, 3: 80 });
    }

    assert.deepEqual(await published('direction'), { 1: 100, 3: 100 });
    assert.equal((await camera(1).get()).get('note'), 'Sign checked');
});

test('a correction stays with its camera when the list is numbered anew', async (context) => {
    const { camera, importText, published } = await openCameraDesk(context);
    const renumbered = speedcamList(
        [9, 1, 2].map((n, index) => ({ n, number: index + 1 })),
    );

    await importText(speedcamList([1, 2]));
    await camera(1).update({ speedLimit: 40 });

    assert.deepEqual(await importText(renumbered), [1, 0, 0]);
    assert.deepEqual(await importText(renumbered), [0, 0, 0]);
    assert.deepEqual(await published(), { 1: 40, 2: 60, 'main-1': 60 });
    assert.equal((await published('lat'))[1], 55.02);
});

test('a hand-made sheet corrects only its own columns, and removes nothing that it did not add', async (context) => {
    const { camera, importText, published } = await openCameraDesk(context);
    const header = 'id,type,lat,lon,speedLimit\n';
    const fixes = { name: 'fixes', ...CONFIRMED };

    await importText(speedcamList([1]));
    await camera(7).set({ lat: 56, lon: 37, type: 'other' });
    await importText(
        `${header}speedcam-1,fixed_speed,55.02,37,40\nspeedcam-7,other,56,37,20`,
        fixes,
    );
    await importText(header, fixes);
    await importText(speedcamList([{ limit: 80, n: 1 }]));

    assert.deepEqual(await published(), { 1: 40, 7: 20 });
    assert.equal((await published('direction'))[1], 90);
});

test('an import that dies halfway is never published, blocks no correction, and is undone by the next', async (context) => {
    const { camera, importText, published } = await openCameraDesk(context);
    const extras = range(2000).map((n) => [
        n + 10,
        40 + n / 1000,
        56,
        1,
        60,
        0,
        0,
    ]);
    const progress = (stage, done) => {
        if (stage === 'Writing' && done > 0) throw new Error('Power cut');
    };

    await importText(speedcamList([1, 2, 3]));
    await published();
    await assert.rejects(
        importText(
            [speedcamList([{ limit: 90, n: 1 }, 2, 3]), ...extras].join('\n'),
            { progress },
        ),
        /Power cut/,
    );
    assert.equal((await camera(1).get()).get('speedLimit'), 90);

    await camera(2).update({ speedLimit: 40 });
    assert.deepEqual(await published(), { 1: 60, 2: 40, 3: 60 });

    assert.deepEqual(
        await importText(speedcamList([{ limit: 70, n: 1 }, 2, 3])),
        [0, 1, 0],
    );
    assert.deepEqual(await published(), { 1: 70, 2: 40, 3: 60 });
});
