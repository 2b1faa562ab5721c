const REQUIRED = [
    'EXPO_PUBLIC_FUNCTIONS_URL',
    'EXPO_PUBLIC_FIREBASE_API_KEY',
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
];
const SETTING_NAMES = [...REQUIRED, 'EXPO_PUBLIC_MAPBOX_TOKEN'];

/** Read both by a store build and by the app as it starts, so neither goes on with a setting missing. */
function readReleaseSettings(env) {
    const missing = REQUIRED.filter((name) => !env[name]);

    if (missing.length > 0) {
        throw new Error(
            `Farbeam needs ${missing.join(', ')}. See expo/.env.example.`,
        );
    }

    return {
        firebase: {
            apiKey: env.EXPO_PUBLIC_FIREBASE_API_KEY,
            projectId: env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        },
        functionsUrl: env.EXPO_PUBLIC_FUNCTIONS_URL,
        mapboxToken: env.EXPO_PUBLIC_MAPBOX_TOKEN || null,
    };
}

module.exports = { readReleaseSettings, SETTING_NAMES };
