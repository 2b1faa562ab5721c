import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { cleanUp } from '../../functions/database/clean-up.js';
import { DAY_MS } from '../../functions/shared/time.js';
import {
    createDriver,
    createDrivers,
    outcomeOf,
    startServer,
} from './community-server.js';

const FEEDBACK = {
    contact: 'reply@example.com',
    id: 'note',
    message: 'The voice is too quiet.',
    topic: 'complaint',
};

test('a first call makes a profile with a neutral name, and renaming changes the name alone', async (t) => {
    const server = await startServer(t);
    const driver = await createDriver({
        email: `${randomUUID()}@example.com`,
        password: randomUUID(),
    });
    const profile = await server.profileOf(driver);

    assert.match(profile.displayName, /^Driver \d{4}$/);
    assert.deepEqual(await server.profileOf(driver), profile);

    await server.post(
        'renameProfile',
        { displayName: ' <b>Ночной</b> ', rating: 99, role: 'staff' },
        driver,
    );

    assert.deepEqual(await server.dump(), {
        [`users/${driver.uid}`]: { displayName: '<b>Ночной</b>' },
    });
});

test('the weekly board starts afresh on Monday, and both show names only', async (t) => {
    const server = await startServer(t);
    const [early, late] = await createDrivers(2);
    const boardOf = async (period, caller) =>
        (await server.get('leaderboard', { period }, caller)).body;

    await server.post('renameProfile', { displayName: 'Early' }, early);
    await server.post('renameProfile', { displayName: 'Late' }, late);
    await server.vote(
        late,
        (await server.report(early)).body.hazardId,
        'confirm',
    );
    server.pass(4.5 * DAY_MS);
    await server.report(late);

    const own = { displayName: 'Late', isOwn: true, rank: 2, rating: 1 };

    assert.deepEqual(await boardOf('all-time', late), {
        own,
        rows: [{ displayName: 'Early', isOwn: false, rank: 1, rating: 2 }, own],
    });
    assert.deepEqual(await boardOf('weekly'), {
        own: null,
        rows: [{ ...own, isOwn: false, rank: 1 }],
    });
});

test('a driver below the leading rows still learns their place, and equals share one', async (t) => {
    const server = await startServer(t);
    const driver = await createDriver();

    await Promise.all(
        range(60).map((index) =>
            server.db
                .doc(`users/${index}`)
                .set({ displayName: `Driver ${index}`, rating: 5 }),
        ),
    );
    await server.report(driver);

    const { own, rows } = (
        await server.get('leaderboard', { period: 'all-time' }, driver)
    ).body;

    assert.deepEqual(
        rows.map(({ rank }) => rank),
        Array(50).fill(1),
    );
    assert.equal(own.rank, 61);
});

test('feedback sent again under its id is stored once', async (t) => {
    const server = await startServer(t);

    await server.post('sendFeedback', FEEDBACK);

    const stored = await server.dump();

    assert.equal(stored['feedback/note'].message, FEEDBACK.message);
    assert.equal(outcomeOf(await server.post('sendFeedback', FEEDBACK)), '200');
    assert.deepEqual(await server.dump(), stored);
});

test('deleting an account leaves its reports, votes and feedback with no link to the person', async (t) => {
    const server = await startServer(t);
    const [leaver, other] = await createDrivers(2);
    const { hazardId } = (await server.report(leaver)).body;

    await server.vote(
        leaver,
        (await server.report(other, { type: 'mobile_camera' })).body.hazardId,
        'confirm',
    );
    await server.post('sendFeedback', FEEDBACK, leaver);
    await server.post('renameProfile', { displayName: 'Leaver' }, leaver);

    assert.equal(
        outcomeOf(await server.post('deleteAccount', undefined, leaver)),
        '200',
    );
    assert.equal(
        outcomeOf(await server.vote(other, hazardId, 'confirm')),
        '200',
    );

    const stored = JSON.stringify(await server.dump());

    for (const trace of [leaver.uid, 'Leaver', FEEDBACK.contact]) {
        assert.ok(!stored.includes(trace), trace);
    }

    assert.ok(stored.includes(FEEDBACK.message));
    assert.deepEqual(
        (await server.poll()).reports.map(({ confirmations }) => confirmations),
        [1, 1],
    );
    await assert.rejects(server.auth.getUser(leaver.uid), {
        code: 'auth/user-not-found',
    });
});

test('cleaning up removes expired reports with their votes, codes and limits, and nothing live', async (t) => {
    const server = await startServer(t);
    const [reporter, voter] = await createDrivers(2);

    await server.vote(
        voter,
        (await server.report(reporter)).body.hazardId,
        'confirm',
    );
    await server.post('requestCode', { address: 'driver@example.com' });

    const live = await server.dump();

    await cleanUp(server);
    assert.deepEqual(await server.dump(), live);

    server.pass(7 * DAY_MS);
    await cleanUp(server);
    assert.deepEqual(
        Object.keys(await server.dump()).sort(),
        [`users/${reporter.uid}`, `users/${voter.uid}`].sort(),
    );
});
