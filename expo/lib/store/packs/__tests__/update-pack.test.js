import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noop } from 'es-toolkit';
import { createMemoryFiles } from '../../../../../dev/stand-ins/memory-files.js';
import { AppError } from '../../../app-error.js';
import { packFolder, packPath } from '../../../packs/pack-files.js';
import { selectDamagedCountry } from '../packs-slice.js';
import { removePack } from '../packs-thunks.js';
import {
    createPackServer,
    scatterHazards,
    startPhoneOn,
} from './pack-server.js';

const HAZARDS = scatterHazards(3000);
const CORRECTED = HAZARDS.with(0, { ...HAZARDS[0], speedLimit: 40 });

async function phoneOneVersionBehind(options) {
    const server = createPackServer(HAZARDS);
    const phone = await startPhoneOn(server, options);
    const oldChunks = server.replies.pack.hazards;

    await phone.update();
    server.publish(CORRECTED);
    server.asked = [];

    return { oldChunks, phone, server };
}

function chunkFiles(phone) {
    return phone.tools.shelf.manifests().RU.chunks.map(({ file }) => file);
}

/** Files that note what a kill would leave before each change, and halfway through each write. */
function watchedFiles() {
    const files = createMemoryFiles();
    const moments = [];

    for (const step of ['move', 'remove', 'write']) {
        const run = files[step];

        files[step] = (name, text) => {
            moments.push(new Map(files.contents));

            if (step === 'write')
                moments.push(
                    new Map(files.contents).set(
                        name,
                        text.slice(0, text.length / 2),
                    ),
                );

            return run(name, text);
        };
    }

    return { files, moments };
}

test('an update asks for the changes and rewrites only the chunk they touch', async () => {
    const { phone, server } = await phoneOneVersionBehind();
    const before = chunkFiles(phone);

    await phone.update();

    assert.deepEqual(server.asked, [1]);
    assert.equal(phone.pack().version, 2);
    assert.equal(
        chunkFiles(phone).filter((file) => !before.includes(file)).length,
        1,
    );
    assert.deepEqual(await phone.storedChunks(), server.replies.pack.hazards);
});

const SPOILED_CHANGES = {
    'fail their checksum': ({ server }) => {
        server.tamper = (reply) =>
            reply.since
                ? {
                      ...reply,
                      checksums: reply.checksums.map((sum, index) =>
                          reply.areas[index] ? sum + 1 : sum,
                      ),
                  }
                : reply;
    },
    'meet a missing chunk': ({ phone }) =>
        phone.files.remove(packPath('RU', chunkFiles(phone).at(-1))),
    'belong to another pack of the same number': ({ server }) => {
        server.replies = createPackServer(scatterHazards(5)).replies;
    },
};

for (const [fault, spoil] of Object.entries(SPOILED_CHANGES)) {
    test(`changes that ${fault} give way to the whole pack`, async () => {
        const { phone, server } = await phoneOneVersionBehind();

        await spoil({ phone, server });
        await phone.update();

        assert.deepEqual(server.asked, [1, 'whole']);
        assert.equal(phone.pack().state, 'ready');
        assert.deepEqual(
            await phone.storedChunks(),
            server.replies.pack.hazards,
        );
    });
}

const FAILED_DOWNLOADS = {
    'breaks off': ['offline', () => Promise.reject(new AppError('offline'))],
    'is cut short': ['corrupt', (pack) => JSON.stringify(pack).slice(0, 900)],
    'is for another country': [
        'corrupt',
        (pack) => ({ ...pack, country: 'FI' }),
    ],
    'lacks a chunk': [
        'corrupt',
        (pack) => ({ ...pack, hazards: pack.hazards.slice(0, -1) }),
    ],
    'was altered': [
        'corrupt',
        (pack) => ({
            ...pack,
            hazards: pack.hazards.with(1, { ...pack.hazards[1], west: 0 }),
        }),
    ],
};

for (const [fault, [errorCode, spoil]] of Object.entries(FAILED_DOWNLOADS)) {
    test(`a download that ${fault} fails and leaves the files as they were`, async () => {
        const { oldChunks, phone, server } = await phoneOneVersionBehind();
        const before = await phone.files.list(packFolder('RU'));

        server.tamper = () => spoil(server.replies.pack);
        await phone.update();

        assert.deepEqual(
            [phone.pack().state, phone.pack().errorCode, phone.pack().version],
            ['failed', errorCode, 1],
        );
        assert.deepEqual(await phone.storedChunks(), oldChunks);
        assert.deepEqual(await phone.files.list(packFolder('RU')), before);
    });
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

test('a damaged pack stays marked until the whole of it has been fetched again', async () => {
    const { phone, server } = await phoneOneVersionBehind();
    const { tamper } = server;

    await phone.files.write(packPath('RU', chunkFiles(phone)[0]), '{"cou');
    await phone.tools.packLookup.hazardsIn([37, 55, 39, 56]);
    server.tamper = () => Promise.reject(new AppError('server'));
    await phone.update();
    assert.equal(phone.select(selectDamagedCountry), 'RU');

    server.tamper = tamper;
    await phone.update();
    assert.equal(phone.select(selectDamagedCountry), null);
    assert.deepEqual(server.asked, ['whole', 'whole']);
});

test('a country removed during its download stays removed', async () => {
    const { phone, server } = await phoneOneVersionBehind();
    let arrive = noop;

    server.tamper = (reply) =>
        new Promise((resolve) => (arrive = () => resolve(reply)));

    const updating = phone.update();

    await phone.dispatch(removePack('RU'));
    arrive();
    await updating;

    assert.equal(phone.pack().state, 'none');
    assert.deepEqual(await phone.files.list(packFolder('RU')), []);
});

test('two versions of a very large pack side by side stay under 500 files', async () => {
    const [camera] = HAZARDS;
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
