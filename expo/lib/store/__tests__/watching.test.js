import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@farbeam/functions/shared/time.js';
import { settle } from '../../../../dev/stand-ins/virtual-clock.js';
import { startVirtualPhone } from '../../../../dev/stand-ins/virtual-phone.js';
import {
    cameraAt,
    endDrive,
    newCar,
    notices,
    said,
} from '../../../../test/road.js';
import { pressToggle, syncGps } from '../drive/drive-thunks.js';

const isWatching = async (phone) =>
    settle().then(() => phone.device.getState().isWatching);

test('the toggle stops GPS and ends the trip, and opening the app starts it again', async () => {
    const phone = await startVirtualPhone();

    await phone.drive(newCar().drive(60, 1000));
    phone.dispatch(pressToggle());
    assert.equal(await isWatching(phone), false);
    assert.equal(phone.store.getState().trips.summaries.length, 1);

    for (const isInForeground of [false, true]) {
        phone.device.set({ isInForeground });
    }

    assert.equal(await isWatching(phone), true);
});

for (const isInForeground of [false, true]) {
    test(`two hours of standing ${isInForeground ? 'on screen keep GPS on' : 'in the background switch GPS off'}`, async () => {
        const phone = await startVirtualPhone({ device: { isInForeground } });
        const fixes = newCar()
            .stand(7300)
            .filter((_, second) => second % 10 === 0);

        await phone.drive(fixes.slice(0, 710));
        assert.equal(await isWatching(phone), true);
        await phone.drive(fixes.slice(710));
        assert.equal(await isWatching(phone), isInForeground);
    });
}

test('a clock set two hours forward does not switch off a moving car’s warnings', async () => {
    const phone = await startVirtualPhone({
        device: { isInForeground: false },
    });

    await phone.drive(newCar().drive(60, 500));
    phone.clock.jumpTo(phone.clock.now() + 3 * HOUR_MS);
    await phone.clock.advance(2000);

    assert.equal(await isWatching(phone), true);
});

test('"While using" pauses a drive: one trip, one warning, and no talk of batteries', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({
        device: { permission: 'whileUsing' },
        hazards: [cameraAt(1200), cameraAt(2500)],
    });

    for (const [isInForeground, distanceM] of [
        [true, 1000],
        [false, 50],
        [true, 450],
        [false, 1500],
        [true, 500],
    ]) {
        phone.device.set({ isInForeground });
        await phone.drive(car.drive(60, distanceM));
    }

    assert.deepEqual(notices(phone), ['wasPaused']);
    assert.deepEqual(
        phone.spoken.map(({ announcement }) => announcement.stage),
        ['approach'],
    );
    assert.equal((await endDrive(phone)).length, 1);
});

test('entering a country without a pack is shown, and said once; other packs still warn', async () => {
    const car = newCar({ heading: 270, lat: 54.7, lon: 31.25 });
    const phone = await startVirtualPhone({
        hazards: [cameraAt(0, { direction: null, ...car.ahead(1000) })],
        settings: { region: 'FI' },
    });

    await phone.drive(car.drive(120, 30_000));

    assert.equal(said(phone, 'approach').length, 1);
    assert.deepEqual(
        said(phone, 'no_pack').map(({ text }) => text),
        ['Belarus is not downloaded. There are no warnings here.'],
    );
    assert.deepEqual(notices(phone), ['noPack']);
});

test('Drive says when location is switched off or GPS will not start', async () => {
    const phone = await startVirtualPhone({ hazards: [] });

    phone.device.set({ isLocationOn: false });
    await phone.clock.advance(12_000);
    assert.deepEqual(notices(phone), ['locationOff']);

    const { start } = phone.device.location;

    phone.device.location.start = () => Promise.reject(new Error('Refused'));
    phone.device.set({ isLocationOn: true });
    await phone.clock.advance(6000);
    assert.deepEqual(notices(phone), ['gpsFailed']);

    phone.device.location.start = start;
    await phone.dispatch(syncGps());
    await phone.drive(newCar({ t: phone.clock.now() }).stand(1));
    assert.deepEqual(notices(phone), []);
});
