import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HAZARD_TYPES } from '@farbeam/functions/shared/hazard.js';
import { toIso } from '@farbeam/functions/shared/time.js';
import { withNoise } from '../../../../dev/simulator/scripted-car.js';
import { createRandom } from '../../../../dev/simulator/seeded-random.js';
import {
    START_MS,
    startVirtualPhone,
} from '../../../../dev/stand-ins/virtual-phone.js';
import { assertBetween } from '../../../../test/assert-near.js';
import { cameraAt, newCar, said } from '../../../../test/road.js';
import {
    selectIsOverLimit,
    selectLimitKmh,
    selectUpcoming,
} from '../../store/drive/drive-selectors.js';

async function drivePast(hazards, fixes, settings) {
    const phone = await startVirtualPhone({ hazards, settings });

    await phone.drive(fixes);
    await phone.clock.advance(900);

    return phone;
}

for (const [fields, count] of [
    [{ direction: 180 }, 0],
    [{ direction: 45 }, 1],
    [{ direction: 46 }, 0],
    [{ direction: 315 }, 1],
    [{ bothDirections: true, direction: 180 }, 1],
    [{ direction: null }, 1],
    [{ rightM: 140 }, 1],
    [{ rightM: 160 }, 0],
    [{ expiresAt: toIso(START_MS) }, 0],
]) {
    test(`a camera with ${JSON.stringify(fields)} ${count ? 'warns once' : 'is silent'}`, async () => {
        assert.equal(
            (await drivePast([cameraAt(500, fields)], newCar().drive(60, 900)))
                .spoken.length,
            count,
        );
    });
}

test('directions are compared across north', async () => {
    const car = newCar({ heading: 350 });

    assert.equal(
        (
            await drivePast(
                [cameraAt(0, { direction: 10, ...car.ahead(500) })],
                car.drive(60, 600),
            )
        ).spoken.length,
        1,
    );
});

for (const [speedKmh, settings, atM] of [
    [120, {}, 600],
    [80, {}, 300],
    [81, {}, 600],
    [120, { warnDistanceHighwayM: 1000 }, 1000],
    [50, { warnDistanceCityM: 900 }, 900],
]) {
    test(`at ${speedKmh} km/h with ${JSON.stringify(settings)} the one warning comes at ${atM} m`, async () => {
        const warnings = said(
            await drivePast(
                [cameraAt(1510)],
                newCar().drive(speedKmh, 1600),
                settings,
            ),
            'approach',
        );

        assert.equal(warnings.length, 1);
        assertBetween(warnings[0].distanceM, atM - speedKmh / 3.6, atM);
    });
}

test('pulling away near a camera warns with the true distance once the heading is known, with no trip running', async () => {
    const car = newCar();
    const fixes = [...car.stand(5), ...car.run(20, 10)].map((fix) => ({
        ...fix,
        heading: null,
    }));
    const warnings = said(
        await drivePast([cameraAt(250)], fixes, { autoTrip: false }),
        'approach',
    );

    assert.deepEqual(
        warnings.map(({ t, text }) => [t, text]),
        [[fixes[6].t, 'Speed camera, in 250 metres. Limit 60.']],
    );
});

test('the second alert sounds once within 100 m, over the limit itself whatever the tolerance', async () => {
    const alerts = said(
        await drivePast(
            [cameraAt(500), cameraAt(510)],
            newCar().drive(61, 600),
            { toleranceKmh: 20 },
        ),
        'overspeed',
    );

    assert.equal(alerts.length, 1);
    assertBetween(alerts[0].distanceM, 83, 100);
    assert.deepEqual(
        said(
            await drivePast([cameraAt(500)], newCar().drive(60, 600)),
            'overspeed',
        ),
        [],
    );
});

test('turning off clears the card within 3 s, and no second alert follows', async () => {
    const car = newCar();
    const phone = await drivePast([cameraAt(500)], car.drive(70, 300));

    assert.ok(phone.select(selectUpcoming));
    await phone.drive([...car.turn(90), ...car.run(70, 3)]);
    assert.equal(phone.select(selectUpcoming), null);
    await phone.drive(car.run(70, 20));
    assert.equal(phone.spoken.length, 1);
});

test('a limit applies only once its camera is relevant', async () => {
    const car = newCar();
    const phone = await drivePast(
        [cameraAt(900), cameraAt(700, { direction: 90, speedLimit: 40 })],
        car.drive(70, 580),
    );

    assert.deepEqual(
        [
            phone.select(selectLimitKmh),
            phone.select(selectIsOverLimit),
            phone.spoken,
        ],
        [null, false, []],
    );
    await phone.drive(car.run(70, 1));
    assert.deepEqual(
        [phone.select(selectLimitKmh), phone.select(selectIsOverLimit)],
        [60, true],
    );
});

test('the devices of one site share one phrase with all their lanes and controls', async () => {
    const site = [
        cameraAt(495, { lanes: [1] }),
        cameraAt(502, { controls: ['speed', 'bus_lane'], lanes: [2] }),
        cameraAt(509, { speedLimit: null, type: 'seatbelt_control' }),
    ];
    const phone = await drivePast(
        [...site, cameraAt(500, { direction: 180, lanes: [4] })],
        newCar().drive(60, 700),
    );

    assert.deepEqual(
        phone.spoken.map(({ text }) => text),
        [
            'Speed camera, lanes 1–2, in 300 metres. Limit 60. Seat belt camera. Bus lane check.',
        ],
    );
});

test('all ten types have their own words, and a disabled type is silent', async () => {
    const hazards = HAZARD_TYPES.map((type, index) =>
        cameraAt(500 * (index + 1), { type }),
    );
    const subjects = async (settings) =>
        (
            await drivePast(hazards, newCar().drive(60, 5100), settings)
        ).spoken.map(({ text }) => text.split(',')[0]);

    assert.equal(new Set(await subjects()).size, 10);
    assert.deepEqual(await subjects({ enabledTypes: ['wild_animals'] }), [
        'Wild animals',
    ]);
});

test('a spinning heading at a red light neither repeats the warning nor clears the card', async () => {
    const random = createRandom(17);
    const car = newCar({ heading: 90 });
    const phone = await drivePast(
        [cameraAt(0, { direction: 90, ...car.ahead(440) })],
        car.drive(36, 400),
    );

    for (const fix of withNoise(car.stand(90), random, 3)) {
        await phone.drive([
            {
                ...fix,
                heading: random.pick([0, -1, random.between(0, 360)]),
                speedKmh: random.between(0, 3),
            },
        ]);
        assert.ok(phone.select(selectUpcoming));
    }

    await phone.drive(car.drive(36, 200));
    assert.equal(phone.spoken.length, 1);
});

test('hovering around 80 km/h is one approach, and keeps its card', async () => {
    const car = newCar();
    const phone = await drivePast(
        [cameraAt(620)],
        [82, 78, 82, 78, 82, 78].flatMap((speedKmh) => car.run(speedKmh, 2)),
    );

    assert.ok(phone.select(selectUpcoming));
    await phone.drive(car.drive(55, 500));
    assert.equal(phone.spoken.length, 1);
});

for (const [beyondM, count] of [
    [100, 1],
    [200, 2],
]) {
    test(`a U-turn ${beyondM} m past a camera gives ${count} in all`, async () => {
        const car = newCar();
        const fixes = [
            ...car.drive(36, 400 + beyondM),
            ...car.turn(180),
            ...car.drive(36, 400),
        ];

        assert.equal(
            (await drivePast([cameraAt(400, { bothDirections: true })], fixes))
                .spoken.length,
            count,
        );
    });
}

for (const [awayM, count] of [
    [650, 1],
    [750, 2],
]) {
    test(`coming back from ${awayM} m away gives ${count} in all`, async () => {
        const car = newCar();
        const fixes = [
            ...car.drive(36, 200),
            ...car.turn(180),
            ...car.drive(36, awayM - 200),
            ...car.turn(180),
            ...car.drive(36, awayM),
        ];

        assert.equal(
            (await drivePast([cameraAt(400)], fixes)).spoken.length,
            count,
        );
    });
}

test('a site with two limits is announced with the lower', async () => {
    const phone = await drivePast(
        [cameraAt(500, { speedLimit: 90 }), cameraAt(520)],
        newCar().drive(50, 400),
    );

    assert.match(phone.spoken[0].text, /Limit 60\.$/);
});
