import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { withNoise } from '../../../../dev/simulator/scripted-car.js';
import { createRandom } from '../../../../dev/simulator/seeded-random.js';
import { startVirtualPhone } from '../../../../dev/stand-ins/virtual-phone.js';
import { commute } from '../../../../test/commute.js';
import { cameraAt, loadTrips, newCar } from '../../../../test/road.js';
import { undoSilence } from '../../store/trips/silence-thunks.js';
import { selectSilences } from '../../store/trips/silences-slice.js';
import { selectTrips } from '../../store/trips/trips-slice.js';

const SEEDS = range(1, Number(process.env.SEEDS ?? 13));
const FRONTAGE_CAMERAS = [1500, 2700, 3900].map((aheadM) =>
    cameraAt(aheadM, { rightM: 40 }),
);

const motorway = () => newCar().drive(110, 4500);

async function overSeeds(hazards, days) {
    for (const seed of SEEDS) {
        const random = createRandom(seed);
        const phone = await startVirtualPhone({ hazards });
        const counts = [];

        for (const [fixes] of days) {
            counts.push(
                (await commute(phone, withNoise(fixes, random, 5))).length,
            );
        }

        assert.deepEqual(
            counts,
            days.map(([, count]) => count),
            `seed ${seed}: ${counts}`,
        );
    }
}

test('a frontage road’s cameras are silent on the motorway the second time, and still warn on their own road', () =>
    overSeeds(FRONTAGE_CAMERAS, [
        [motorway(), 3],
        [motorway(), 0],
        [newCar(newCar().ahead(0, 40)).drive(60, 4500), 3],
    ]));

for (const [name, turns] of [
    ['turning off', [[90, 600]]],
    ['taking a slip road', [[15, 900]]],
    [
        'moving over to a parallel street',
        [
            [90, 60],
            [-90, 600],
        ],
    ],
    [
        'easing over to a parallel street',
        [
            [25, 120],
            [-25, 600],
        ],
    ],
    [
        'going round the block',
        [
            [90, 150],
            [-90, 400],
            [-90, 500],
        ],
    ],
]) {
    test(`${name} one day still warns when going straight on the next`, () => {
        const car = newCar();
        const turningOff = [
            ...car.drive(60, 1300),
            ...turns.flatMap(([degrees, lengthM]) => [
                ...car.turn(degrees),
                ...car.drive(50, lengthM),
            ]),
        ];

        return overSeeds(
            [cameraAt(1500)],
            [
                [turningOff, 1],
                [turningOff, 1],
                [newCar().drive(60, 1250), 1],
            ],
        );
    });
}

test('leaving the remembered stretch warns at once', async () => {
    const phone = await startVirtualPhone({
        hazards: FRONTAGE_CAMERAS.slice(0, 1),
    });
    const car = newCar();

    await commute(phone, motorway());

    const warnings = await commute(phone, [
        ...car.drive(90, 1200),
        ...car.turn(20),
        ...car.drive(60, 117),
        ...car.turn(-20),
        ...car.drive(60, 400),
    ]);

    assert.equal(warnings.length, 1);
    assert.ok(warnings[0].distanceM > 200);
});

test('a silence removes its speeding, an undo brings it back, and a moved camera warns again', async () => {
    const phone = await startVirtualPhone({ hazards: FRONTAGE_CAMERAS });

    await commute(phone, motorway());
    assert.deepEqual(
        [
            (await loadTrips(phone))[0].speedingEvents,
            phone.select(selectTrips)[0].speedingCount,
        ],
        [[], 0],
    );

    await phone.dispatch(undoSilence(phone.select(selectSilences)[0]));
    assert.equal(phone.select(selectTrips)[0].speedingCount, 1);

    await phone.install(
        'RU',
        [...FRONTAGE_CAMERAS.slice(0, 2), cameraAt(3900, { rightM: 10 })],
        2,
    );

    const restarted = await startVirtualPhone({
        services: { files: phone.files },
    });

    assert.deepEqual(
        (await commute(restarted, motorway())).map(
            ({ hazards }) => hazards[0].id,
        ),
        ['camera-1500', 'camera-3900'],
    );
});
