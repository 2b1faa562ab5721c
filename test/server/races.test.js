import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countBy, range } from 'es-toolkit';
import { movePoint } from '../../functions/shared/geometry.js';
import {
    createDriver,
    createDrivers,
    outcomeOf,
    SPOT,
    startServer,
} from './community-server.js';

const crowd = await createDrivers(50);
const reporter = await createDriver();

async function outcomesOf(calls) {
    return countBy(await Promise.all(calls), outcomeOf);
}

test('of 50 reports at once from one person exactly one counts', async (t) => {
    const server = await startServer(t);
    const outcomes = await outcomesOf(
        range(50).map((index) =>
            server.report(reporter, movePoint(SPOT, 0, index * 1000)),
        ),
    );

    assert.deepEqual(outcomes, { 200: 1, '429 too-soon': 49 });
    assert.equal((await server.poll()).reports.length, 1);
    assert.equal((await server.profileOf(reporter)).rating, 1);
});

test('50 people reporting one post at once make one report with 49 confirmations', async (t) => {
    const server = await startServer(t);

    assert.deepEqual(
        await outcomesOf(crowd.map((driver) => server.report(driver))),
        { 200: 50 },
    );
    assert.deepEqual(
        (await server.poll()).reports.map(({ confirmations }) => confirmations),
        [49],
    );
});

test('50 people confirming at once all count', async (t) => {
    const server = await startServer(t);
    const { hazardId } = (await server.report(reporter)).body;

    assert.deepEqual(
        await outcomesOf(
            crowd.map((driver) => server.vote(driver, hazardId, 'confirm')),
        ),
        { 200: 50 },
    );
    assert.equal((await server.poll()).reports[0].confirmations, 50);
    assert.equal((await server.profileOf(reporter)).rating, 51);
});

test('50 people dismissing at once all count, and cost the reporter two points once', async (t) => {
    const server = await startServer(t);
    const { hazardId } = (await server.report(reporter)).body;

    assert.deepEqual(
        await outcomesOf(
            crowd.map((driver) => server.vote(driver, hazardId, 'dismiss')),
        ),
        { 200: 50 },
    );
    assert.equal((await server.dump())[`reports/${hazardId}`].dismissals, 50);
    assert.equal((await server.profileOf(reporter)).rating, -1);
});

test('one person voting 50 times at once counts once', async (t) => {
    const server = await startServer(t);
    const { hazardId } = (await server.report(reporter)).body;

    assert.deepEqual(
        await outcomesOf(
            range(50).map(() => server.vote(crowd[0], hazardId, 'confirm')),
        ),
        { 200: 50 },
    );
    assert.equal((await server.poll()).reports[0].confirmations, 1);
    assert.equal((await server.profileOf(reporter)).rating, 2);
});

test('feedback sent all at once stops at its limit, whatever address the caller claims', async (t) => {
    const server = await startServer(t);
    const sendVia = (addresses) =>
        server.post(
            'sendFeedback',
            { message: 'Ten letters or more', topic: 'idea' },
            { headers: { 'X-Forwarded-For': addresses } },
        );

    assert.deepEqual(
        await outcomesOf(
            range(20).map((index) => sendVia(`192.0.2.${index}, 198.51.100.1`)),
        ),
        { 200: 10, '429 too-soon': 10 },
    );
    assert.equal(outcomeOf(await sendVia('198.51.100.2')), '200');
});
