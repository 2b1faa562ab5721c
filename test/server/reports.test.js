import assert from 'node:assert/strict';
import { test } from 'node:test';
import { movePoint } from '../../functions/shared/geometry.js';
import { hazardSchema } from '../../functions/shared/hazard.js';
import { HOUR_MS, MINUTE_MS, toIso } from '../../functions/shared/time.js';
import {
    createDriver,
    createDrivers,
    NOON_MS,
    outcomeOf,
    SPOT,
    startServer,
} from './community-server.js';

const idsOf = ({ reports }) => reports.map(({ id }) => id);

test('a report shows in the country that it lies in, as a whole Hazard that names nobody', async (t) => {
    const server = await startServer(t);
    const driver = await createDriver();
    const { body } = await server.report(driver, {
        country: 'FI',
        heading: 90,
    });
    const { reports } = await server.poll();

    assert.deepEqual(reports, [
        hazardSchema.parse({
            ...SPOT,
            country: 'KZ',
            createdAt: toIso(NOON_MS),
            direction: 90,
            expiresAt: toIso(NOON_MS + 2 * HOUR_MS),
            id: body.hazardId,
            source: 'community',
            type: 'police_post',
            updatedAt: reports[0].updatedAt,
        }),
    ]);
    assert.deepEqual(idsOf(await server.poll({ country: 'FI' })), []);
});

test('a mobile camera lives four hours, counted from no later than the server’s now', async (t) => {
    const server = await startServer(t);

    await server.report(await createDriver(), {
        createdAt: toIso(NOON_MS + 9 * HOUR_MS),
        type: 'mobile_camera',
    });

    assert.equal(
        (await server.poll()).reports[0].expiresAt,
        toIso(NOON_MS + 4 * HOUR_MS),
    );
});

test('one report a minute counts, and a repeat or a rejected one uses up nothing', async (t) => {
    const server = await startServer(t);
    const driver = await createDriver();
    const further = movePoint(SPOT, 0, 1000);

    assert.equal(
        outcomeOf(
            await server.report(driver, {
                createdAt: toIso(NOON_MS - 2 * HOUR_MS),
            }),
        ),
        '400 expired',
    );

    const first = await server.report(driver, { id: 'first' });

    server.pass(59_000);

    const early = await server.report(driver, further);

    assert.equal(outcomeOf(early), '429 too-soon');
    assert.equal(early.headers.get('Retry-After'), '1');
    assert.deepEqual(
        (await server.report(driver, { id: 'first' })).body,
        first.body,
    );

    server.pass(1000);

    assert.equal(outcomeOf(await server.report(driver, further)), '200');
    assert.equal((await server.profileOf(driver)).reportsAccepted, 2);
});

test('the same type and direction within 200 m confirms, and anything else adds', async (t) => {
    const server = await startServer(t);
    const reportAnew = async (fields) =>
        (await server.report(await createDriver(), fields)).body.hazardId;
    const hazardId = await reportAnew({ heading: 350 });

    assert.equal(
        await reportAnew({ ...movePoint(SPOT, 270, 195), heading: 20 }),
        hazardId,
    );

    await reportAnew({ heading: 170 });
    await reportAnew({ type: 'mobile_camera' });
    await reportAnew(movePoint(SPOT, 0, 205));

    const { reports } = await server.poll();

    assert.equal(reports.length, 4);
    assert.equal(reports.find(({ id }) => id === hazardId).confirmations, 1);
});

test('reporting one’s own report again neither confirms it nor earns a point', async (t) => {
    const server = await startServer(t);
    const driver = await createDriver();
    const first = await server.report(driver);

    server.pass(MINUTE_MS);

    assert.deepEqual((await server.report(driver)).body, first.body);
    assert.equal((await server.poll()).reports[0].confirmations, 0);
    assert.equal((await server.profileOf(driver)).rating, 1);
});

test('a poll with sinceIso gives only what was added, changed or has expired since', async (t) => {
    const server = await startServer(t);
    const [early, late] = await createDrivers(2);
    const old = (
        await server.report(early, {
            createdAt: toIso(NOON_MS - 110 * MINUTE_MS),
        })
    ).body.hazardId;
    const first = await server.poll();
    const fresh = (await server.report(late, { type: 'mobile_camera' })).body
        .hazardId;
    const second = await server.poll({ sinceIso: first.nowIso });

    assert.deepEqual([idsOf(first), idsOf(second)], [[old], [fresh]]);
    assert.deepEqual(idsOf(await server.poll({ sinceIso: second.nowIso })), []);

    await server.vote(early, fresh, 'confirm');
    server.pass(10 * MINUTE_MS);

    const third = await server.poll({ sinceIso: second.nowIso });

    assert.deepEqual([idsOf(third), third.removedIds], [[fresh], [old]]);
});

test('a report made while a poll was served from the cache comes with the next one', async (t) => {
    const server = await startServer(t);

    await server.poll();

    const { body } = await server.report(await createDriver());

    server.pass(1000);

    const cached = (await server.get('realtime', { country: 'KZ' })).body;

    assert.deepEqual(idsOf(cached), []);
    assert.deepEqual(idsOf(await server.poll({ sinceIso: cached.nowIso })), [
        body.hazardId,
    ]);
});

test('a country that is switched off takes no reports and withdraws those it had', async (t) => {
    const server = await startServer(t);
    const { hazardId } = (await server.report(await createDriver())).body;
    const { nowIso } = await server.poll();

    await server.db.doc('countries/KZ').set({ reportsOff: true });

    const off = await server.poll({ sinceIso: nowIso });

    assert.deepEqual(
        [off.reports, off.removedIds, off.reportsOff],
        [[], [hazardId], true],
    );
    assert.equal(
        outcomeOf(await server.report(await createDriver())),
        '403 reports-off',
    );

    await server.db.doc('countries/KZ').set({ reportsOff: false });

    assert.deepEqual(idsOf(await server.poll()), [hazardId]);
});
