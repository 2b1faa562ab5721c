import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, toIso } from '@farbeam/functions/shared/time.js';
import { chunk, difference, range, sumBy, uniq } from 'es-toolkit';
import { createRandom } from '../../../../dev/simulator/seeded-random.js';
import { createMemoryFiles } from '../../../../dev/stand-ins/memory-files.js';
import { createVirtualAuth } from '../../../../dev/stand-ins/virtual-auth.js';
import { settle } from '../../../../dev/stand-ins/virtual-clock.js';
import {
    START_MS,
    startVirtualPhone,
} from '../../../../dev/stand-ins/virtual-phone.js';
import { assertBetween } from '../../../../test/assert-near.js';
import { createFaultyFiles } from '../../../../test/faulty-files.js';
import {
    cameraAt,
    endDrive,
    newCar,
    notices,
    said,
} from '../../../../test/road.js';
import { AppError } from '../../app-error.js';
import { report } from '../community/outbox-thunks.js';
import { selectHasPreciseLocation } from '../device/device-slice.js';
import { selectObjects } from '../objects/objects-slice.js';
import { saveObject } from '../objects/objects-thunks.js';
import { selectTrips } from '../trips/trips-slice.js';

// Ten hours in legs of five minutes at 72 km/h: a mishap in the first two, then a camera in the last.
const LEGS = 120;
const LEG_M = 6000;
const MISHAP_S = 120;

async function deliver(phone, fixes) {
    for (const fix of fixes) {
        await phone.clock.advance(1000);
        phone.device.deliver([{ ...fix, t: phone.clock.now() }]);
    }

    await settle();
}

async function deliverInBatches(phone, fixes, size, passTime) {
    for (const batch of chunk(fixes, size)) {
        const stamped = batch.map((fix, index) => ({
            ...fix,
            t: phone.clock.now() + (index + 1) * 1000,
        }));

        await passTime(stamped.at(-1).t);
        phone.device.deliver([...stamped, ...stamped].reverse());
        await settle();
    }
}

function reopen(phone, changes) {
    phone.device.set({ isInForeground: false, ...changes });
    phone.device.set({ isInForeground: true });

    return settle();
}

async function serverDown(day, fixes, code) {
    day.outage = code;
    day.phone.device.set({ isOnline: code !== 'offline' });
    day.reportIds.push(day.phone.dispatch(report('police_post')).itemId);
    await deliver(day.phone, fixes);
    day.outage = null;
    day.phone.device.set({ isOnline: true });
}

const MISHAPS = {
    batchedFixes: ({ phone }, fixes) =>
        deliverInBatches(phone, fixes, 6, phone.clock.advanceTo),
    async clockChange({ phone, random }, fixes) {
        phone.clock.jumpTo(
            phone.clock.now() + random.pick([-HOUR_MS, HOUR_MS, -20_000]),
        );
        await deliver(phone, fixes);
    },
    frozenTimers: ({ phone }, fixes) =>
        deliverInBatches(phone, fixes, 1, phone.clock.jumpTo),
    async fullDisk(day, fixes) {
        day.phone.files.fault.isFull = true;
        day.objectCount += 1;
        day.phone.dispatch(saveObject({ lat: 50, lon: 30, type: 'other' }));
        await deliver(day.phone, fixes);
        assert.ok(notices(day.phone).includes('diskFull'));
        day.phone.files.fault.isFull = false;
    },
    async kill(day, fixes) {
        const { fault } = day.phone.files;
        const tripIds = day.phone.select(selectTrips).map(({ id }) => id);

        fault.changesLeft = day.random.integer(5);

        while (!fault.isDead) await deliver(day.phone, fixes.splice(0, 1));

        await day.launch(day.phone.clock.now());
        assert.deepEqual(
            difference(
                tripIds,
                day.phone.select(selectTrips).map(({ id }) => id),
            ),
            [],
        );
        day.excusedM += 15 * 20;
        await deliver(day.phone, fixes);
    },
    lostNetwork: (day, fixes) => serverDown(day, fixes, 'offline'),
    async revokedPermission({ phone }, fixes) {
        await reopen(phone, { permission: 'denied' });
        await deliver(phone, fixes);
        assert.equal(phone.select(selectHasPreciseLocation), false);
        await reopen(phone, { permission: 'always' });
    },
    serverErrors: (day, fixes) => serverDown(day, fixes, 'server'),
    async spoofing({ phone }, fixes) {
        await deliver(
            phone,
            fixes.map((fix) => ({
                ...fix,
                lat: fixes[0].lat,
                lon: 38.2,
                speedKmh: 0,
            })),
        );
        assert.ok(notices(phone).includes('noGps'));
    },
    async tunnel({ phone }) {
        await phone.clock.advance(MISHAP_S * 1000);
        assert.ok(notices(phone).includes('noGps'));
    },
};

test('through ten hours of mishaps every camera is announced once, nothing saved is lost, and Drive says what is wrong', async (t) => {
    const logged = t.mock.method(console, 'error');
    const disk = createMemoryFiles();
    const cameras = range(LEGS).map((leg) =>
        cameraAt(leg * LEG_M + 5500, { speedLimit: 90 }),
    );
    const phones = [];
    const receivedIds = [];
    const day = {
        excusedM: 0,
        objectCount: 0,
        outage: null,
        random: createRandom(2027),
        reportIds: [],
    };
    const answer = async (reply) =>
        day.outage ? Promise.reject(new AppError(day.outage)) : reply();
    const api = {
        get: () =>
            answer(() => ({
                nowIso: toIso(day.phone.clock.now()),
                removedIds: [],
                reports: [],
            })),
        post: (name, { id }) =>
            answer(() => ({ hazardId: `report-${receivedIds.push(id)}` })),
    };

    day.launch = async (startMs) => {
        day.phone = await startVirtualPhone({
            services: {
                api,
                auth: createVirtualAuth({ uid: 'driver' }),
                files: createFaultyFiles(disk),
            },
            startMs,
        });
        phones.push(day.phone);
    };
    await day.launch(START_MS);
    await day.phone.install('RU', cameras);

    const car = newCar();
    const names = range(LEGS).map((leg) =>
        leg === 0 ? 'frozenTimers' : day.random.pick(Object.keys(MISHAPS)),
    );

    for (const name of names) {
        await MISHAPS[name](day, car.run(72, MISHAP_S));
        await deliver(day.phone, car.run(72, 300 - MISHAP_S));
        assert.deepEqual(
            notices(day.phone),
            [],
            `after ${name}: ${notices(day.phone)}`,
        );
    }

    const loggedM = sumBy(
        await endDrive(day.phone),
        ({ summary }) => summary.distanceM,
    );

    assert.deepEqual(uniq(names).sort(), Object.keys(MISHAPS));
    assert.deepEqual(
        phones
            .flatMap((phone) => said(phone, 'approach'))
            .map(({ hazards }) => hazards[0].id),
        cameras.map(({ id }) => id),
    );
    assertBetween(LEGS * LEG_M - loggedM, 0, day.excusedM);
    assert.deepEqual(receivedIds, day.reportIds);
    assert.equal(day.phone.select(selectObjects).length, day.objectCount);
    assert.equal(logged.mock.callCount(), 0);
});
