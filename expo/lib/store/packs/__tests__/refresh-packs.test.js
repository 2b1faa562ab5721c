import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    DAY_MS,
    HOUR_MS,
    MINUTE_MS,
    SECOND_MS,
} from '@farbeam/functions/shared/time.js';
import { createCar } from '../../../../../dev/simulator/scripted-car.js';
import { AppError } from '../../../app-error.js';
import { selectHasStalePack } from '../packs-slice.js';
import {
    createPackServer,
    scatterHazards,
    startPhoneOn,
} from './pack-server.js';

async function phoneWithPack(hazards = scatterHazards(10)) {
    const server = createPackServer(hazards);
    const phone = await startPhoneOn(server);

    await phone.update();
    server.asked = [];

    return { phone, server };
}

async function skipAhead({ clock }, durationMs) {
    clock.jumpTo(clock.now() + durationMs);
    await clock.advance(10 * SECOND_MS);
}

test('a pack renews itself after a day, and "nothing new" makes it fresh', async () => {
    const { phone, server } = await phoneWithPack();

    await skipAhead(phone, 23 * HOUR_MS);
    assert.deepEqual(server.asked, []);

    await skipAhead(phone, HOUR_MS);
    assert.deepEqual(server.asked, [1]);
    assert.deepEqual([phone.pack().state, phone.pack().version], ['ready', 1]);
});

test('a pack dated by a clock that was far ahead is renewed', async () => {
    const { phone, server } = await phoneWithPack();

    await skipAhead(phone, -30 * DAY_MS);
    assert.deepEqual(server.asked, [1]);
});

test('offline, a pack goes stale and waits for the connection', async () => {
    const { phone, server } = await phoneWithPack();

    phone.device.set({ isOnline: false });
    await skipAhead(phone, DAY_MS);
    assert.equal(phone.pack().state, 'stale');
    assert.ok(phone.select(selectHasStalePack, phone.clock.now()));
    assert.deepEqual(server.asked, []);

    phone.device.set({ isOnline: true });
    await skipAhead(phone, 0);
    assert.equal(phone.pack().state, 'ready');
});

test('failures are retried with growing pauses until one succeeds', async () => {
    const { phone, server } = await phoneWithPack();
    const { tamper } = server;

    server.tamper = () => Promise.reject(new AppError('server'));
    await skipAhead(phone, DAY_MS);
    await phone.clock.advance(10 * MINUTE_MS);
    assert.equal(server.asked.length, 4);

    server.tamper = tamper;
    await phone.clock.advance(6 * MINUTE_MS);
    assert.equal(phone.pack().state, 'ready');
});

test('a download asked for while offline follows once the phone is online', async () => {
    const server = createPackServer(scatterHazards(10));
    const phone = await startPhoneOn(server, { device: { isOnline: false } });
    const { tamper } = server;

    server.tamper = () => Promise.reject(new AppError('offline'));
    await phone.update();
    await skipAhead(phone, HOUR_MS);
    assert.equal(server.asked.length, 1);

    server.tamper = tamper;
    phone.device.set({ isOnline: true });
    await skipAhead(phone, 0);
    assert.equal(phone.pack().hazardCount, 10);
});

test('warnings go on in the middle of an update, and then use its new limit', async () => {
    const [camera, ...others] = scatterHazards(3000);
    const first = { ...camera, direction: 0, lat: 57.005, lon: 38 };
    const second = { ...first, id: 'second', lat: 57.015 };
    const { phone, server } = await phoneWithPack([first, second, ...others]);
    const car = createCar({ lat: 57, lon: 38, t: phone.clock.now() });
    const { yield: takeTurn } = phone.clock;

    server.publish([first, { ...second, speedLimit: 80 }, ...others]);

    const paused = new Promise((onPause) => {
        phone.clock.yield = () => new Promise(onPause);
    });
    const updating = phone.update();
    const resume = await paused;

    phone.clock.yield = takeTurn;
    await phone.drive(car.drive(50, 700));
    assert.equal(phone.pack().state, 'downloading');
    assert.match(JSON.stringify(phone.spoken), /\b60\b/);

    resume();
    await updating;
    await phone.drive(car.drive(50, 900));
    assert.match(JSON.stringify(phone.spoken.at(-1)), /\b80\b/);
});
