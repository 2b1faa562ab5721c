import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createVirtualServices } from '../../../../../dev/stand-ins/virtual-phone.js';
import { launch } from '../../launch.js';
import { settingsChanged } from '../../settings/settings-slice.js';
import { keepThis } from '../clip-thunks.js';
import { selectIsKept } from '../dashcam-selectors.js';
import { stopRecording } from '../dashcam-thunks.js';
import { startDashcamPhone } from './dashcam-phone.js';

const refuse = () => Promise.reject(new Error('The disk is full.'));

test('"Keep this" protects the current clip and the previous one, even while that is being saved', async () => {
    const phone = await startDashcamPhone();

    phone.slowSavesBy(5);
    await phone.record(122);
    await phone.act(keepThis());
    await phone.wait(125);

    assert.deepEqual(phone.clips('protected'), [false, true, true, false]);
});

test('"Keep this" leaves a clip from an earlier drive alone', async () => {
    const phone = await startDashcamPhone();

    await phone.record(30);
    await phone.act(stopRecording());
    await phone.wait(120);
    await phone.record(5);
    await phone.act(keepThis());
    await phone.act(stopRecording());

    assert.deepEqual(phone.clips('protected'), [false, true]);
});

test('kept clips survive a kill that comes before either is saved', async () => {
    const phone = await startDashcamPhone();

    phone.slowSavesBy(5);
    await phone.record(123);
    await phone.act(keepThis());

    const restarted = await phone.kill();

    assert.deepEqual(restarted.clips('durationS'), [60, 60, 3]);
    assert.deepEqual(restarted.clips('protected'), [false, true, true]);
});

test('a kept clip survives the camera failing in the middle of it', async () => {
    const phone = await startDashcamPhone();

    await phone.record(25);
    await phone.act(keepThis());
    phone.recorder.close();
    await phone.wait(5);

    assert.deepEqual(phone.clips('durationS'), [25]);
    assert.deepEqual(phone.clips('protected'), [true]);
    assert.equal(phone.isRecording(), true);
});

test('a failed save stops the recording, and the clip is saved at the next start', async (t) => {
    const phone = await startDashcamPhone();
    const { mock } = t.mock.method(phone.files, 'adopt', refuse);

    await phone.record(70);
    assert.equal(phone.notice(), 'saveFailed');
    assert.deepEqual(phone.clips('durationS'), []);

    mock.restore();
    await phone.record(1);
    assert.deepEqual(phone.clips('durationS'), [60]);
});

test('protection that could not be written is not claimed', async () => {
    const phone = await startDashcamPhone();

    await phone.record(70);
    phone.files.write = refuse;
    await phone.act(keepThis());

    assert.equal(phone.select(selectIsKept), false);
    assert.deepEqual(phone.clips('protected'), [false]);
    assert.equal(
        phone.store.getState().status.message.key,
        'dashcam:failures.protect',
    );
});

test('damaged records cost no clip and no protection', async () => {
    const phone = await startDashcamPhone();

    await phone.record(10);
    await phone.act(keepThis());
    await phone.wait(180);

    const [keptId] = phone.clips('id');

    for (const name of phone.files.contents.keys()) {
        if (/^(clips|takes)\.json/.test(name)) {
            await phone.files.write(name, '{"form');
        }
    }

    const restarted = await phone.kill();

    assert.deepEqual(restarted.clips('protected'), [true, false, false, false]);

    await restarted.act(settingsChanged({ storageCapMB: 40 }));
    assert.deepEqual(restarted.clips('sizeBytes'), [30_000_000, 5_000_000]);
    assert.equal(restarted.clips('id')[0], keptId);
});

test('when protected clips alone fill the cap, none is deleted and recording stops with a message', async () => {
    const phone = await startDashcamPhone({ settings: { storageCapMB: 50 } });

    await phone.record(70);
    await phone.act(keepThis());
    await phone.wait(300);

    assert.deepEqual(phone.clips('protected'), [true, true, false]);
    assert.equal(phone.isRecording(), false);
    assert.equal(phone.notice(), 'capFull');

    await phone.record(100);
    assert.equal(phone.notice(), 'capFull');
    assert.equal(phone.clips('id').length, 3);
});

test('nothing about clips is read until warnings can sound', async () => {
    const { files } = await startDashcamPhone({
        settings: { storageCapMB: 512 },
    });
    const phases = new Set();
    const watched = (read) => async (name) => {
        const result = await read(name);

        if (/^(clips|takes|camera)/.test(name)) {
            phases.add(store.getState().status.phase);
        }

        return result;
    };
    const { loaded, store } = launch(
        createVirtualServices({
            services: {
                files: {
                    ...files,
                    list: watched(files.list),
                    read: watched(files.read),
                },
            },
        }).services,
    );

    await loaded;

    assert.deepEqual([...phases], ['warning']);
});
