const assert = require('node:assert/strict');
const { test } = require('node:test');
const withBackupExclusion = require('../with-backup-exclusion.js');
const { readTemplate } = require('./read-template.js');

const TEMPLATE = readTemplate('ios/HelloWorld/AppDelegate.swift');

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
