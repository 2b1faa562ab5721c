import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toIso } from '@farbeam/functions/shared/time.js';
import { createCar } from '../../../../../dev/simulator/scripted-car.js';
import {
    START_MS,
    startVirtualPhone,
} from '../../../../../dev/stand-ins/virtual-phone.js';
import { selectUpcoming } from '../../drive/drive-selectors.js';
import { selectObjects } from '../objects-slice.js';
import { deleteObject, saveObject } from '../objects-thunks.js';

const ELK = { lat: 55.75, lon: 37.62, note: 'Elk', type: 'wild_animals' };
const restart = ({ files }) => startVirtualPhone({ services: { files } });

test('an object warns at the next fix, outside the covered countries too, until it is deleted', async () => {
    const car = createCar({ lat: 59.33, lon: 18.06, t: START_MS });
    const phone = await startVirtualPhone();

    await phone.drive(car.run(50, 3));
    await phone.dispatch(saveObject({ ...ELK, ...car.ahead(250), id: 'elk' }));
    await phone.drive(car.run(50, 1));
    assert.equal(phone.select(selectUpcoming).hazards[0].id, 'elk');

    await phone.dispatch(deleteObject('elk'));
    await phone.drive(car.run(50, 4));
    assert.equal(phone.select(selectUpcoming), null);
    assert.deepEqual((await restart(phone)).select(selectObjects), []);
});

test('an edit replaces the object, keeps its age and survives a restart', async () => {
    const phone = await startVirtualPhone();

    await phone.dispatch(saveObject(ELK));

    const [saved] = phone.select(selectObjects);

    await phone.clock.advanceTo(START_MS + 5000);
    await phone.dispatch(saveObject({ ...saved, speedLimit: 50 }));

    assert.deepEqual((await restart(phone)).select(selectObjects), [
        {
            ...saved,
            ...ELK,
            createdAt: toIso(START_MS),
            source: 'personal',
            speedLimit: 50,
            updatedAt: toIso(START_MS + 5000),
        },
    ]);
});

test('on a full disk each save says that it failed, and the objects stay in use', async (t) => {
    const phone = await startVirtualPhone();

    t.mock.method(phone.files, 'write', () =>
        Promise.reject(new Error('No space left')),
    );
    await phone.dispatch(saveObject(ELK));
    await phone.dispatch(saveObject(ELK));

    assert.equal(
        phone.store.getState().status.message.key,
        'common:saveFailed',
    );
    assert.equal(phone.select(selectObjects).length, 2);
});

test('a damaged file is reported, and the copy before it opens', async () => {
    const phone = await startVirtualPhone();

    await phone.dispatch(saveObject(ELK));
    await phone.dispatch(saveObject(ELK));
    await phone.files.write('objects.json', '{"format":1,"data":[null]}');

    const restarted = await restart(phone);

    assert.equal(restarted.select(selectObjects).length, 1);
    assert.deepEqual(restarted.store.getState().status.damagedFiles, [
        'objects.json',
    ]);
});
