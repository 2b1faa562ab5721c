import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, toIso } from '@farbeam/functions/shared/time.js';
import { withNoise } from '../../../../dev/simulator/scripted-car.js';
import { createRandom } from '../../../../dev/simulator/seeded-random.js';
import { startVirtualPhone } from '../../../../dev/stand-ins/virtual-phone.js';
import { assertNear } from '../../../../test/assert-near.js';
import {
    cameraAt,
    endDrive,
    loadTrips,
    newCar,
    notices,
} from '../../../../test/road.js';
import { pressToggle } from '../../store/drive/drive-thunks.js';
import { selectOpenTripId } from '../../store/trips/trips-slice.js';
import { deleteTrip } from '../../store/trips/trips-thunks.js';

test('a trip includes the 20 s that started it, and ends when the car stopped', async () => {
    const car = newCar();
    const phone = await startVirtualPhone();
    const moving = car.drive(20, 2000);
    const standing = withNoise(car.stand(301), createRandom(4), 3);

    await phone.drive([...moving, ...standing.slice(0, -1)]);
    assert.deepEqual(await loadTrips(phone), []);
    await phone.drive(standing.slice(-1));

    const [{ summary }] = await loadTrips(phone);

    assert.deepEqual(
        [summary.startedAt, summary.endedAt, summary.maxSpeedKmh],
        [toIso(moving[0].t), toIso(standing[0].t), 20],
    );
    assertNear(summary.distanceM, 2000, 0.01);
});

test('under 10 km/h, under 20 s or under 200 m makes no trip and leaves no file', async () => {
    const car = newCar();
    const phone = await startVirtualPhone();

    await phone.drive([
        ...car.run(9, 200),
        ...car.run(60, 19),
        ...car.stand(1),
    ]);
    assert.equal(phone.select(selectOpenTripId), null);
    await phone.drive(car.drive(15, 180));
    assert.ok(phone.select(selectOpenTripId));

    assert.deepEqual(await endDrive(phone), []);
    assert.deepEqual(await phone.files.list('trips'), []);
});

test('lost signal is not a stop, until after 30 minutes the trip ends at its last fix', async () => {
    const car = newCar();
    const phone = await startVirtualPhone();

    await phone.drive([
        ...car.drive(60, 1000),
        ...car.drive(60, 11_000).slice(600),
    ]);
    await phone.clock.advance(29 * MINUTE_MS);
    assert.deepEqual(await loadTrips(phone), []);
    await phone.clock.advance(MINUTE_MS);

    const [{ points, summary }] = await loadTrips(phone);

    assert.equal(summary.endedAt, toIso(car.place().t));
    assert.equal(points.filter(({ link }) => link === 'gap').length, 1);
    assertNear(summary.distanceM, 12_000, 0.01);
});

test('with auto-start off the toggle runs the trip, through any stop, and warnings outlast it', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({
        hazards: [cameraAt(3500)],
        settings: { autoTrip: false },
    });

    await phone.drive(car.drive(60, 1000));
    phone.dispatch(pressToggle());
    await phone.drive([
        ...car.drive(60, 1000),
        ...car.stand(400),
        ...car.drive(60, 1000),
    ]);
    phone.dispatch(pressToggle());
    await phone.drive(car.drive(60, 1000));

    assert.deepEqual(
        (await endDrive(phone)).map(({ summary }) =>
            Math.round(summary.distanceM / 100),
        ),
        [20],
    );
    assert.equal(phone.spoken.length, 1);
});

test('a phone that froze the app leaves a marked gap, and Drive offers battery help', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({ hazards: [] });

    phone.device.set({ isInForeground: false });
    await phone.drive(car.run(80, 60));
    phone.clock.jumpTo(car.run(80, 240).at(-1).t);
    phone.device.set({ isInForeground: true });
    await phone.drive(car.run(80, 10));

    assert.deepEqual(notices(phone), ['halted']);
    assert.equal((await endDrive(phone))[0].points[60].link, 'halt');
});

for (const [name, speeds, toleranceKmh, events] of [
    ['68 for 5 s at tolerance 5 is one event', [[68, 5]], 5, [[68, 5]]],
    ['65 at tolerance 5 is none', [[65, 8]], 5, []],
    [
        '2 s over is none',
        [
            [80, 2],
            [55, 1],
            [80, 2],
        ],
        0,
        [],
    ],
    [
        'a 2 s dip does not end an event',
        [
            [70, 4],
            [55, 2],
            [75, 4],
        ],
        0,
        [[75, 10]],
    ],
    [
        '4 s below ends it',
        [
            [70, 4],
            [55, 4],
            [75, 4],
        ],
        0,
        [
            [70, 4],
            [75, 4],
        ],
    ],
]) {
    test(`speeding: ${name}`, async () => {
        const car = newCar();
        const phone = await startVirtualPhone({
            hazards: [cameraAt(790)],
            settings: { toleranceKmh },
        });

        await phone.drive([
            ...car.drive(50, 500),
            ...speeds.flatMap((leg) => car.run(...leg)),
            ...car.run(50, 30),
        ]);

        const [{ speedingEvents, summary }] = await endDrive(phone);

        assert.deepEqual(
            speedingEvents.map(({ durationS, maxSpeedKmh }) => [
                maxSpeedKmh,
                durationS,
            ]),
            events,
        );
        assert.equal(summary.speedingCount, events.length);
        assert.ok(
            speedingEvents.every(
                ({ hazardId, limitKmh }) =>
                    hazardId === 'camera-790' && limitKmh === 60,
            ),
        );
    });
}

test('speeding begins at the warning distance, and another road’s limit causes none', async () => {
    const phone = await startVirtualPhone({
        hazards: [
            cameraAt(900),
            cameraAt(1500, { direction: 90, speedLimit: 40 }),
        ],
    });
    const fixes = newCar().drive(70, 2000);

    await phone.drive(fixes);

    assert.deepEqual(
        (await endDrive(phone))[0].speedingEvents.map(
            ({ startedAt }) => startedAt,
        ),
        [toIso(fixes[30].t)],
    );
});

test('seconds over the limit on either side of lost signal do not add up', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({
        hazards: [cameraAt(795, { speedLimit: 30 })],
    });

    await phone.drive([
        ...car.drive(30, 500),
        ...car.run(40, 16).filter((_, second) => second < 2 || second > 13),
        ...car.run(30, 20),
    ]);

    assert.deepEqual((await endDrive(phone))[0].speedingEvents, []);
});

test('a changed limit applies without a restart, and older trips keep theirs', async () => {
    const phone = await startVirtualPhone({
        hazards: [cameraAt(1500, { speedLimit: 120 })],
    });

    await phone.drive(newCar().drive(130, 2000));
    await endDrive(phone);

    const car = newCar({ t: phone.clock.now() });

    await phone.drive(car.drive(100, 1000));
    await phone.install('RU', [cameraAt(1500, { speedLimit: 100 })], 2);
    await phone.drive([...car.run(110, 5), ...car.run(100, 20)]);

    assert.deepEqual(
        (await endDrive(phone)).map((trip) =>
            trip.speedingEvents.map(({ limitKmh }) => limitKmh),
        ),
        [[120], [100]],
    );
});

test('a deleted trip stays deleted after a restart', async () => {
    const phone = await startVirtualPhone();

    await phone.drive(newCar().drive(60, 1000));
    await phone.dispatch(deleteTrip((await endDrive(phone))[0].summary.id));

    assert.deepEqual(
        await loadTrips(
            await startVirtualPhone({ services: { files: phone.files } }),
        ),
        [],
    );
});

test('a stray fix does not prolong a parked trip, and creeping in a queue does not end one', async () => {
    const car = newCar();
    const phone = await startVirtualPhone();

    await phone.drive([
        ...car.drive(50, 500),
        ...car.stand(170),
        ...car.run(12, 7),
        ...car.stand(298),
        ...car.drive(50, 500),
    ]);
    assert.deepEqual(await loadTrips(phone), []);

    await phone.drive(
        car
            .stand(305)
            .map((fix, second) =>
                second === 200 ? { ...fix, lon: fix.lon + 0.0007 } : fix,
            ),
    );
    assert.deepEqual(
        (await loadTrips(phone)).map(({ summary }) => summary.maxSpeedKmh),
        [50],
    );
});
