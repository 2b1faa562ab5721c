import { delay } from 'es-toolkit';
import { Camera, CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { createRef, useSyncExternalStore } from 'react';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { VIDEO_BITS_PER_S } from '../dashcam/clip-rules.js';

const OPEN_TIMEOUT_MS = 10_000;
// On Android a view that is being destroyed also unbinds the camera from its successor.
const RELEASE_MS = 300;
// Both systems can report the camera ready before its video output exists.
const NOT_READY_CODES = ['ERR_CAMERA_OUTPUT_NOT_READY', 'E_RECORDING_FAILED'];
const NOT_READY_RETRIES = 5;
const RETRY_AFTER_MS = 200;

function isLandscape() {
    const { height, width } = Dimensions.get('window');

    return width > height;
}

// Android lets an app ask again after one refusal.
function accessOf({ canAskAgain, granted }) {
    if (granted) return 'granted';

    return canAskAgain ? 'undetermined' : 'denied';
}

async function getAccess() {
    return {
        camera: accessOf(await Camera.getCameraPermissionsAsync()),
        microphone: accessOf(await Camera.getMicrophonePermissionsAsync()),
    };
}

function requestAccess(name) {
    return name === 'camera'
        ? Camera.requestCameraPermissionsAsync()
        : Camera.requestMicrophonePermissionsAsync();
}

async function listLeftovers() {
    const folder = new Directory(Paths.cache, 'Camera');

    return (folder.exists ? folder.list() : [])
        .filter((entry) => entry instanceof File && entry.size > 0)
        .map(({ lastModified, uri }) => ({ modifiedAtMs: lastModified, uri }));
}

/** expo-camera records through a view, so opening the camera mounts a new one in `Preview`, with fixed props. */
export function createPhoneRecorder() {
    const view = createRef();
    const listeners = new Set();
    let element = null;
    let failRecording = null;
    let releasing = null;
    let wasLandscape = false;

    function subscribe(listener) {
        listeners.add(listener);

        return () => listeners.delete(listener);
    }

    function show(next) {
        element = next;
        listeners.forEach((listener) => listener());
    }

    function Preview() {
        return useSyncExternalStore(subscribe, () => element);
    }

    function close() {
        show(null);
        releasing = delay(RELEASE_MS);
    }

    async function open({ hasSound }) {
        let timer;

        await releasing;
        wasLandscape = isLandscape();

        return new Promise((resolve, reject) => {
            function fail({ message }) {
                reject(new Error(message));
                failRecording?.(new Error(message));
            }

            timer = setTimeout(
                () => fail({ message: 'The camera did not open.' }),
                OPEN_TIMEOUT_MS,
            );
            show(
                <CameraView
                    facing="back"
                    mode="video"
                    mute={!hasSound}
                    onCameraReady={resolve}
                    onMountError={fail}
                    ref={view}
                    style={StyleSheet.absoluteFill}
                    videoBitrate={VIDEO_BITS_PER_S}
                    videoQuality="720p"
                />,
            );
        }).finally(() => clearTimeout(timer));
    }

    async function recordWhenReady(durationS, retriesLeft) {
        try {
            const { uri } = await view.current.recordAsync({
                maxDuration: durationS,
                // iOS applies the bit rate only to a named codec.
                ...(Platform.OS === 'ios' && { codec: 'avc1' }),
            });

            return uri;
        } catch (error) {
            if (retriesLeft === 0 || !NOT_READY_CODES.includes(error.code)) {
                throw error;
            }

            await delay(RETRY_AFTER_MS);

            return recordWhenReady(durationS, retriesLeft - 1);
        }
    }

    function record(durationS) {
        return new Promise((resolve, reject) => {
            failRecording = reject;
            recordWhenReady(durationS, NOT_READY_RETRIES).then(resolve, reject);
        });
    }

    return {
        close,
        getAccess,
        listLeftovers,
        // Android fixes the video's rotation when the view is mounted.
        needsReopening: () =>
            Platform.OS === 'android' && isLandscape() !== wasLandscape,
        open,
        Preview,
        record,
        requestAccess,
        stop: () => view.current?.stopRecording(),
    };
}
