import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { createTaskHold } from './task-hold.js';

const TASK_NAME = 'farbeam-location';
const KMH_PER_METRE_A_SECOND = 3.6;
const ANDROID_13 = 33;

// Unknown readings are negative on iOS. On Android they are 0, which the fix filter sorts out.
function toFix({ coords, timestamp }) {
    return {
        accuracyM: coords.accuracy < 0 ? Infinity : coords.accuracy,
        heading: coords.heading >= 0 ? coords.heading : null,
        lat: coords.latitude,
        lon: coords.longitude,
        speedKmh:
            coords.speed >= 0 ? coords.speed * KMH_PER_METRE_A_SECOND : null,
        t: Math.round(timestamp),
    };
}

/** `level` is `undetermined`, `denied`, `approximate`, `whileUsing` or `always`. */
async function getPermission() {
    const foreground = await Location.getForegroundPermissionsAsync();
    const permission = {
        canAskAgain: foreground.canAskAgain,
        isSwitchedOn: await Location.hasServicesEnabledAsync(),
    };

    if (!foreground.granted) return { ...permission, level: foreground.status };

    if (
        foreground.android?.accuracy !== 'fine' &&
        foreground.ios?.accuracy !== 'full'
    ) {
        return { ...permission, level: 'approximate' };
    }

    const background = await Location.getBackgroundPermissionsAsync();

    return {
        ...permission,
        canAskAgain: background.canAskAgain,
        level: background.granted ? 'always' : 'whileUsing',
    };
}

async function requestBackground() {
    // Without this, Android 13 hides the notification that shows warnings are running.
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_13) {
        await PermissionsAndroid.request(
            PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
        );
    }

    await Location.requestBackgroundPermissionsAsync();
}

function start(notice) {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.AutomotiveNavigation,
        distanceInterval: 0,
        foregroundService: {
            killServiceOnDestroy: true,
            notificationBody: notice.body,
            notificationTitle: notice.title,
        },
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        timeInterval: 1000,
    });
}

async function stop() {
    // Location's own check throws on Android without the "Always" permission.
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
}

export const phoneLocation = {
    getPermission,
    /** Call it while the entry file loads: the system unregisters a task that it finds undefined. */
    onFixes(handleFixes) {
        const hold = createTaskHold();

        TaskManager.defineTask(TASK_NAME, ({ data }) =>
            hold(handleFixes((data?.locations ?? []).map(toFix))),
        );
    },
    requestBackground,
    requestForeground: () => Location.requestForegroundPermissionsAsync(),
    start,
    stop,
};
