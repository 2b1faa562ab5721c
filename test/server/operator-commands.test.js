import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { createOperator } from '../../operator/__tests__/run-operator.js';
import { openCameraDesk, speedcamList } from './camera-desk.js';

test('a list is imported and served, corrected in an export, and the corrections outlast its next edition', async (context) => {
    const { camera, getPack, projectId, published } =
        await openCameraDesk(context);
    const { at, run } = createOperator({ GCLOUD_PROJECT: projectId });

    function importEdition(day, rows) {
        writeFileSync(at(`cams_2027-01-${day}.txt`), speedcamList(rows));

        return run(
            'import',
            `cams_2027-01-${day}.txt --country RU --dialect igo`,
        );
    }

    const first = await importEdition(10, [1, 2, 3, 4, 5, -900]);

    assert.match(
        first.stdout,
        /Skipped line 6: .*outside RU[^]*5 added, 0 changed, 0 removed, 1 skipped\.$/,
    );
    assert.match(first.stderr, /Writing/);
    assert.equal((await getPack()).hazardCount, 5);

    await run('export', 'sheet.csv --country RU');

    const { data: rows } = Papa.parse(readFileSync(at('sheet.csv'), 'utf8'), {
        header: true,
        skipEmptyLines: true,
    });

    rows[0].speedLimit = 40;
    rows[1].remove = 'yes';
    rows[4] = { id: 'moose', lat: 57, lon: 37, type: 'wild_animals' };
    writeFileSync(at('sheet.csv'), Papa.unparse(rows, { delimiter: ';' }));
    assert.match(
        (await run('export', 'sheet.csv --country RU')).stderr,
        /already exists/,
    );

    await importEdition(11, [
        { direction: 10, n: 1 },
        2,
        { limit: 70, n: 3 },
        4,
        5,
    ]);

    const { added, changed, removed } = JSON.parse(
        (await run('import', 'sheet.csv --country RU --json')).stdout,
    );

    assert.deepEqual([added, changed, removed], [1, 1, 1]);
    assert.deepEqual(await published(), {
        1: 40,
        3: 70,
        4: 60,
        5: 60,
        moose: null,
    });
    assert.equal((await published('direction'))[1], 10);

    await importEdition(
        12,
        [1, 2, 3, 4].map((n) => ({ limit: 90, n })),
    );
    assert.deepEqual(await published(), { 1: 40, 3: 90, 4: 90, moose: null });

    await camera(3).update({ speedLimit: 30 });
    assert.match(
        (await run('publish', '--country RU')).stdout,
        /RU: published as version 5/,
    );
});

test('an export restores a country that is empty', async (context) => {
    const source = await openCameraDesk(context);
    const target = await openCameraDesk(context);
    const { run } = createOperator({ GCLOUD_PROJECT: source.projectId });

    await source.importText(speedcamList([1, 2, 3]));
    await target.importText((await run('export', '--country RU')).stdout);
    await Promise.all([source.publish(), target.publish()]);

    assert.equal((await target.getPack()).hazardCount, 3);
    assert.deepEqual(await target.getPack(), await source.getPack());
});
