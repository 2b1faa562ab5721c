import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { execa } from 'execa';
import { PROJECT_ID } from '../emulator/project.js';

const FUNCTIONS = join(import.meta.dirname, '../../functions');
const LIST_EXPORTS =
    "console.log(Object.keys(await import('./index.js')).join())";

test('functions/, copied out alone, installs from its own lockfile and loads', async (context) => {
    const cwd = await mkdtemp(join(tmpdir(), 'farbeam-functions-'));

    context.after(() => rm(cwd, { force: true, recursive: true }));
    await cp(FUNCTIONS, cwd, {
        filter: (path) => basename(path) !== 'node_modules',
        recursive: true,
    });
    await execa({
        cwd,
    })`npm ci --prefix ${cwd} --engine-strict --prefer-offline --no-audit --no-fund`;

    const { stdout } = await execa({
        cwd,
        env: { GCLOUD_PROJECT: PROJECT_ID, METADATA_SERVER_DETECTION: 'none' },
    })`${process.execPath} --input-type=module --eval ${LIST_EXPORTS}`;

    assert.match(stdout, /\bgetPack\b.*\bpublishPacks\b/);
});

test('its lockfile ties no package to a registry', async () => {
    const { packages } = JSON.parse(
        await readFile(join(FUNCTIONS, 'package-lock.json')),
    );

    assert.deepEqual(
        Object.values(packages).filter(({ resolved }) => resolved),
        [],
    );
});
