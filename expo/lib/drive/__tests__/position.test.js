import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@farbeam/functions/shared/time.js';
import { chunk } from 'es-toolkit';
import { startVirtualPhone } from '../../../../dev/stand-ins/virtual-phone.js';
import { assertBetween, assertNear } from '../../../../test/assert-near.js';
import {
    cameraAt,
    endDrive,
    newCar,
    notices,
    said,
} from '../../../../test/road.js';
import {
    selectPosition,
    selectSignal,
} from '../../store/drive/drive-selectors.js';

const AIRPORT = { lat: 55.97, lon: 37.41 };
const AIRPORT_CAMERA = cameraAt(0, {
    direction: null,
    ...newCar(AIRPORT).ahead(200),
});

function spoofed(fixes) {
    return fixes.map((fix) => ({ ...fix, ...AIRPORT, speedKmh: 0 }));
}

for (const seconds of [120, 900]) {
    test(`${seconds} s at a spoofed airport count as lost signal, within one trip`, async () => {
        const car = newCar();
        const phone = await startVirtualPhone({ hazards: [AIRPORT_CAMERA] });

        await phone.drive([
            ...car.drive(60, 1000),
            ...spoofed(car.run(60, 11)),
        ]);
        assert.equal(phone.select(selectSignal), 'lost');
        await phone.drive(spoofed(car.run(60, seconds - 11)));
        assert.equal(phone.select(selectPosition), null);
        await phone.drive(car.drive(60, 1000));

        const trips = await endDrive(phone);

        assert.deepEqual(said(phone, 'approach'), []);
        assert.equal(trips.length, 1);
        assertNear(
            trips[0].summary.distanceM,
            2000 + (seconds * 60) / 3.6,
            0.02,
        );
    });
}

test('after starting inside a false position, real fixes are followed once they move like a car for 10 s', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({ hazards: [cameraAt(1000)] });

    await phone.drive([...spoofed(car.stand(30)), ...car.run(60, 10)]);
    assert.notEqual(phone.select(selectPosition)?.lon, 37.62);
    await phone.drive(car.run(60, 1));
    assert.equal(phone.select(selectPosition).lon, 37.62);
    await phone.drive(car.run(60, 60));

    assert.equal(said(phone, 'approach').length, 1);
    assertNear((await endDrive(phone))[0].summary.distanceM, 1170, 0.02);
});

test('a jump that is followed adds no distance and no line to the trip', async () => {
    const car = newCar();
    const phone = await startVirtualPhone();

    await phone.drive([
        ...car.drive(60, 1000),
        ...newCar({ ...AIRPORT, t: car.place().t }).drive(60, 1000),
    ]);

    const [{ points, summary }] = await endDrive(phone);

    assertNear(summary.distanceM, 2000, 0.02);
    assert.deepEqual(
        points.map(({ link }) => link).filter((link) => link !== 'step'),
        ['jump'],
    );
});

test('one wild position and lone wild speeds leave a trip as it was', async () => {
    const fixes = newCar().drive(50, 2000);
    const phone = await startVirtualPhone();

    Object.assign(fixes[40], { lat: 0, lon: 0 });
    Object.assign(fixes[60], { lat: 55.8 });
    fixes[80].speedKmh = 470;
    fixes[100].speedKmh = 180;
    await phone.drive(fixes);

    const [{ summary }] = await endDrive(phone);

    assertNear(summary.distanceM, 2000, 0.02);
    assert.equal(summary.maxSpeedKmh, 50);
});

for (const unknown of [null, -1, 0]) {
    test(`speed and heading given as ${unknown} are derived from movement`, async () => {
        const car = newCar({ heading: 90 });
        const phone = await startVirtualPhone({
            hazards: [cameraAt(0, { direction: 90, ...car.ahead(1000) })],
        });

        await phone.drive(
            car.drive(100, 600).map((fix) => ({
                ...fix,
                heading: unknown,
                speedKmh: unknown,
            })),
        );

        assertNear(phone.select(selectPosition).speedKmh, 100, 0.01);
        assertBetween(said(phone, 'approach')[0].distanceM, 570, 600);
    });
}

test('seven tunnels in ten minutes show "No GPS" seven times and say it once', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({ hazards: [] });

    for (let tunnel = 0; tunnel < 7; tunnel += 1) {
        await phone.drive(car.run(60, 60));
        await phone.clock.advance(10_000);
        assert.deepEqual(notices(phone), []);
        await phone.clock.advanceTo(car.run(60, 20).at(-1).t);
        assert.deepEqual(notices(phone), ['noGps']);
    }

    assert.equal(said(phone, 'no_gps').length, 1);
});

test('batched, repeated and shuffled fixes give one warning and the true distance', async () => {
    const phone = await startVirtualPhone({ hazards: [cameraAt(1000)] });

    for (const batch of chunk(newCar().drive(60, 2000), 3)) {
        await phone.clock.advanceTo(batch.at(-1).t);
        phone.device.deliver([...batch].reverse());
        phone.device.deliver(batch);
    }

    assertNear((await endDrive(phone))[0].summary.distanceM, 2000, 0.02);
    assert.equal(phone.spoken.length, 1);
});

test('fixes delivered minutes late are logged but never announced', async () => {
    const fixes = newCar().drive(60, 1000);
    const phone = await startVirtualPhone({ hazards: [cameraAt(1100)] });

    phone.clock.jumpTo(fixes.at(-1).t + 120_000);
    phone.device.deliver(fixes);

    assert.equal((await endDrive(phone)).length, 1);
    assert.deepEqual(said(phone, 'approach'), []);
});

for (const [what, phoneShiftMs, fixShiftMs] of [
    ['set back an hour', -HOUR_MS, -HOUR_MS],
    ['set forward an hour', HOUR_MS, HOUR_MS],
    ['an hour behind GPS time', -HOUR_MS, 0],
    ['an hour ahead of GPS time', HOUR_MS, 0],
    ['half a minute behind GPS time', -30_000, 0],
]) {
    test(`warnings go on when the phone's clock is ${what}`, async () => {
        const car = newCar();
        const phone = await startVirtualPhone({ hazards: [cameraAt(1600)] });

        await phone.drive(car.drive(60, 1000));
        phone.clock.jumpTo(phone.clock.now() + phoneShiftMs);

        for (const fix of car.drive(60, 1000)) {
            await phone.clock.advance(1000);
            phone.device.deliver([{ ...fix, t: fix.t + fixShiftMs }]);
        }

        assert.deepEqual(
            said(phone, 'approach').map(({ text }) => text),
            ['Speed camera, in 300 metres. Limit 60.'],
        );
        assertNear(
            (await endDrive(phone)).reduce(
                (sum, { summary }) => sum + summary.distanceM,
                0,
            ),
            2000,
            0.06,
        );
    });
}

test('a spoofed position is not believed for coming after minutes of jamming', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({ hazards: [AIRPORT_CAMERA] });

    await phone.drive([
        ...car.drive(60, 1000),
        ...spoofed(car.run(18, 520).slice(400)),
        ...car.drive(60, 1000),
    ]);

    assert.deepEqual(said(phone, 'approach'), []);
    assertNear((await endDrive(phone))[0].summary.distanceM, 4600, 0.02);
});

test('a stray position does not become a derived top speed', async () => {
    const fixes = newCar()
        .drive(50, 2000)
        .map((fix) => ({ ...fix, heading: null, speedKmh: null }));
    const phone = await startVirtualPhone();

    fixes[60].lon += 0.001;
    await phone.drive(fixes);

    assertNear((await endDrive(phone))[0].summary.maxSpeedKmh, 50, 0.02);
});
