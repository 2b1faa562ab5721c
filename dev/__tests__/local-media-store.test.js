import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, toIso } from '@farbeam/functions/shared/time.js';
import { mapValues, pick, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { createLocalMediaStore } from '../local-media-store.js';
import { createMemoryFiles } from '../stand-ins/memory-files.js';

const KILL = new Error('Killed.');
const idsOf = (clips) => clips.map(({ id }) => id).sort();

/** A store on a disk that accepts `stepsLeft` more changes, and then behaves as if the app had been killed. */
function createRig(capBytes) {
    const disk = createMemoryFiles();
    const mortalFiles = mapValues(
        pick(disk, ['adopt', 'move', 'remove', 'write']),
        (change) =>
            async (...parameters) => {
                if ((rig.stepsLeft -= 1) < 0) throw KILL;

                return change(...parameters);
            },
    );
    const rig = {
        capBytes,
        files: { ...disk, ...mortalFiles },
        restart() {
            rig.stepsLeft = Infinity;
            rig.store = createLocalMediaStore({
                files: rig.files,
                getCapBytes: () => rig.capBytes,
            });
        },
        async save(id, size) {
            const take = {
                durationS: 60,
                id,
                startedAt: toIso(rig.takes.size * MINUTE_MS),
                tripId: size % 2 ? null : 'trip-1',
            };

            rig.takes.set(id, take);
            await disk.write(`cache/${id}.mov`, { id, size });
            await rig.store.save(await disk.uri(`cache/${id}.mov`), take);
        },
        takes: new Map(),
        videos: () =>
            [...disk.contents]
                .filter(([name]) => /^clips\/.*\.mov$/.test(name))
                .map(([fileUri, video]) => ({ fileUri, ...video })),
    };

    rig.restart();

    return rig;
}

test('at the cap only the oldest unprotected clip goes', async () => {
    const rig = createRig(300);

    for (const id of 'ABC') await rig.save(id, 100);

    await rig.store.protect('A');
    await rig.save('D', 100);

    assert.deepEqual(idsOf(await rig.store.list()), ['A', 'C', 'D']);
    assert.deepEqual(idsOf(rig.videos()), ['A', 'C', 'D']);
});

test('a clip protected while the cap is deleting older ones stays', async (t) => {
    const rig = createRig(400);
    const { remove } = rig.files;

    for (const id of 'ABCD') await rig.save(id, 100);

    t.mock.method(rig.files, 'remove', (name) =>
        rig.store.protect('B').then(() => remove(name)),
    );
    rig.capBytes = 200;
    await rig.store.enforceCap();

    assert.deepEqual(idsOf(rig.videos()), ['B', 'D']);
});

test('saving beside 500 clips measures only the new file', async (t) => {
    const rig = createRig(500);

    for (let index = 0; index < 500; index += 1) {
        await rig.save(`clip-${index}`, 1);
    }

    const { mock } = t.mock.method(rig.files, 'list');

    await rig.save('new', 1);

    const listings = await Promise.all(mock.calls.map(({ result }) => result));

    assert.equal(listings.flat().length, 1);
    assert.equal((await rig.store.list()).length, 500);
});

const stepArbitrary = fc.record({
    amount: fc.integer({ max: 150, min: 1 }),
    killAfter: fc.oneof(
        fc.constant(Infinity),
        fc.constant(Infinity),
        fc.nat(4),
    ),
    kind: fc.constantFrom(
        'save',
        'save',
        'save',
        'protect',
        'unprotect',
        'delete',
        'cap',
    ),
});

async function checkStep(rig, { amount, killAfter, kind }) {
    const before = await rig.store.list();
    const newId = `clip-${rig.takes.size}`;
    const isCapped = kind === 'save' || kind === 'cap';
    const targetId = isCapped
        ? null
        : (before[amount % before.length]?.id ?? newId);
    const actions = {
        cap() {
            rig.capBytes = amount * 6;

            return rig.store.enforceCap();
        },
        delete: () => rig.store.delete(targetId),
        protect: () => rig.store.protect(targetId),
        save: () => rig.save(newId, amount),
        unprotect: () => rig.store.protect(targetId, false),
    };

    rig.stepsLeft = killAfter;
    await actions[kind]().catch((error) => assert.equal(error, KILL));

    const isComplete = rig.stepsLeft >= 0;

    if (killAfter !== Infinity) rig.restart();

    const after = await rig.store.list();
    const find = (id) => after.find((clip) => clip.id === id);
    const deletable = after.slice(1).filter((clip) => !clip.protected);

    assert.deepEqual(idsOf(after), idsOf(rig.videos()));

    for (const { fileUri, id, size } of rig.videos()) {
        const { protected: _, ...record } = find(id);

        assert.deepEqual(record, {
            ...rig.takes.get(id),
            fileUri,
            sizeBytes: size,
        });
    }

    const others = before.filter(({ id }) => id !== targetId);
    const gone = others.filter(({ id }) => !find(id));
    const usedBytes = sumBy(after, (clip) => clip.sizeBytes);

    for (const clip of others) {
        assert.equal(
            find(clip.id)?.protected ?? false,
            clip.protected,
            'Protection is never lost.',
        );
    }

    for (const clip of gone) {
        assert.ok(
            isCapped &&
                deletable.every(({ startedAt }) => startedAt > clip.startedAt),
            'The oldest goes first.',
        );
    }

    if (gone.length > 0) {
        assert.ok(
            usedBytes + gone[0].sizeBytes > rig.capBytes,
            'No more goes than must.',
        );
    }
    if (kind === 'save' && killAfter > 0) {
        assert.ok(find(newId), 'A half-saved clip is recovered.');
    }
    if (!isComplete) return;
    if (isCapped) {
        assert.ok(usedBytes <= rig.capBytes || deletable.length === 0);
    } else if (before.length > 0) {
        assert.equal(
            find(targetId)?.protected,
            { protect: true, unprotect: false }[kind],
        );
    }
}

test('no order of saves, protections, deletions, cap changes and kills loses a clip that should stay', () =>
    fc.assert(
        fc.asyncProperty(
            fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
            async (steps) => {
                const rig = createRig(400);

                for (const step of steps) await checkStep(rig, step);
            },
        ),
        { numRuns: 400, seed: 20270107 },
    ));
