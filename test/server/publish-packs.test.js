import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { GeoPoint, Timestamp } from 'firebase-admin/firestore';
import { VERSIONS_KEPT } from '../../functions/packs/build-replies.js';
import {
    buildsCollection,
    countryDocument,
    hazardsCollection,
} from '../../functions/packs/country-documents.js';
import { publishAll } from '../../functions/packs/publish-all.js';
import { gzipJson } from '../../functions/packs/stored-bytes.js';
import { decodeChunk } from '../../functions/shared/pack-chunk.js';
import { openCameraDesk, speedcamList } from './camera-desk.js';

async function deskWithPack(context, count = 6) {
    const desk = await openCameraDesk(context);

    await desk.importText(speedcamList(range(1, count + 1)));
    await desk.publish();

    return desk;
}

test('getPack refuses a bad query and a country that has no hazards', async (context) => {
    const { publish, request } = await openCameraDesk(context);

    await publish();
    assert.equal((await request()).status, 404);
    assert.equal((await request({ country: 'FR' })).status, 400);
    assert.equal((await request({ since: 'yesterday' })).status, 400);
});

test('getPack sends the changes since a version, gzipped as they were built', async (context) => {
    const { camera, getPack, publish, request } = await deskWithPack(context);
    const changesSince = async (since) => {
        const { changed, removedIds, version } = await getPack({ since });

        return [version, decodeChunk(changed).map(({ id }) => id), removedIds];
    };

    await camera(1).update({ speedLimit: 40 });
    await publish();
    await camera(2).delete();
    await publish();

    assert.deepEqual(await changesSince(1), [
        3,
        ['speedcam-1'],
        ['speedcam-2'],
    ]);
    assert.deepEqual(await changesSince(2), [3, [], ['speedcam-2']]);
    assert.deepEqual(await changesSince(3), [3, [], []]);
    assert.deepEqual(await getPack({ since: 4 }), await getPack());

    for (const response of [await request(), await request({ since: 1 })]) {
        assert.equal(
            Number(response.headers.get('Content-Length')),
            gzipJson(await response.json()).length,
        );
    }
});

test('downloads during publishing are each one whole version, and a version too old gets the whole pack', async (context) => {
    const { camera, getPack, publish, services } = await deskWithPack(context);

    async function download() {
        const { hazards, version } = await getPack();

        assert.equal(decodeChunk(hazards[0])[0].speedLimit, 59 + version);
    }

    for (let edit = 1; edit <= VERSIONS_KEPT + 1; edit += 1) {
        await camera(1).update({ speedLimit: 60 + edit });
        await Promise.all([publish(), download().then(download)]);
    }

    assert.deepEqual(await getPack({ since: 1 }), await getPack());
    assert.equal((await getPack({ since: 2 })).since, 2);
    assert.equal(
        (await buildsCollection(services.db, 'RU').listDocuments()).length,
        2,
    );
});

test('two publishes at once make one version, and keep the other fields of the country', async (context) => {
    const { camera, publish, services } = await deskWithPack(context);
    const record = countryDocument(services.db, 'RU');

    await record.update({ contact: 'Anna' });
    await camera(1).delete();

    const results = await Promise.all([publish(), publish()]);

    assert.deepEqual(
        results.map(({ changed, version }) => [changed, version]).sort(),
        [
            [false, 2],
            [true, 2],
        ],
    );
    assert.equal((await record.get()).get('contact'), 'Anna');
});

test('documents typed by hand are published, and an invalid one stays as drivers had it', async (context) => {
    const { camera, publish, published } = await deskWithPack(context, 2);
    const expiresAt = '2030-01-01T00:00:00.000Z';

    await camera(1).update({ speedLimit: 'fifty' });
    await camera(2).update({ speedLimit: 40 });
    await camera(3).set({ type: 'other' });
    await camera(4).set({
        expiresAt: Timestamp.fromDate(new Date(expiresAt)),
        lat: 56,
        lon: 37,
        sectionEnd: new GeoPoint(56.1, 37),
        type: 'average_speed',
    });

    assert.deepEqual(
        (await publish()).invalid.map(({ id }) => id),
        ['speedcam-1', 'speedcam-3'],
    );
    assert.equal((await publish()).changed, false);
    assert.deepEqual(await published(), { 1: 60, 2: 40, 4: null });
    assert.equal((await published('expiresAt'))[4], expiresAt);
    assert.deepEqual((await published('sectionEnd'))[4], {
        lat: 56.1,
        lon: 37,
    });
});

test('a build whose bytes were lost is replaced by the next publish', async (context) => {
    const { getPack, publish, services } = await deskWithPack(context);

    await services.db.recursiveDelete(buildsCollection(services.db, 'RU'));
    await publish();

    const { hazards, version } = await getPack({ since: 1 });

    assert.deepEqual([hazards.flatMap(decodeChunk).length, version], [6, 2]);
});

test('the daily run publishes only the countries that changed', async (context) => {
    const { services } = await deskWithPack(context);
    const changedCountries = [];

    await hazardsCollection(services.db, 'FI').add({
        lat: 62,
        lon: 25,
        type: 'wild_animals',
    });
    await publishAll(services, {
        onPublished: ({ changed, country }) =>
            changed && changedCountries.push(country),
    });

    assert.deepEqual(changedCountries, ['FI']);
});
