import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@farbeam/functions/shared/time.js';
import {
    START_MS,
    startVirtualPhone,
} from '../../../../dev/stand-ins/virtual-phone.js';
import { cameraAt, endDrive, newCar } from '../../../../test/road.js';
import { lookUpTicket } from '../../store/trips/ticket-thunks.js';
import { ticketTimeSchema } from '../ticket-time.js';

const minute = (number) => ({
    fromMs: START_MS + number * MINUTE_MS,
    toMs: START_MS + (number + 1) * MINUTE_MS,
});

test('a date and time mean the same however people type them', () => {
    const fromMs = new Date(2027, 0, 4, 9, 5).getTime();

    for (const date of [
        '04.01.2027',
        '4.1.2027',
        ' 4/1/27 ',
        '2027-01-04',
        '04012027',
        '4. 1. 2027',
        '04,01,2027',
    ]) {
        for (const time of ['09:05', '9.05', '905', '0905', '9 05']) {
            assert.deepEqual(ticketTimeSchema.parse({ date, time }), {
                fromMs,
                toMs: fromMs + MINUTE_MS,
            });
        }
    }

    assert.deepEqual(
        ticketTimeSchema.parse({ date: '4.1.27', time: '09:05:30' }),
        { fromMs: fromMs + 30_000, toMs: fromMs + 31_000 },
    );
});

test('an impossible date or time is refused at its own field', () => {
    const blamed = (date, time) =>
        ticketTimeSchema
            .safeParse({ date, time })
            .error.issues.map(({ path }) => path[0]);

    for (const date of ['', '31.02.2027', '01.13.2027', 'yesterday', '4.1']) {
        assert.deepEqual(blamed(date, '9:05'), ['date']);
    }
    for (const time of ['', '24:00', '9:60', '9', '2:30 pm']) {
        assert.deepEqual(blamed('4.1.2027', time), ['time']);
    }
});

test('a minute gives the speed at the camera and the limit of that day; gaps and parked times say so', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({
        hazards: [cameraAt(1900), cameraAt(1300, { type: 'wild_animals' })],
    });

    await phone.drive([
        ...car.run(72, 80),
        ...car.run(58, 50),
        ...car.run(58, 200).slice(150),
    ]);
    await endDrive(phone);
    await phone.install('RU', [cameraAt(1900, { speedLimit: 40 })], 2);

    const { moment } = await phone.dispatch(lookUpTicket(minute(1)));
    const inGap = await phone.dispatch(lookUpTicket(minute(3)));

    assert.deepEqual(
        [
            moment.point.speed,
            moment.maxSpeedKmh,
            moment.camera.hazard.speedLimit,
        ],
        [58, 72, 60],
    );
    assert.deepEqual([Boolean(inGap.trip), inGap.moment], [true, null]);
    assert.deepEqual(await phone.dispatch(lookUpTicket(minute(-5))), {
        moment: null,
        trip: null,
    });
});
