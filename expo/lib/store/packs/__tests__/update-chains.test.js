import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    HAZARD_TYPES,
    hazardSchema,
} from '@farbeam/functions/shared/hazard.js';
import { keyBy, omit } from 'es-toolkit';
import fc from 'fast-check';
import {
    createPackServer,
    scatterHazards,
    startPhoneOn,
} from './pack-server.js';

const degrees = (min, max) => fc.double({ max, min, noNaN: true });
const edit = fc.record(
    {
        direction: fc.option(degrees(0, 359.9)),
        id: fc.stringMatching(/^[a0-9я-]{1,18}$/),
        lanes: fc.option(fc.subarray([1, 2, 3])),
        lat: degrees(41, 78),
        lon: fc.oneof(degrees(37, 39), degrees(-180, -169)),
        sectionEnd: fc.constant({ lat: 55.123456, lon: 37.654321 }),
        speedLimit: fc.constantFrom(null, 40, 110),
        type: fc.constantFrom(...HAZARD_TYPES),
    },
    { requiredKeys: [] },
);
const day = fc.record({
    added: fc.oneof(fc.constant(0), fc.nat(700)),
    edits: fc.array(fc.tuple(fc.nat(), edit), { maxLength: 6 }),
    isUpdated: fc.boolean(),
    removed: fc.oneof(fc.constant(0), fc.nat(700)),
});

function applyDay(hazards, { added, edits, removed }, seed) {
    const next = [
        ...hazards.slice(removed),
        ...scatterHazards(added, { seed, stem: `day${seed}` }),
    ];

    for (const [place, fields] of next.length > 0 ? edits : []) {
        const index = place % next.length;

        next[index] = hazardSchema.parse({ ...next[index], ...fields });
    }

    return Object.values(keyBy(next, ({ id }) => id));
}

function toMetrePrecision(hazards) {
    return keyBy(
        hazards.map((hazard) => ({
            ...omit(hazard, ['lat', 'lon']),
            at: [Math.round(hazard.lat * 1e5), Math.round(hazard.lon * 1e5)],
        })),
        ({ id }) => id,
    );
}

test('any chain of edits and updates leaves exactly what a fresh download gives', async () => {
    const chain = fc.array(day, { maxLength: 6, minLength: 1 });

    await fc.assert(
        fc.asyncProperty(chain, async (days) => {
            let hazards = scatterHazards(2000);
            const server = createPackServer(hazards);
            const phone = await startPhoneOn(server);

            await phone.update();

            for (const [index, each] of days.entries()) {
                hazards = applyDay(hazards, each, index + 2);
                server.publish(hazards);

                if (each.isUpdated) await phone.update();
            }

            await phone.update();
            assert.equal(server.asked.lastIndexOf('whole'), 0);

            const freshPhone = await startPhoneOn(server);

            await freshPhone.update();
            assert.deepEqual(phone.pack(), freshPhone.pack());
            assert.deepEqual(
                await phone.storedChunks(),
                await freshPhone.storedChunks(),
            );
            assert.deepEqual(
                toMetrePrecision(
                    await phone.tools.packLookup.hazardsIn([
                        -180, -90, 180, 90,
                    ]),
                ),
                toMetrePrecision(hazards),
            );
        }),
        { numRuns: 25, seed: 6 },
    );
});
