import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noop } from 'es-toolkit';
import { AppError } from '../../../app-error.js';
import { packFolder, packPath } from '../../../packs/pack-files.js';
import { selectDamagedCountry } from '../packs-slice.js';
import { removePack } from '../packs-thunks.js';
import {
    createPackServer,
    phoneOneVersionBehind,
    scatterHazards,
} from './pack-server.js';

function chunkFiles(phone) {
    return phone.tools.shelf.manifests().RU.chunks.map(({ file }) => file);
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
