import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, toIso } from '@farbeam/functions/shared/time.js';
import { pick } from 'es-toolkit';
import { createVirtualAuth } from '../../../../../dev/stand-ins/virtual-auth.js';
import { START_MS } from '../../../../../dev/stand-ins/virtual-phone.js';
import { selectUid } from '../account-slice.js';
import { selectOwnItems } from '../outbox-slice.js';
import { report, sendFeedback, vote } from '../outbox-thunks.js';
import { DRIVER, postAt, startCommunityPhone } from './community-phone.js';

const FEEDBACK = {
    contact: null,
    message: 'Ten letters or more',
    topic: 'idea',
};

const statesOn = ({ select }) =>
    select(selectOwnItems).map(({ syncState }) => syncState);

test('a report is saved before it is sent, with the car’s place and the server’s time', async () => {
    const { car, dispatch, drive, server } = await startCommunityPhone({
        phoneAheadMs: -3 * HOUR_MS,
    });

    await drive(car.run(50, 5));

    const { itemId } = dispatch(report('mobile_camera'));
    const body = {
        ...pick(car.place(), ['heading', 'lat', 'lon']),
        createdAt: toIso(START_MS + 5000),
        id: itemId,
        type: 'mobile_camera',
    };

    await drive(car.run(50, 59));

    assert.deepEqual(server.posts, [
        { body, name: 'submitReport', uid: DRIVER.uid, wasSaved: true },
    ]);
    assert.deepEqual(dispatch(report('police_post')), {
        refusal: 'one-a-minute',
    });
});

test('nothing is reported from a spoofed position, or when signed out', async () => {
    const { car, dispatch, drive, tools } = await startCommunityPhone();

    await drive(car.run(50, 20));
    await drive(
        car.stand(15).map((fix) => ({ ...fix, lat: 55.97, lon: 37.41 })),
    );
    assert.deepEqual(dispatch(report('police_post')), {
        refusal: 'no-position',
    });

    await tools.auth.signOut();
    assert.deepEqual(dispatch(report('police_post')), {
        refusal: 'unauthenticated',
    });
});

test('an item that fails holds back those behind it, across a restart', async () => {
    const first = await startCommunityPhone({
        server: { failures: { vote: 'server' } },
    });

    first.dispatch(vote(postAt(500), 'confirm'));
    first.dispatch(sendFeedback(FEEDBACK));
    await first.clock.advance(MINUTE_MS);
    assert.deepEqual(
        first.server.posts.map(({ name }) => name),
        Array(4).fill('vote'),
    );

    const second = await startCommunityPhone({
        services: { files: first.files },
    });

    await second.clock.advance(1000);
    assert.deepEqual(
        second.server.posts.map(({ name }) => name),
        ['vote', 'sendFeedback'],
    );
    assert.deepEqual(statesOn(second), ['sent', 'sent']);
});

test('feedback that is over its limit lets a report by, and a rejection is shown with its reason', async () => {
    const phone = await startCommunityPhone({
        server: {
            failures: { sendFeedback: 'too-soon', submitReport: 'expired' },
        },
    });

    phone.dispatch(sendFeedback(FEEDBACK));
    await phone.drive(phone.car.run(50, 3));
    phone.dispatch(report('police_post'));
    await phone.clock.advance(1000);

    assert.deepEqual(statesOn(phone), ['queued', 'rejected']);
    assert.equal(
        phone.store.getState().status.message.key,
        'community:errors.expired',
    );
});

test('an item is neither shown to nor sent under another account, and waits for its own', async () => {
    const phone = await startCommunityPhone({
        server: { failures: { sendFeedback: 'offline', vote: 'offline' } },
    });
    const { clock, dispatch, server, tools } = phone;

    dispatch(vote(postAt(500), 'confirm'));
    await tools.auth.signOut();
    dispatch(sendFeedback(FEEDBACK));
    await clock.advance(1000);
    Object.assign(server, { failures: {}, posts: [] });
    tools.auth.setUser({ uid: 'another' });
    await clock.advance(MINUTE_MS);
    assert.deepEqual(statesOn(phone), ['sent']);

    tools.auth.setUser(DRIVER);
    await clock.advance(1000);
    assert.deepEqual(
        server.posts.map(({ name, uid }) => [name, uid]),
        [
            ['sendFeedback', null],
            ['vote', DRIVER.uid],
        ],
    );
});

test('while Firebase has not answered, a restart knows who signed in, and that they signed out', async () => {
    const { clock, files, tools } = await startCommunityPhone();
    const auth = { ...createVirtualAuth(), watch() {} };
    const uidAfterRestart = async () =>
        (await startCommunityPhone({ services: { auth, files } })).select(
            selectUid,
        );

    assert.equal(await uidAfterRestart(), DRIVER.uid);

    await tools.auth.signOut();
    await clock.advance(1000);
    assert.equal(await uidAfterRestart(), null);
});

test('a background start with nobody signed in leaves Firebase alone until the app is opened', async (t) => {
    const auth = { ...createVirtualAuth(), watch: t.mock.fn() };
    const { device } = await startCommunityPhone({
        device: { isInForeground: false },
        services: { auth },
    });

    assert.equal(auth.watch.mock.callCount(), 0);

    device.set({ isInForeground: true });
    assert.equal(auth.watch.mock.callCount(), 1);
});
