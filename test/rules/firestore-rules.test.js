import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import {
    assertFails,
    assertSucceeds,
    initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { deleteField, setLogLevel } from 'firebase/firestore';
import { collectionsOf } from '../../functions/database/collections.js';

const PROFILE = { displayName: 'Driver 4821', rating: 3, reportsAccepted: 2 };
const SERVER_FIELDS = {
    isPaid: true,
    plan: 'premium',
    rating: 999,
    reportsAccepted: 999,
    role: 'staff',
    weeks: { '2027-W01': 999 },
};

// Each refusal would be logged as a warning.
setLogLevel('silent');

const environment = await initializeTestEnvironment({
    firestore: {
        rules: await readFile(
            new URL('../../firestore.rules', import.meta.url),
            'utf8',
        ),
    },
    projectId: 'demo-rules',
});
const owner = environment.authenticatedContext('owner').firestore();
const OTHERS = {
    'a signed-out caller': environment.unauthenticatedContext().firestore(),
    'another user': environment.authenticatedContext('another').firestore(),
};
const profile = owner.doc('users/owner');

const CLOSED_COLLECTIONS = [
    ...Object.keys(collectionsOf(owner)).filter((name) => name !== 'users'),
    'countries',
    'countries/RU/hazards',
    'countries/RU/builds',
    'countries/RU/builds/1/replies',
    'countries/RU/builds/1/replies/whole/parts',
    'countries/RU/imports',
    'countries/RU/imports/state/records',
    'countries/RU/imports/state/records/1/parts',
    'countries/RU/unknown',
    'users/owner/unknown',
    'unknown',
];

function asServer(work) {
    return environment.withSecurityRulesDisabled((context) =>
        work(context.firestore()),
    );
}

const withProfile = () => asServer((db) => db.doc(profile.path).set(PROFILE));
const withoutProfile = () => asServer((db) => db.doc(profile.path).delete());

after(() => environment.cleanup());

test('the owner makes, reads and renames their profile', async () => {
    await withoutProfile();
    await assertSucceeds(profile.set({ displayName: 'Yö' }));
    await withProfile();
    await assertSucceeds(profile.get());
    await assertSucceeds(profile.update({ displayName: 'Ночная смена' }));
    await assertSucceeds(profile.update({ displayName: 'Я'.repeat(30) }));
});

test('the owner sets no role, rating, count or plan, on create or on update', async () => {
    for (const [field, value] of Object.entries(SERVER_FIELDS)) {
        await withoutProfile();
        await assertFails(
            profile.set({ displayName: 'Night shift', [field]: value }),
        );
        await withProfile();
        await assertFails(profile.update({ [field]: value }));
        await assertFails(
            profile.update({ displayName: 'Night shift', [field]: value }),
        );
    }
});

test('the owner sheds no rating by removing it, overwriting the profile or deleting it, and lists nobody', async () => {
    await withProfile();
    await assertFails(profile.update({ rating: deleteField() }));
    await assertFails(profile.update({ displayName: deleteField() }));
    await assertFails(profile.set({ displayName: 'Night shift' }));
    await assertFails(profile.delete());
    await assertFails(owner.collection('users').get());
});

test('a display name keeps to its limits, on create and on update', async () => {
    for (const prepare of [withoutProfile, withProfile]) {
        await prepare();

        for (const displayName of [
            null,
            7,
            '',
            'x',
            'x'.repeat(31),
            '   ',
            ' padded',
            'two\nlines',
            'turned\u202Eround',
        ]) {
            await assertFails(profile.set({ displayName }, { merge: true }));
        }
    }
});

for (const [who, db] of Object.entries(OTHERS)) {
    test(`${who} can do nothing with a profile`, async () => {
        const document = db.doc(profile.path);

        await withoutProfile();
        await assertFails(document.set({ displayName: 'Night shift' }));
        await withProfile();
        await assertFails(document.get());
        await assertFails(document.parent.get());
        await assertFails(document.update({ displayName: 'Night shift' }));
        await assertFails(document.delete());
    });
}

for (const path of CLOSED_COLLECTIONS) {
    test(`${path} is closed to the owner, another user and a signed-out caller`, async () => {
        await asServer((db) => db.doc(`${path}/owner`).set({ uid: 'owner' }));

        for (const db of [owner, ...Object.values(OTHERS)]) {
            const collection = db.collection(path);

            await assertFails(collection.doc('owner').get());
            await assertFails(collection.where('uid', '==', 'owner').get());
            await assertFails(db.collectionGroup(collection.id).get());
            await assertFails(collection.add({ uid: 'owner' }));
            await assertFails(collection.doc('owner').update(SERVER_FIELDS));
            await assertFails(collection.doc('owner').delete());
        }
    });
}
