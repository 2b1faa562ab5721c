import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { toIso } from '@farbeam/functions/shared/time.js';
import fc from 'fast-check';
import { createMemoryFiles } from '../../../../dev/stand-ins/memory-files.js';
import { settle } from '../../../../dev/stand-ins/virtual-clock.js';
import { startVirtualPhone } from '../../../../dev/stand-ins/virtual-phone.js';
import { assertBetween } from '../../../../test/assert-near.js';
import { createFaultyFiles } from '../../../../test/faulty-files.js';
import {
    cameraAt,
    endDrive,
    loadTrips,
    newCar,
    notices,
    said,
} from '../../../../test/road.js';
import { pressToggle } from '../drive/drive-thunks.js';
import { selectObjects } from '../objects/objects-slice.js';
import { saveObject } from '../objects/objects-thunks.js';
import { selectSettings, settingsChanged } from '../settings/settings-slice.js';
import { selectTrips } from '../trips/trips-slice.js';

async function startOnFaultyDisk(options) {
    const disk = createMemoryFiles();
    const files = createFaultyFiles(disk);
    const phone = await startVirtualPhone({ ...options, services: { files } });

    return {
        disk,
        fault: files.fault,
        phone,
        restart: () =>
            startVirtualPhone({
                services: { files: disk },
                startMs: phone.clock.now(),
            }),
    };
}

const DEEDS = {
    object: (phone, amount) =>
        void phone.dispatch(
            saveObject({ lat: amount, lon: 30, type: 'other' }),
        ),
    setting: (phone, amount) =>
        phone.dispatch(settingsChanged({ toleranceKmh: amount })),
    async trip(phone, amount) {
        await phone.drive(
            newCar({ t: phone.clock.now() }).run(60, 25 + amount),
        );
        phone.dispatch(pressToggle());
        phone.dispatch(pressToggle());
    },
};

test('a kill at any write loses no finished trip, object or setting', async () => {
    const deeds = fc.array(
        fc.tuple(
            fc.constantFrom(...Object.keys(DEEDS)),
            fc.integer({ max: 20, min: 1 }),
        ),
        { maxLength: 8, minLength: 4 },
    );
    const holdings = (phone) => ({
        objects: phone.select(selectObjects),
        settings: phone.select(selectSettings),
        trips: phone.select(selectTrips),
    });

    async function survives(script, changesLeft) {
        const { fault, phone, restart } = await startOnFaultyDisk();
        let before;

        fault.changesLeft = changesLeft;

        for (const [deed, amount] of script) {
            if (fault.isDead) break;

            before = holdings(phone);
            await DEEDS[deed](phone, amount);
            await settle();
        }

        const restarted = await restart();
        const found = holdings(restarted);

        for (const name of ['objects', 'settings']) {
            assert.ok(
                [before, holdings(phone)].some((each) =>
                    isDeepStrictEqual(each[name], found[name]),
                ),
                name,
            );
        }

        assert.deepEqual(
            (await loadTrips(restarted))
                .slice(0, before.trips.length)
                .map(({ summary }) => summary)
                .reverse(),
            before.trips,
        );
        assert.deepEqual(restarted.store.getState().status.damagedFiles, []);

        return fault.isDead;
    }

    await fc.assert(
        fc.asyncProperty(deeds, async (script) => {
            for (
                let changesLeft = 0;
                await survives(script, changesLeft);
                changesLeft += 1
            );
        }),
        { numRuns: 6, seed: 20 },
    );
});

test('a kill halfway through a write, ten minutes in, leaves one finished trip with at most 15 s missing', async () => {
    const { fault, phone, restart } = await startOnFaultyDisk();
    const car = newCar();

    await phone.drive(car.run(60, 620));
    fault.changesLeft = 0;

    while (!fault.isDead) await phone.drive(car.run(60, 1));

    const [{ points, summary }, ...others] = await loadTrips(await restart());

    assert.deepEqual(
        [others, summary.endedAt, summary.wasCutOff],
        [[], toIso(points.at(-1).t), true],
    );
    assert.equal(points.length, (points.at(-1).t - points[0].t) / 1000 + 1);
    assertBetween(car.place().t - points.at(-1).t, 0, 15_000);
});

test('a full disk is shown while warnings go on, and all is saved once there is room', async () => {
    const { fault, phone, restart } = await startOnFaultyDisk({
        hazards: [cameraAt(1500)],
    });

    fault.isFull = true;
    phone.dispatch(settingsChanged({ toleranceKmh: 7 }));
    await phone.drive(newCar().run(60, 700));

    assert.equal((await endDrive(phone)).length, 1);
    assert.deepEqual(
        [notices(phone), said(phone, 'approach').length],
        [['diskFull'], 1],
    );

    fault.isFull = false;
    await phone.drive(newCar({ t: phone.clock.now() }).stand(11));

    const restarted = await restart();

    assert.deepEqual(notices(phone), []);
    assert.deepEqual(
        [
            restarted.select(selectSettings).toleranceKmh,
            (await loadTrips(restarted))[0].points.length,
        ],
        [7, 700],
    );
});

for (const text of [
    '',
    '{"format":1,"da',
    '{"format":1,"data":[{"id":7}]}',
    '{"format":99,"data":[]}',
]) {
    test(`a trip list holding '${text}' is set aside and reported, and rebuilt from the tracks`, async () => {
        const { disk, phone, restart } = await startOnFaultyDisk({
            hazards: [],
        });

        await phone.drive(newCar().drive(60, 1000));
        await endDrive(phone);
        await disk.write('trips.json', text);

        const restarted = await restart();
        const [aside] = await disk.list('damaged');

        assert.deepEqual(
            restarted.select(selectTrips),
            phone.select(selectTrips),
        );
        assert.deepEqual(
            [notices(restarted), await disk.read(`damaged/${aside.name}`)],
            [['damagedFile'], text],
        );
    });
}

test('a file of an older format opens through each migration', async () => {
    const { storage } = (await startVirtualPhone()).tools;

    await storage.save('count.json', { format: 1 }, 1);

    assert.equal(
        await storage.load('count.json', {
            format: 3,
            migrations: { 1: (count) => count + 1, 2: (count) => count * 10 },
        }),
        20,
    );
});
