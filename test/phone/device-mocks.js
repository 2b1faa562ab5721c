// Location, tasks, speech and audio as their Kotlin and Swift behave, refusals included.
import { AppState, Platform } from 'react-native';

export const device = {
    accuracy: 'fine',
    audioCalls: [],
    isAlways: true,
    reportPlayback: null,
    status: 'granted',
    taskOptions: null,
    tasks: new Map(),
    utterances: [],
};

const mockDevice = device;
const mockIsAndroid = () => Platform.OS === 'android';
const mockIsActive = () => AppState.currentState === 'active';

jest.mock('expo-task-manager', () => ({
    defineTask: (name, task) => mockDevice.tasks.set(name, task),
    isTaskRegisteredAsync: async () => mockDevice.taskOptions !== null,
}));

jest.mock('expo-location', () => ({
    ...jest.requireActual('expo-location'),
    getBackgroundPermissionsAsync: async () => ({
        canAskAgain: false,
        granted: mockDevice.isAlways,
    }),
    getForegroundPermissionsAsync: async () => ({
        canAskAgain: mockDevice.status !== 'denied',
        granted: mockDevice.status === 'granted',
        status: mockDevice.status,
        ...(mockIsAndroid()
            ? { android: { accuracy: mockDevice.accuracy } }
            : {
                  ios: {
                      accuracy:
                          mockDevice.accuracy === 'fine' ? 'full' : 'reduced',
                  },
              }),
    }),
    hasServicesEnabledAsync: async () => true,
    async startLocationUpdatesAsync(name, options) {
        if (mockIsAndroid() && !mockIsActive()) {
            throw new Error(
                'Foreground service cannot be started from the background',
            );
        }

        mockDevice.taskOptions = options;
    },
    async stopLocationUpdatesAsync() {
        if (!mockDevice.taskOptions) throw new Error('Task not found');

        mockDevice.taskOptions = null;
    },
}));

jest.mock('expo-speech', () => ({
    getAvailableVoicesAsync: async () => [{ language: 'en-US' }],
    speak(text, { language, onDone }) {
        mockDevice.audioCalls.push('speak');
        mockDevice.utterances.push({ language, text });
        onDone();
    },
    stop: async () => mockDevice.audioCalls.push('stop'),
}));

jest.mock('expo-audio', () => ({
    createAudioPlayer: () => ({
        addListener: (name, listener) => (mockDevice.reportPlayback = listener),
        pause: () => mockDevice.audioCalls.push('pause'),
        play() {
            mockDevice.audioCalls.push(this.loop ? 'loop' : 'play');
        },
        seekTo: async () => mockDevice.audioCalls.push('rewind'),
    }),
    async setAudioModeAsync({
        allowsRecording,
        interruptionMode,
        playsInSilentMode,
        shouldPlayInBackground,
    }) {
        if (!playsInSilentMode || !shouldPlayInBackground) {
            throw new Error('This mode would be silent in the background');
        }

        mockDevice.audioCalls.push(
            allowsRecording
                ? `${interruptionMode} and record`
                : interruptionMode,
        );
    },
}));

/** Runs the location task as the system does, with these fixes in the library's own shape. */
export function deliverToTask(fixes) {
    const [task] = device.tasks.values();
    const locations = fixes?.map(
        ({ accuracyM, heading, lat, lon, speedKmh, t }) => ({
            coords: {
                accuracy: accuracyM,
                heading,
                latitude: lat,
                longitude: lon,
                speed: speedKmh / 3.6,
            },
            timestamp: t,
        }),
    );

    return task(
        fixes
            ? { data: { locations }, error: null }
            : { data: null, error: { code: 0 } },
    );
}
