import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withNoise } from '../../../../dev/simulator/scripted-car.js';
import { createRandom } from '../../../../dev/simulator/seeded-random.js';
import { startVirtualPhone } from '../../../../dev/stand-ins/virtual-phone.js';
import { assertNear } from '../../../../test/assert-near.js';
import { cameraAt, newCar, said } from '../../../../test/road.js';
import { selectSection } from '../../store/drive/drive-selectors.js';

function sectionAt(fromM, toM, fields) {
    return cameraAt(fromM, {
        sectionEnd: newCar().ahead(toM),
        speedLimit: 90,
        type: 'average_speed',
        ...fields,
    });
}

test('the average is distance over time: 120 halfway and 80 at the exit, each said once', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({ hazards: [sectionAt(1000, 5000)] });

    await phone.drive(car.drive(120, 3000));
    assert.equal(Math.round(phone.select(selectSection).averageKmh), 120);
    assertNear(phone.select(selectSection).remainingM, 2000, 0.001);
    await phone.drive(car.drive(60, 2300));

    assert.equal(phone.select(selectSection), null);
    assert.equal(said(phone, 'section_over').length, 1);
    assert.deepEqual(
        said(phone, 'section_end').map(({ text }) => text),
        ['End of section. Your average was 80.'],
    );
});

for (const [where, fromM, toM] of [
    ['inside', 2000, 4000],
    ['around the entry of', 800, 2000],
    ['around the end of', 4000, 5500],
    ['around all of', 800, 5500],
]) {
    test(`a tunnel ${where} a section keeps its average`, async () => {
        const phone = await startVirtualPhone({
            hazards: [sectionAt(1000, 5000)],
        });

        await phone.drive(
            newCar()
                .drive(72, 6000)
                .filter((_, index) => index * 20 < fromM || index * 20 > toM),
        );

        assert.deepEqual(
            said(phone, 'section_end').map(({ averageKmh }) =>
                Math.round(averageKmh),
            ),
            [72],
        );
    });
}

test('GPS noise does not accuse a driver who keeps just under the limit', async () => {
    for (let seed = 1; seed <= 10; seed += 1) {
        const phone = await startVirtualPhone({
            hazards: [sectionAt(1000, 5000)],
        });

        await phone.drive(
            withNoise(newCar().drive(87, 5300), createRandom(seed), 5),
        );

        assert.deepEqual(said(phone, 'section_over'), []);
        assertNear(said(phone, 'section_end')[0].averageKmh, 87, 0.025);
    }
});

test('leaving the road ends a section quietly', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({ hazards: [sectionAt(1000, 5000)] });

    await phone.drive([
        ...car.drive(80, 2500),
        ...car.turn(90),
        ...car.drive(60, 1100),
    ]);

    assert.deepEqual(
        [phone.select(selectSection), said(phone, 'section_end')],
        [null, []],
    );
});

test('passing an entry while driving away from its end starts nothing', async () => {
    const phone = await startVirtualPhone({
        hazards: [sectionAt(1000, -3000, { direction: null })],
    });

    await phone.drive(newCar().drive(80, 1200));

    assert.equal(phone.select(selectSection), null);
});

test('a section that begins where another ends is measured on its own', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({
        hazards: [sectionAt(1010, 3010), sectionAt(3010, 5010)],
    });

    await phone.drive([...car.drive(72, 3000), ...car.drive(54, 2300)]);

    assert.deepEqual(
        said(phone, 'section_end').map(({ averageKmh }) =>
            Math.round(averageKmh),
        ),
        [72, 54],
    );
});

test('a dogleg, an end beside the road and an overlapping next entry lose no section', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({
        hazards: [
            sectionAt(1000, 5060),
            sectionAt(5000, 7000, { sectionEnd: car.ahead(7000, 45) }),
        ],
    });
    const legs = [
        [0, 2000],
        [90, 600],
        [-90, 2000],
        [-90, 600],
        [90, 3500],
    ];

    await phone.drive(
        legs.flatMap(([degrees, lengthM]) => [
            ...car.turn(degrees),
            ...car.drive(72, lengthM),
        ]),
    );

    assert.deepEqual(
        said(phone, 'section_end').map(({ averageKmh }) =>
            Math.round(averageKmh),
        ),
        [72, 72],
    );
});

test('parking inside a section ends it with the trip', async () => {
    const car = newCar();
    const phone = await startVirtualPhone({ hazards: [sectionAt(1000, 5000)] });

    await phone.drive([
        ...car.drive(72, 3000),
        ...car.stand(400),
        ...car.drive(72, 2500),
    ]);

    assert.deepEqual(said(phone, 'section_end'), []);
});
