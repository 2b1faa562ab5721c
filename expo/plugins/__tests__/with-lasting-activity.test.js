const assert = require('node:assert/strict');
const { test } = require('node:test');
const withLastingActivity = require('../with-lasting-activity.js');
const { readTemplate } = require('./read-template.js');

async function prebuild(contents) {
    const { modResults } = await withLastingActivity(
        {},
    ).mods.android.mainActivity({
        modRequest: {},
        mods: {},
        modResults: { contents },
    });

    return modResults.contents;
}

test('Expo’s MainActivity goes to the background on Back, however often it is prebuilt', async () => {
    const once = await prebuild(
        readTemplate(
            'android/app/src/main/java/com/helloworld/MainActivity.kt',
        ),
    );

    assert.match(
        once,
        /invokeDefaultOnBackPressed\(\) \{\n\/\/.*\n +if \(moveTaskToBack\(false\)\) return\n/,
    );
    assert.equal(await prebuild(once), once);
});

test('a MainActivity with no place for it fails the build', async () => {
    await assert.rejects(prebuild('class MainActivity {}'), /Failed to match/);
});
