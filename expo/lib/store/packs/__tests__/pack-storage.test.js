import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryFiles } from '../../../../../dev/stand-ins/memory-files.js';
import { packFolder } from '../../../packs/pack-files.js';
import { removePack } from '../packs-thunks.js';
import {
    createPackServer,
    phoneOneVersionBehind,
    scatterHazards,
    startPhoneOn,
} from './pack-server.js';

/** Files that note what a kill would leave before each change, and halfway through each write. */
function watchedFiles() {
    const files = createMemoryFiles();
    const moments = [];

    for (const step of ['move', 'remove', 'write']) {
        const run = files[step];

        files[step] = (name, text) => {
            moments.push(new Map(files.contents));

            if (step === 'write') {
                moments.push(
                    new Map(files.contents).set(
                        name,
                        text.slice(0, text.length / 2),
                    ),
                );
            }

            return run(name, text);
        };
    }

    return { files, moments };
}

test('a disk that fills at any write keeps the old pack', async () => {
    for (const lastWrite of [/-\d+\.json/, /overview/, /manifest/]) {
        const { oldChunks, phone, server } = await phoneOneVersionBehind();
        const { write } = phone.files;

        phone.files.write = (name, text) =>
            lastWrite.test(name)
                ? Promise.reject(new Error('Full'))
                : write(name, text);
        await phone.update();

        assert.equal(phone.pack().errorCode, 'storage');
        assert.deepEqual(server.asked, [1]);
        assert.deepEqual(await phone.storedChunks(), oldChunks);
    }
});

test('a kill at any moment of an update or a removal leaves a whole pack or none', async () => {
    const { files, moments } = watchedFiles();
    const { oldChunks, phone, server } = await phoneOneVersionBehind({
        services: { files },
    });
    const versions = new Set();

    moments.length = 0;
    await phone.update();

    const updateMoments = moments.length;

    await phone.dispatch(removePack('RU'));

    for (const [index, contents] of moments.entries()) {
        const restarted = await startPhoneOn(server, {
            services: { files: createMemoryFiles(contents) },
        });
        const { version } = restarted.pack();

        versions.add(version);

        if (version === 0) {
            assert.ok(index >= updateMoments);
            assert.deepEqual(await restarted.files.list(packFolder('RU')), []);
        } else {
            assert.deepEqual(
                await restarted.storedChunks(),
                version === 1 ? oldChunks : server.replies.pack.hazards,
            );
        }
    }

    assert.deepEqual([...versions], [1, 2, 0]);
});

test('two versions of a very large pack side by side stay under 500 files', async () => {
    const [camera] = scatterHazards(1);
    const grid = Array.from({ length: 300_000 }, (_, index) => ({
        ...camera,
        id: `grid-${index + 1}`,
        lat: 50 + (index % 500) / 50,
        lon: 30 + Math.floor(index / 500) / 20,
    }));
    const server = createPackServer(grid);
    const phone = await startPhoneOn(server);
    const { contents, write } = phone.files;
    let mostFiles = 0;

    phone.files.write = async (name, text) => {
        await write(name, text);
        mostFiles = Math.max(mostFiles, contents.size);
    };
    server.tamper = () => server.replies.pack;
    await phone.update();
    await phone.update();

    assert.equal(phone.pack().hazardCount, grid.length);
    assert.ok(mostFiles > 480 && mostFiles <= 500, `${mostFiles} files`);
});
