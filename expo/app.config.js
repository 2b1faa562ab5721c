const { readdirSync } = require('node:fs');
const { basename, join } = require('node:path');
const { pick } = require('es-toolkit');
const { ios: usage } = require('./locales/en.json');
const { version } = require('./package.json');
const { readReleaseSettings, SETTING_NAMES } = require('./release-settings.js');

const VARIANTS = {
    development: { id: 'app.farbeam.dev', name: 'Farbeam Dev' },
    preview: { id: 'app.farbeam.preview', name: 'Farbeam Preview' },
    production: { id: 'app.farbeam', name: 'Farbeam' },
};
const ICON_BACKGROUND = '#07262B';

const variantName = process.env.APP_ENV ?? 'production';
const variant = VARIANTS[variantName];

if (!variant) {
    throw new Error(
        `APP_ENV must be one of ${Object.keys(VARIANTS).join(', ')}.`,
    );
}
if (process.env.EAS_BUILD && variantName !== 'development') {
    readReleaseSettings(process.env);
}

const languages = readdirSync(join(__dirname, 'locales')).map((file) =>
    basename(file, '.json'),
);

module.exports = {
    name: variant.name,
    slug: 'farbeam',
    scheme: 'farbeam',
    version,
    icon: './assets/images/icon.png',
    orientation: 'default',
    platforms: ['android', 'ios'],
    userInterfaceStyle: 'automatic',
    locales: Object.fromEntries(
        languages.map((language) => [language, `./locales/${language}.json`]),
    ),
    android: {
        adaptiveIcon: {
            backgroundColor: ICON_BACKGROUND,
            foregroundImage: './assets/images/mark.png',
            monochromeImage: './assets/images/mark.png',
        },
        allowBackup: false,
        blockedPermissions: [
            'READ_EXTERNAL_STORAGE',
            'SYSTEM_ALERT_WINDOW',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE',
        ].map((name) => `android.permission.${name}`),
        package: variant.id,
        // Fixes arrive through persisted jobs, which crash without the boot permission.
        permissions: [
            'android.permission.POST_NOTIFICATIONS',
            'android.permission.RECEIVE_BOOT_COMPLETED',
        ],
    },
    ios: {
        bundleIdentifier: variant.id,
        config: { usesNonExemptEncryption: false },
        infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    extra: {
        eas: { projectId: process.env.EAS_PROJECT_ID },
        settings: pick(process.env, SETTING_NAMES),
    },
    plugins: [
        '@rnmapbox/maps',
        [
            'expo-audio',
            {
                // It would declare a media service that never runs, which Google Play asks to see at work.
                enableBackgroundPlayback: false,
                microphonePermission: usage.NSMicrophoneUsageDescription,
            },
        ],
        [
            'expo-camera',
            {
                barcodeScannerEnabled: false,
                cameraPermission: usage.NSCameraUsageDescription,
                microphonePermission: usage.NSMicrophoneUsageDescription,
            },
        ],
        ['expo-localization', { supportedLocales: languages }],
        [
            'expo-location',
            {
                androidForegroundServiceIcon:
                    './assets/images/notification.png',
                isAndroidBackgroundLocationEnabled: true,
                isAndroidForegroundServiceEnabled: true,
                isIosBackgroundLocationEnabled: true,
                locationAlwaysAndWhenInUsePermission:
                    usage.NSLocationAlwaysAndWhenInUseUsageDescription,
                locationAlwaysPermission:
                    usage.NSLocationAlwaysAndWhenInUseUsageDescription,
                locationWhenInUsePermission:
                    usage.NSLocationWhenInUseUsageDescription,
            },
        ],
        [
            'expo-secure-store',
            { configureAndroidBackup: false, faceIDPermission: false },
        ],
        [
            'expo-splash-screen',
            {
                backgroundColor: ICON_BACKGROUND,
                image: './assets/images/mark.png',
                imageWidth: 220,
            },
        ],
        ['./plugins/with-background-modes.js', ['audio', 'location']],
        './plugins/with-backup-exclusion.js',
        './plugins/with-lasting-activity.js',
    ],
};
