import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { Dimensions, Platform } from 'react-native';
import { settle } from '../../../../dev/stand-ins/virtual-clock.js';
import { startVirtualPhone } from '../../../../dev/stand-ins/virtual-phone.js';
import { renderOnPhone } from '../../../../test/phone/render-on-phone.js';
import { Navigator } from '../../../app/navigator.js';
import { RecorderHost } from '../../../components/dashcam/recorder-host.js';
import {
    selectClips,
    selectIsRecording,
    selectRecordingNotice,
} from '../../store/dashcam/dashcam-selectors.js';
import { startRecording } from '../../store/dashcam/dashcam-thunks.js';
import { settingsChanged } from '../../store/settings/settings-slice.js';
import { createPhoneRecorder } from '../phone-recorder.js';

jest.mock('expo-camera', () => ({
    Camera: {
        getCameraPermissionsAsync: jest.fn(),
        getMicrophonePermissionsAsync: jest.fn(),
        requestCameraPermissionsAsync: jest.fn(),
        requestMicrophonePermissionsAsync: jest.fn(),
    },
    CameraView: require('./native-camera.js').CameraView,
}));

const camera = () => CameraView.mounted.at(-1);
const cameraViews = () =>
    screen.queryAllByTestId('native-camera', { includeHiddenElements: true });
const perform = (work) => act(() => Promise.resolve(work()).then(settle));
const press = (testId) =>
    perform(() => fireEvent.press(screen.getByTestId(testId)));

const until = (check) => waitFor(check, { timeout: 20_000 });
const untilSecondView = () =>
    until(() => expect(CameraView.mounted).toHaveLength(2));

async function startPhone(screens = null) {
    const phone = await startVirtualPhone({
        services: { recorder: createPhoneRecorder() },
        settings: { clipLengthS: 60 },
    });

    CameraView.writeFile = (extension) => {
        const name = `Camera/${phone.clock.now()}.${extension}`;

        phone.files.contents.set(name, 'video');

        return `memory:${name}`;
    };
    renderOnPhone(phone, <RecorderHost>{screens}</RecorderHost>);

    return phone;
}

async function startRecordingPhone() {
    const phone = await startPhone();

    await perform(() => phone.dispatch(startRecording()));
    expect(camera().calls).toEqual([]);
    expect(phone.select(selectIsRecording)).toBe(false);
    await perform(() => camera().becomeReady());
    await perform(() => phone.clock.advance(10_000));

    return phone;
}

beforeEach(() => {
    jest.clearAllMocks();
    CameraView.mounted = [];
    Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
    Camera.getMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
});

test('clips are recorded one at a time, muted, in 720p, however often the camera reports ready', async () => {
    const phone = await startRecordingPhone();
    const options = Platform.select({
        android: { maxDuration: 60 },
        ios: { codec: 'avc1', maxDuration: 60 },
    });

    await perform(() => camera().becomeReady());
    expect(camera().calls).toEqual([options]);
    expect(camera().props).toMatchObject({
        mode: 'video',
        mute: true,
        videoBitrate: 4_000_000,
        videoQuality: '720p',
    });

    await perform(() => camera().stopRecording());
    expect(camera().calls).toEqual([options, options]);
    expect(phone.select(selectClips)[0].fileUri).toMatch(
        Platform.select({ android: /\.mp4$/, ios: /\.mov$/ }),
    );
});

test('the clip is saved before the view goes in the background, and a new view records on return', async () => {
    const phone = await startRecordingPhone();

    await perform(() => phone.device.set({ isInForeground: false }));
    expect(phone.select(selectClips)).toMatchObject([{ durationS: 10 }]);
    expect(cameraViews()).toHaveLength(0);

    await perform(() => phone.device.set({ isInForeground: true }));
    await untilSecondView();
    await perform(() => camera().becomeReady());
    expect(phone.select(selectIsRecording)).toBe(true);
});

test('switching sound on ends the clip first, and never changes a recording view', async () => {
    const phone = await startRecordingPhone();

    await perform(() =>
        phone.dispatch(settingsChanged({ dashcamSound: true })),
    );
    await untilSecondView();
    await perform(() => camera().becomeReady());

    expect(phone.select(selectClips)).toHaveLength(1);
    expect(CameraView.mounted.map(({ props }) => props.mute)).toEqual([
        true,
        false,
    ]);
    expect(cameraViews()).toHaveLength(1);
});

test('after the phone is turned, Android records the next clip with a new view and iOS with the same', async () => {
    await startRecordingPhone();

    const window = Dimensions.get('window');

    act(() =>
        Dimensions.set({
            window: { ...window, height: window.width, width: window.height },
        }),
    );
    await perform(() => camera().stopRecording());

    if (Platform.OS === 'android') await untilSecondView();

    await perform(() => camera().becomeReady());
    act(() => Dimensions.set({ window }));

    expect(CameraView.mounted.map(({ calls }) => calls.length)).toEqual(
        Platform.select({ android: [1, 1], ios: [2] }),
    );
});

test('a video output that is not ready yet is tried again', async () => {
    const phone = await startPhone();

    await perform(() => phone.dispatch(startRecording()));
    await perform(() => camera().becomeReady({ hasOutput: false }));
    camera().hasOutput = true;

    await until(() => expect(camera().recording).not.toBeNull());
    expect(CameraView.mounted).toHaveLength(1);
});

test('a camera that breaks loses the mark at once, and is reported when it will not reopen', async () => {
    const phone = await startRecordingPhone();
    const breakCamera = () =>
        camera().props.onMountError({ message: 'In use by another app' });

    await perform(breakCamera);
    expect(phone.select(selectIsRecording)).toBe(false);

    await perform(() => phone.clock.advance(1000));
    await untilSecondView();
    await perform(breakCamera);
    expect(phone.select(selectRecordingNotice)).toBe('cameraFailed');
    expect(cameraViews()).toHaveLength(0);
});

test('a refused camera is never mounted, and the microphone is not asked for', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({
        canAskAgain: false,
        granted: false,
    });

    const phone = await startPhone();

    await perform(() => phone.dispatch(startRecording()));

    expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(Camera.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
    expect(CameraView.mounted).toEqual([]);
});

test('files left in the camera’s cache are found, unless they are empty', async () => {
    const folder = new Directory(Paths.cache, 'Camera');

    folder.create();
    new File(folder, 'cut-off.mov').write('video');
    new File(folder, 'empty.mov').create();

    const leftovers = await createPhoneRecorder().listLeftovers();

    folder.delete();
    expect(leftovers).toEqual([
        {
            modifiedAtMs: expect.any(Number),
            uri: expect.stringMatching(/Camera\/cut-off\.mov$/),
        },
    ]);
});

test('the previewing view records, and goes on while Drive and the HUD are shown', async () => {
    await startPhone(<Navigator />);
    await press('drive-dashcam-button');
    await perform(settle);
    await perform(() => camera().becomeReady());
    await press('dashcam-record-button');
    await press('menu-button');
    await press('drawer-drive');
    expect(screen.getByTestId('recording-mark')).toBeOnTheScreen();

    await press('drive-hud-button');
    expect(CameraView.mounted).toHaveLength(1);
    expect(camera().calls).toHaveLength(1);
    expect(cameraViews()).toHaveLength(1);
});
