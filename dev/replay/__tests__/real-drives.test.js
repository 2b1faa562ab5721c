import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { toIso } from '@farbeam/functions/shared/time.js';
import { sumBy } from 'es-toolkit';
import { assertBetween, assertNear } from '../../../test/assert-near.js';
import { commute } from '../../../test/commute.js';
import { NEEDS_REAL_DATA, REAL_DATA } from '../../../test/shared-data.js';
import { withNoise } from '../../simulator/scripted-car.js';
import { createRandom } from '../../simulator/seeded-random.js';
import { startVirtualPhone } from '../../stand-ins/virtual-phone.js';
import { readDrive } from '../read-drive.js';
import { replayDrive } from '../replay-drive.js';

const DRIVES = [
    ['ru-moscow-2014', 'ru-moscow', 46_300],
    ['de-munich-barefoot-2014', 'de-near-drives', 13_600],
    ['de-envirocar-2', 'de-near-drives', 4500],
    ['de-regensburg-2010', 'de-near-drives', 18_000],
];

async function loadDrives() {
    const scorer = await import(join(REAL_DATA, '../tools/score-drive.mjs'));

    return DRIVES.map(([name, list, lengthM]) => {
        const path = join(REAL_DATA, `drives/${name}.csv`);
        const hazards = JSON.parse(
            readFileSync(join(REAL_DATA, `hazards/${list}.json`), 'utf8'),
        );

        return {
            fixes: readDrive(readFileSync(path, 'utf8')),
            hazards,
            lengthM,
            score: (announcements) =>
                scorer.score(hazards, scorer.readDrive(path), announcements),
        };
    });
}

test(
    'real drives are warned in time, without repeats, and logged at their true length',
    NEEDS_REAL_DATA,
    async () => {
        const scores = [];

        for (const drive of await loadDrives()) {
            const { announcements, trips } = await replayDrive(drive);

            scores.push(drive.score(announcements));
            assertNear(
                sumBy(trips, (trip) => trip.distanceM),
                drive.lengthM,
                0.05,
            );
        }

        const total = (name) => sumBy(scores, (score) => score[name]);

        assertBetween(total('inTime'), 30, 31);
        assert.equal(total('repeats'), 0);
        assertBetween(total('falseAlarms'), 0, 6);
    },
);

test(
    'accepting every "Not my road" of a noisy drive costs no real pass its warning',
    NEEDS_REAL_DATA,
    async () => {
        for (const { fixes, hazards, score } of await loadDrives()) {
            const phone = await startVirtualPhone({ hazards });
            const warnedOn = async (day) =>
                score(
                    (await commute(phone, day)).map(
                        ({ hazards: site, stage, t }) => ({
                            hazardIds: site.map(({ id }) => id),
                            stage,
                            time: toIso(t),
                        }),
                    ),
                ).warned;
            const before = await warnedOn(fixes);

            for (const seed of [1, 2, 3]) {
                await commute(phone, withNoise(fixes, createRandom(seed), 5));
            }

            assert.equal(await warnedOn(fixes), before);
        }
    },
);
