import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { omit, pick } from 'es-toolkit';
import { execaNode } from 'execa';
import { writeGpx } from '../../../expo/lib/trips/trip-gpx.js';
import { assertNear } from '../../../test/assert-near.js';
import { cameraAt, loadTrips, newCar } from '../../../test/road.js';
import { withNoise } from '../../simulator/scripted-car.js';
import { createRandom } from '../../simulator/seeded-random.js';
import { startVirtualPhone } from '../../stand-ins/virtual-phone.js';
import { readDrive } from '../read-drive.js';

const CLEAN =
    'time,lat,lon,speed_kmh,heading\n2027-01-04T08:00:00Z,55.75,37.62,50.5,\n2027-01-04T08:00:01Z,55.7501,37.62,,10\n';

const folder = await mkdtemp(join(tmpdir(), 'farbeam-replay-'));

after(() => rm(folder, { recursive: true }));

async function replay(hazards, drive, ...flags) {
    await writeFile(join(folder, 'hazards.json'), JSON.stringify(hazards));
    await writeFile(join(folder, 'drive'), drive);

    return execaNode(
        join(import.meta.dirname, '../replay-command.js'),
        ['--hazards', 'hazards.json', '--drive', 'drive', '--json', ...flags],
        {
            env: { INIT_CWD: folder },
            nodeOptions: [],
            reject: false,
        },
    );
}

test('a shared GPX file replays to the same trip, gap, jump and speeding included', async () => {
    const hazards = [cameraAt(800)];
    const phone = await startVirtualPhone({ hazards });
    const car = newCar();
    const beforeJump = [
        ...car.stand(5),
        ...car.drive(75, 1200),
        ...car.drive(50, 900, 80).slice(30),
    ];
    const farCar = newCar({ lat: 56, t: car.place().t });

    await phone.drive(
        withNoise(
            [...beforeJump, ...farCar.drive(40, 500), ...farCar.stand(310)],
            createRandom(3),
            2,
        ),
    );

    const [trip] = await loadTrips(phone);
    const { announcements, speedingEvents, trips } = JSON.parse(
        (await replay(hazards, writeGpx(trip))).stdout,
    );
    const facts = (summary) =>
        pick(summary, ['startedAt', 'endedAt', 'maxSpeedKmh', 'speedingCount']);
    const withoutIds = (event) => omit(event, ['id', 'tripId']);

    assert.deepEqual(trips.map(facts), [facts(trip.summary)]);
    assert.deepEqual(
        trips[0].points,
        trip.points.map((point) => pick(point, ['t', 'lat', 'lon', 'speed'])),
    );
    assertNear(trips[0].distanceM, trip.summary.distanceM, 0);
    assert.deepEqual(
        speedingEvents.map(withoutIds),
        trip.speedingEvents.map(withoutIds),
    );
    assert.deepEqual(
        announcements.map(({ stage }) => stage),
        ['approach', 'overspeed', 'no_gps'],
    );
    assert.deepEqual(
        announcements.map(({ text }) => text),
        phone.spoken.map(({ text }) => text),
    );
});

test('bad input exits with one sentence that names its cause', async () => {
    for (const [input, message] of [
        [
            [[{ id: 'a', lat: 95, lon: 0, type: 'other' }], CLEAN],
            /^hazards\.json: Hazard 1: lat: /,
        ],
        [[{}, CLEAN], /array of hazards/],
        [
            [[], CLEAN, '--settings', '{"tolerance":5}'],
            /^--settings: .*"tolerance"/,
        ],
        [
            [[], CLEAN.replace('55.7501', 'north')],
            /^drive: Line 3: "north" is not a number\.$/,
        ],
    ]) {
        const { exitCode, stderr, stdout } = await replay(...input);

        assert.deepEqual([exitCode, stdout], [1, '']);
        assert.match(stderr, message);
    }
});

test('a table reads the same as spreadsheets save it', () => {
    for (const saved of [
        `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
        CLEAN.replaceAll(',', ';').replaceAll('.', ','),
        CLEAN.replaceAll(',', '\t'),
        `My drive\n\n${CLEAN.replace('time,lat', 'Time, LAT')},,,,\n`,
        CLEAN.replace(/[^,\n]+/g, '"$&"'),
        CLEAN.replaceAll('T08', ' 11').replaceAll('Z', '+03:00'),
    ]) {
        assert.deepEqual(readDrive(saved), readDrive(CLEAN));
    }

    assert.deepEqual(readDrive(CLEAN)[0], {
        accuracyM: null,
        heading: null,
        lat: 55.75,
        lon: 37.62,
        speedKmh: 50.5,
        t: Date.UTC(2027, 0, 4, 8),
    });
});

test('an ambiguous or broken drive is refused, not guessed at', () => {
    assert.throws(
        () => readDrive(CLEAN.replace('2027-01-04T', '01/04/2027 ')),
        /Line 2: the time/,
    );
    assert.throws(
        () => readDrive(CLEAN.replaceAll('.', ',')),
        /Line 2 has more cells/,
    );
    assert.throws(() => readDrive('<gpx><trk><trkseg>'), /GPX file is broken/);
    assert.throws(() => readDrive('time,lat,lon\n'), /no track points/);
});
