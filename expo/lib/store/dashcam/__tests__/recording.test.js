import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCar } from '../../../../../dev/simulator/scripted-car.js';
import { START_MS } from '../../../../../dev/stand-ins/virtual-phone.js';
import { settingsChanged } from '../../settings/settings-slice.js';
import { selectTrips } from '../../trips/trips-slice.js';
import { deleteTrip } from '../../trips/trips-thunks.js';
import { stopRecording } from '../dashcam-thunks.js';
import { startDashcamPhone } from './dashcam-phone.js';

const newCar = () => createCar({ lat: 55.75, lon: 37.62, t: START_MS });
const refuse = () => Promise.reject(new Error('Refused.'));

test('five minutes make five clips with no holes, although each save takes 5 s', async () => {
    const phone = await startDashcamPhone();

    phone.slowSavesBy(5);
    await phone.record(305);

    assert.deepEqual(phone.clips('durationS'), [60, 60, 60, 60, 60]);
    assert.deepEqual(
        phone
            .clips('startedAt')
            .map((time) => (Date.parse(time) - START_MS) / 1000),
        [0, 60, 120, 180, 240],
    );
});

test('stopping saves the short last clip, closes the camera and lets the screen sleep', async () => {
    const phone = await startDashcamPhone();

    await phone.record(75);
    assert.deepEqual([...phone.device.awakeTags], ['dashcam']);

    await phone.act(stopRecording());
    assert.deepEqual(phone.clips('durationS'), [60, 15]);
    assert.deepEqual([...phone.device.awakeTags], []);
    assert.equal(phone.recorder.opened, null);
});

test('a recording that never ends loses its mark by 70 s, and the driver is told', async () => {
    const phone = await startDashcamPhone();
    const { record } = phone.recorder;

    phone.recorder.record = () => new Promise(() => {});
    await phone.record(59);
    assert.equal(phone.isRecording(), true);

    await phone.wait(11);
    assert.equal(phone.isRecording(), false);
    assert.equal(phone.notice(), 'cameraFailed');
    assert.equal(phone.recorder.opened, null);
    assert.deepEqual(phone.said(), ['The dashcam is not recording.']);

    phone.recorder.record = record;
    await phone.record(60);
    assert.deepEqual(phone.clips('durationS'), [60]);
});

test('a camera that fails once is reopened, and one that keeps failing stops the recording', async (t) => {
    const phone = await startDashcamPhone();
    const { mock } = t.mock.method(phone.recorder, 'record');

    mock.mockImplementationOnce(refuse);
    await phone.record(30);
    assert.equal(phone.isRecording(), true);

    mock.mockImplementation(refuse);
    await phone.wait(35);
    assert.equal(phone.notice(), 'cameraFailed');
    assert.deepEqual(phone.clips('durationS'), [60]);
});

test('a stop that the camera ignores is repeated', async (t) => {
    const phone = await startDashcamPhone();

    t.mock.method(phone.recorder, 'stop', () => {}, { times: 1 });
    await phone.record(10);
    await phone.act(stopRecording());
    await phone.wait(5);

    assert.deepEqual(phone.clips('durationS'), [11]);
});

test('the background saves the clip and says why, and coming back resumes', async () => {
    const phone = await startDashcamPhone();

    await phone.record(20);
    phone.device.set({ isInForeground: false });
    await phone.wait(100);
    assert.deepEqual(phone.clips('durationS'), [20]);
    assert.equal(phone.recorder.opened, null);
    assert.deepEqual(phone.said(), [
        'The dashcam cannot record in the background.',
    ]);

    phone.device.set({ isInForeground: true });
    await phone.wait(60);
    assert.deepEqual(phone.clips('durationS'), [20, 60]);
    assert.equal(phone.notice(), 'background');
});

test('sound is off until it is switched on, and a denied microphone leaves clips silent', async () => {
    const phone = await startDashcamPhone();

    phone.recorder.access.set({ microphone: 'granted' });
    await phone.record(10);
    assert.deepEqual(phone.recorder.opened, { hasSound: false });

    await phone.act(settingsChanged({ dashcamSound: true }));
    await phone.wait(5);
    assert.deepEqual(phone.recorder.opened, { hasSound: true });

    await phone.act(stopRecording());
    phone.recorder.access.set({ microphone: 'denied' });
    await phone.record(60);
    assert.deepEqual(phone.recorder.opened, { hasSound: false });
    assert.deepEqual(phone.clips('durationS'), [10, 5, 60]);
});

test('auto-start records a trip from start to end, and deleting the trip keeps its clips', async () => {
    const phone = await startDashcamPhone({ settings: { autoDashcam: true } });
    const car = newCar();

    phone.recorder.access.set({ camera: 'granted' });
    await phone.drive(car.run(50, 90));
    assert.equal(phone.isRecording(), true);

    await phone.drive(car.run(0, 320));
    assert.equal(phone.isRecording(), false);

    const [trip] = phone.select(selectTrips);

    await phone.act(deleteTrip(trip.id));
    assert.deepEqual(phone.clips('tripId'), Array(7).fill(trip.id));
});

test('a trip that begins in the background is recorded once the app is on screen', async () => {
    const phone = await startDashcamPhone({ settings: { autoDashcam: true } });
    const car = newCar();

    phone.recorder.access.set({ camera: 'granted' });
    phone.device.set({ isInForeground: false });
    await phone.drive(car.run(50, 40));
    assert.equal(phone.recorder.opened, null);

    phone.device.set({ isInForeground: true });
    await phone.drive(car.run(50, 2));
    assert.equal(phone.isRecording(), true);
});

test('auto-start without the camera says so, and opens no dialog in a moving car', async () => {
    const phone = await startDashcamPhone({ settings: { autoDashcam: true } });

    await phone.drive(newCar().run(50, 40));

    assert.equal(phone.notice(), 'noCamera');
    assert.equal(phone.recorder.access.getState().camera, 'undetermined');
});

test('a driver who never uses the dashcam never has the camera touched', async (t) => {
    const phone = await startDashcamPhone();
    const calls = ['getAccess', 'requestAccess', 'open'].map(
        (name) => t.mock.method(phone.recorder, name).mock,
    );

    await phone.drive(newCar().run(50, 40));
    phone.device.set({ isInForeground: false });
    phone.device.set({ isInForeground: true });
    await phone.wait(1);

    assert.deepEqual(
        calls.map((mock) => mock.callCount()),
        [0, 0, 0],
    );
});

test('a nearly full phone stops the recording before the next clip', async () => {
    const phone = await startDashcamPhone();

    await phone.record(30);
    phone.files.freeBytes = async () => 200_000_000;
    await phone.wait(100);

    assert.equal(phone.notice(), 'phoneFull');
    assert.deepEqual(phone.clips('durationS'), [60]);
});
