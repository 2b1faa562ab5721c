const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { dirname, join } = require('node:path');
const { test } = require('node:test');
const withBackupExclusion = require('../with-backup-exclusion.js');

const TEMPLATE = execFileSync(
    'tar',
    [
        '-xzOf',
        join(dirname(require.resolve('expo/package.json')), 'template.tgz'),
        'package/ios/HelloWorld/AppDelegate.swift',
    ],
    { encoding: 'utf8' },
);

async function prebuild(contents, language = 'swift') {
    const { modResults } = await withBackupExclusion({}).mods.ios.appDelegate({
        modRequest: {},
        mods: {},
        modResults: { contents, language },
    });

    return modResults.contents;
}

test('Expo’s AppDelegate excludes the data folder at launch', async () => {
    assert.match(
        await prebuild(TEMPLATE),
        /didFinishLaunchingWithOptions launchOptions.*"farbeam".*isExcludedFromBackup = true.*return super\.application\(application, didFinishLaunching/s,
    );
});

test('a second prebuild changes nothing', async () => {
    const once = await prebuild(TEMPLATE);

    assert.equal(await prebuild(once), once);
});

test('an AppDelegate that cannot take the exclusion fails the build', async () => {
    await assert.rejects(prebuild('class AppDelegate {}'), /Failed to match/);
    await assert.rejects(prebuild(TEMPLATE, 'objcpp'), /Swift/);
});
