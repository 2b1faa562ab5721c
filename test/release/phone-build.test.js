import assert from 'node:assert/strict';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { glob } from 'tinyglobby';
import { runExpo } from '../../dev/launcher/run-expo.js';

const EXPORT_FOLDER = join(import.meta.dirname, '../../expo/.expo/release');

test('the Android and iOS bundles build, and hold nothing from dev/ or test/ but the media store', async (t) => {
    t.after(() => rm(EXPORT_FOLDER, { force: true, recursive: true }));

    // The Hermes compiler has no build for Linux on Arm.
    const bytecode =
        process.platform === 'linux' && process.arch === 'arm64'
            ? ['--no-bytecode']
            : [];

    await runExpo('expo', [
        'export',
        '-p',
        'android',
        '-p',
        'ios',
        '--source-maps',
        '--output-dir',
        EXPORT_FOLDER,
        ...bytecode,
    ]);

    const maps = await glob('**/*.map', { absolute: true, cwd: EXPORT_FOLDER });

    assert.equal(maps.length, 2);

    for (const map of maps) {
        const { sources, sourcesContent } = JSON.parse(
            await readFile(map, 'utf8'),
        );
        const ours = sources.filter(
            (source) => !source.includes('node_modules'),
        );

        // Built from the wrong folder, a bundle has no styles at all.
        assert.match(
            sourcesContent[
                sources.findIndex((source) =>
                    source.includes('css-interop/.cache'),
                )
            ],
            /rounded-card/,
        );
        assert.ok(ours.includes('/expo/lib/services/phone-location.js'));
        assert.deepEqual(
            ours.filter((source) =>
                /^\/(bench|dev|operator|test|functions\/(?!shared))|__tests__/.test(
                    source,
                ),
            ),
            ['/dev/local-media-store.js'],
        );
        assert.deepEqual(
            sources.filter((source) =>
                /maplibre|firebase-admin|react-native-web/.test(source),
            ),
            [],
        );
    }
});

test('the native configuration has the permissions and background modes it needs, and no backups', async () => {
    const { stdout } = await runExpo('expo', [
        'config',
        '--type',
        'introspect',
        '--json',
    ]);
    const { android, ios } = JSON.parse(stdout)._internal.modResults;
    const { application, 'uses-permission': declared } =
        android.manifest.manifest;
    const permissions = declared
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].split('.').at(-1));

    assert.deepEqual(permissions.sort(), [
        'ACCESS_BACKGROUND_LOCATION',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'CAMERA',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'RECORD_AUDIO',
    ]);
    assert.equal(application[0].$['android:allowBackup'], 'false');
    assert.deepEqual(application[0].service ?? [], []);
    assert.match(
        application[0].activity[0].$['android:configChanges'],
        /orientation.*uiMode.*fontScale\|navigation/,
    );
    assert.ok(
        application[0]['meta-data'].some(({ $ }) =>
            $['android:name'].endsWith('foreground_service_icon'),
        ),
    );
    assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['audio', 'location']);

    for (const use of [
        'Camera',
        'LocationAlwaysAndWhenInUse',
        'LocationWhenInUse',
        'Microphone',
    ]) {
        assert.match(ios.infoPlist[`NS${use}UsageDescription`], /^Farbeam /);
    }
});

test('a store build with settings missing says which', async () => {
    const env = {
        APP_ENV: 'production',
        EAS_BUILD: 'true',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
        EXPO_PUBLIC_FIREBASE_PROJECT_ID: '',
        EXPO_PUBLIC_FUNCTIONS_URL: '',
    };

    await assert.rejects(
        runExpo('expo', ['config'], { env }),
        /Farbeam needs EXPO_PUBLIC_FUNCTIONS_URL, EXPO_PUBLIC_FIREBASE_PROJECT_ID\./,
    );
});
