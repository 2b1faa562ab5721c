import assert from 'node:assert/strict';
import { truncateSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { readList } from '../formats/read-list.js';
import { readText } from '../formats/read-text.js';
import { createOperator } from './run-operator.js';

const { at, run } = createOperator({
    FIRESTORE_EMULATOR_HOST: '',
    GCLOUD_PROJECT: '',
    GOOGLE_CLOUD_PROJECT: '',
});

writeFileSync(at('poi.csv'), '24.9,60.2,Radar 80\n13.4,52.5,Radar 50\n');

test('a dry run needs no server and prints one JSON value', async () => {
    const { stdout } = await run(
        'import',
        'poi.csv --country fi --dry-run --json',
    );
    const { hazards, skipped } = JSON.parse(stdout);

    assert.deepEqual(
        hazards.map(({ country, source, speedLimit }) => [
            country,
            source,
            speedLimit,
        ]),
        [['FI', 'official', 80]],
    );
    assert.deepEqual(skipped, [
        { reason: '52.5, 13.4 is outside FI', where: 'line 2' },
    ]);
});

test('with no project named, each command stops with one sentence', async () => {
    const results = await Promise.all([
        run('import', 'poi.csv --country FI'),
        run('export', '--country FI'),
        run('publish', '--country FI'),
    ]);

    for (const { exitCode, stderr, stdout } of results) {
        assert.deepEqual([exitCode, stdout], [1, '']);
        assert.match(stderr, /^No database is named: set GCLOUD_PROJECT.*\.$/);
    }
});

test('bytes that do not fit the encoding are refused with the name of the flag', async () => {
    writeFileSync(at('ansi.csv'), Buffer.from([0xd0, 0xe0, 0xe4, 0xe0, 0xf0]));
    writeFileSync(at('wide.csv'), 'Radar', 'utf16le');

    await assert.rejects(readText(at('ansi.csv'), 'utf-8'), /--encoding/);
    await assert.rejects(readText(at('wide.csv'), 'utf-8'), /--encoding/);
    await assert.rejects(readText(at('ansi.csv'), 'ansi'), /--encoding ansi/);
    assert.equal(await readText(at('ansi.csv'), 'windows-1251'), 'Радар');
});

test('input past a limit is refused with the limit named', async () => {
    writeFileSync(at('huge.csv'), '');
    truncateSync(at('huge.csv'), 200e6 + 1);

    await assert.rejects(readText(at('huge.csv'), 'utf-8'), /200 MB/);
    assert.throws(
        () => readList('37.5,55.5\n'.repeat(1_000_001), { country: 'RU' }),
        /limit for a country is 1,000,000/,
    );
});
