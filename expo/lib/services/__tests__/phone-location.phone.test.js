import { AppState } from 'react-native';
import { deliverToTask, device } from '../../../../test/phone/device-mocks.js';
import { phoneLocation } from '../phone-location.js';

test.each([
    [{ status: 'undetermined' }, 'undetermined'],
    [{ status: 'denied' }, 'denied'],
    [{ accuracy: 'coarse' }, 'approximate'],
    [{ isAlways: false }, 'whileUsing'],
    [{}, 'always'],
])('the system state %j is the level %s', async (state, level) => {
    Object.assign(
        device,
        { accuracy: 'fine', isAlways: true, status: 'granted' },
        state,
    );

    expect(await phoneLocation.getPermission()).toMatchObject({ level });
});

test('it asks for every fix, unpaused, under a foreground service, and can be stopped twice', async () => {
    AppState.currentState = 'active';
    await phoneLocation.start({ body: 'Body', title: 'Title' });

    expect(device.taskOptions).toEqual({
        accuracy: 6,
        activityType: 2,
        distanceInterval: 0,
        foregroundService: {
            killServiceOnDestroy: true,
            notificationBody: 'Body',
            notificationTitle: 'Title',
        },
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        timeInterval: 1000,
    });

    await phoneLocation.stop();
    await phoneLocation.stop();
    expect(device.taskOptions).toBeNull();
});

test('fixes arrive in km/h, negative readings as unknown, and an error as no fixes', async () => {
    const deliveries = [];
    const known = {
        accuracyM: 4,
        heading: 90,
        lat: 55,
        lon: 37,
        speedKmh: 36,
        t: 1000,
    };

    phoneLocation.onFixes((fixes) => deliveries.push(fixes));
    await deliverToTask([
        known,
        { ...known, heading: -1, speedKmh: -3.6, t: 2000.4 },
    ]);
    await deliverToTask(null);

    expect(deliveries).toEqual([
        [known, { ...known, heading: null, speedKmh: null, t: 2000 }],
        [],
    ]);
});

test('during long work one task is pending at a time, with a break before Android would freeze the timers', async () => {
    const pendingEachMinute = [];
    let pending = 0;
    let finishWork;

    jest.useFakeTimers();
    phoneLocation.onFixes(
        jest
            .fn()
            .mockReturnValueOnce(
                new Promise((resolve) => (finishWork = resolve)),
            ),
    );

    while (pendingEachMinute.length < 6) {
        pending += 1;
        Promise.resolve(deliverToTask([])).then(() => (pending -= 1));
        await jest.advanceTimersByTimeAsync(60_000);
        pendingEachMinute.push(pending);
    }

    expect(pendingEachMinute).toEqual([1, 1, 0, 1, 0, 1]);

    finishWork();
    await jest.advanceTimersByTimeAsync(0);
    expect(pending).toBe(0);
});
