import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapValues, noop, range } from 'es-toolkit';
import { createCar } from '../../dev/simulator/scripted-car.js';
import { createRandom } from '../../dev/simulator/seeded-random.js';
import { createMemoryFiles } from '../../dev/stand-ins/memory-files.js';
import { createVirtualAuth } from '../../dev/stand-ins/virtual-auth.js';
import {
    createVirtualClock,
    settle,
} from '../../dev/stand-ins/virtual-clock.js';
import { startVirtualPhone } from '../../dev/stand-ins/virtual-phone.js';
import { AppError } from '../../expo/lib/app-error.js';
import { createApi } from '../../expo/lib/services/create-api.js';
import { selectLiveReports } from '../../expo/lib/store/community/live-slice.js';
import {
    selectOwnItems,
    selectQueuedItems,
} from '../../expo/lib/store/community/outbox-slice.js';
import {
    report,
    sendFeedback,
    vote,
} from '../../expo/lib/store/community/outbox-thunks.js';
import { movePoint } from '../../functions/shared/geometry.js';
import { HOUR_MS, toIso } from '../../functions/shared/time.js';
import {
    createDriver,
    NOON_MS,
    SPOT,
    startServer,
} from './community-server.js';

const at = (time) => Date.parse(`2027-01-06T${time}Z`);
const minuteOf = (time) => toIso(time).slice(11, 16);
const lost = () => Promise.reject(new AppError('offline'));

/** The app's store and the real calls on one virtual clock. Each call passes through `world.network(send)`. */
async function startWorld(t, startMs) {
    const world = {
        clock: createVirtualClock(startMs),
        driver: await createDriver(),
        network: (send) => send(),
    };
    const server = await startServer(t, { now: () => world.clock.now() });
    const files = createMemoryFiles();
    const inFlight = new Set();

    function throughNetwork(call) {
        return (...parameters) => {
            const reply = world.network(() => call(...parameters));
            const ending = reply
                .catch(noop)
                .then(() => inFlight.delete(ending));

            inFlight.add(ending);

            return reply;
        };
    }

    async function untilQuiet() {
        do {
            await Promise.all(inFlight);
            await settle();
        } while (inFlight.size > 0);
    }

    // A new clock leaves the old store's timers behind, as a kill does.
    async function restart() {
        const auth = createVirtualAuth(world.driver);
        const api = mapValues(
            createApi({
                functionsUrl: server.url,
                getIdToken: auth.getIdToken,
            }),
            throughNetwork,
        );

        await untilQuiet();
        world.clock = createVirtualClock(world.clock.now());
        world.phone = await startVirtualPhone({
            services: { api, auth, clock: world.clock, files },
            settings: { region: 'KZ' },
        });
    }

    async function wait(seconds) {
        for (let passed = 0; passed < seconds; passed += 1) {
            await world.clock.advance(1000);
            await untilQuiet();
        }
    }

    async function reportAt(kilometre) {
        const car = createCar({
            ...movePoint(SPOT, 0, kilometre * 1000),
            t: world.clock.now(),
        });

        await restart();
        await world.phone.drive(car.run(60, 5));
        assert.ok(world.phone.dispatch(report('police_post')).itemId);
    }

    await restart();

    return Object.assign(world, { reportAt, restart, server, wait });
}

test('of reports queued at 09:00, 11:30 and 11:40, noon rejects the first and sends the others a minute apart', async (t) => {
    const world = await startWorld(t, at('08:59'));

    world.network = lost;

    for (const [index, time] of ['09:00', '11:30', '11:40'].entries()) {
        world.clock.jumpTo(at(time));
        await world.reportAt(index);
    }

    world.phone.device.set({ isOnline: false });
    world.clock.jumpTo(at('12:00'));
    world.network = (send) => send();
    world.phone.device.set({ isOnline: true });
    await world.wait(70);

    assert.deepEqual(
        world.phone
            .select(selectOwnItems)
            .map(({ errorCode, settledAt, syncState }) => [
                syncState,
                minuteOf(settledAt),
                errorCode,
            ]),
        [
            ['rejected', '12:00', 'expired'],
            ['sent', '12:00', undefined],
            ['sent', '12:01', undefined],
        ],
    );
    assert.deepEqual(
        world.phone
            .select(selectLiveReports)
            .map(({ expiresAt }) => minuteOf(expiresAt))
            .sort(),
        ['13:30', '13:40'],
    );
});

for (const seed of [1, 2, 3]) {
    test(`every queued item takes effect exactly once through lost requests, lost replies and restarts (seed ${seed})`, async (t) => {
        const random = createRandom(seed);
        const world = await startWorld(t, NOON_MS);
        const { driver, server } = world;
        const fates = {
            answered: (send) => send(),
            replyLost: (send) => send().then(lost, lost),
            requestLost: lost,
        };

        for (const index of range(4)) {
            await server.report(
                await createDriver(),
                movePoint(SPOT, 90, (index + 1) * 1000),
            );
        }

        await world.wait(1);
        world.network = (send) => random.pick(Object.values(fates))(send);

        for (const [index, hazard] of world.phone
            .select(selectLiveReports)
            .entries()) {
            await world.reportAt(index);
            world.phone.dispatch(vote(hazard, 'confirm'));
            world.phone.dispatch(
                sendFeedback({
                    contact: null,
                    message: `Message number ${index}`,
                    topic: 'idea',
                }),
            );
            await world.wait(60);
        }

        while (
            world.phone.select(selectQueuedItems).length > 0 &&
            world.clock.now() < NOON_MS + HOUR_MS
        ) {
            await world.wait(10);
        }

        const stored = async (collection, field) =>
            (await server.db.collection(collection).get()).docs
                .map((document) => document.get(field))
                .sort();

        assert.deepEqual(
            world.phone
                .select(selectOwnItems)
                .map(({ syncState }) => syncState),
            Array(12).fill('sent'),
        );
        assert.deepEqual(
            await stored('reports', 'confirmations'),
            [0, 0, 0, 0, 1, 1, 1, 1],
        );
        assert.deepEqual(
            await stored('feedback', 'message'),
            range(4).map((index) => `Message number ${index}`),
        );
        assert.deepEqual(await stored('users', 'rating'), [2, 2, 2, 2, 4]);
        assert.equal((await server.profileOf(driver)).reportsAccepted, 4);
    });
}

test('a deleted account’s token does not stop the polls, and sends nothing', async (t) => {
    const world = await startWorld(t, NOON_MS);

    await world.server.auth.deleteUser(world.driver.uid);
    await world.server.report(await createDriver());
    world.phone.dispatch(
        sendFeedback({
            contact: null,
            message: 'Ten letters or more',
            topic: 'idea',
        }),
    );
    await world.wait(1);

    assert.equal(world.phone.select(selectLiveReports).length, 1);
    assert.equal(world.phone.select(selectQueuedItems).length, 1);
});

test('calls that need no account go on when no token can be had, and a stale token is renewed', async (t) => {
    const { url: functionsUrl } = await startServer(t);
    const { idToken, uid } = await createDriver();
    const tokenless = createApi({ functionsUrl, getIdToken: lost });
    const stale = createApi({
        functionsUrl,
        getIdToken: async ({ isForced }) => (isForced ? idToken : 'stale'),
    });

    assert.deepEqual(
        (await tokenless.get('realtime', { country: 'KZ' })).reports,
        [],
    );
    await assert.rejects(tokenless.get('getProfile', {}, { uid }), {
        code: 'offline',
    });
    assert.equal((await stale.get('getProfile', {}, { uid })).id, uid);
});
