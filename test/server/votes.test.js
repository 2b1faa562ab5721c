import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import { hazardsCollection } from '../../functions/packs/country-documents.js';
import { HOUR_MS, toIso } from '../../functions/shared/time.js';
import {
    createDriver,
    createDrivers,
    NOON_MS,
    outcomeOf,
    SPOT,
    startServer,
} from './community-server.js';

async function startWithReport(t) {
    const server = await startServer(t);
    const reporter = await createDriver();
    const { hazardId } = (await server.report(reporter)).body;

    return {
        hazardId,
        rating: async () => (await server.profileOf(reporter)).rating,
        reporter,
        server,
        voteAnew: async (value) =>
            server.vote(await createDriver(), hazardId, value),
    };
}

test('each confirmation adds an hour to the report and a point to its reporter', async (t) => {
    const { rating, server, voteAnew } = await startWithReport(t);

    await voteAnew('confirm');
    await voteAnew('confirm');

    assert.equal(
        (await server.poll()).reports[0].expiresAt,
        toIso(NOON_MS + 4 * HOUR_MS),
    );
    assert.equal(await rating(), 3);
});

test('three more dismissals than confirmations hide a report, which costs two points once', async (t) => {
    const { hazardId, rating, server, voteAnew } = await startWithReport(t);

    for (const value of ['confirm', 'dismiss', 'dismiss', 'dismiss']) {
        await voteAnew(value);
    }

    const shown = await server.poll();

    assert.equal(shown.reports.length, 1);

    await voteAnew('dismiss');

    const hidden = await server.poll({ sinceIso: shown.nowIso });

    assert.deepEqual([hidden.reports, hidden.removedIds], [[], [hazardId]]);

    await voteAnew('dismiss');

    assert.equal(await rating(), 0);
});

test('a late confirmation brings a hidden report and its points back', async (t) => {
    const { rating, server, voteAnew } = await startWithReport(t);

    for (const value of ['dismiss', 'dismiss', 'dismiss', 'confirm']) {
        await voteAnew(value);
    }

    assert.equal((await server.poll()).reports.length, 1);
    assert.equal(await rating(), 2);
});

test('nobody votes on their own report, changes a vote or revives an expired report', async (t) => {
    const { hazardId, reporter, server, voteAnew } = await startWithReport(t);
    const voter = await createDriver();

    await server.vote(voter, hazardId, 'dismiss');

    assert.equal(
        outcomeOf(await server.vote(reporter, hazardId, 'confirm')),
        '403 own-report',
    );
    assert.equal(
        outcomeOf(await server.vote(voter, hazardId, 'confirm')),
        '409 already-voted',
    );

    server.pass(2 * HOUR_MS);

    assert.equal(outcomeOf(await voteAnew('confirm')), '404 not-found');
    assert.equal(
        outcomeOf(await server.vote(voter, hazardId, 'dismiss')),
        '200',
    );
    assert.deepEqual((await server.poll()).reports, []);
});

test('votes on an official hazard are kept for the staff and leave it as it is', async (t) => {
    const server = await startServer(t);
    const camera = { ...SPOT, type: 'fixed_speed' };
    const document = hazardsCollection(server.db, 'KZ').doc('camera');

    await document.set(camera);

    for (const driver of await createDrivers(4)) {
        await server.vote(driver, 'camera', 'dismiss');
    }

    const { docs } = await server.db.collection('votes').get();

    assert.deepEqual(
        docs.map((vote) =>
            pick(vote.data(), ['country', 'hazardId', 'source', 'value']),
        ),
        Array(4).fill({
            country: 'KZ',
            hazardId: 'camera',
            source: 'official',
            value: 'dismiss',
        }),
    );
    assert.deepEqual((await document.get()).data(), camera);
});
