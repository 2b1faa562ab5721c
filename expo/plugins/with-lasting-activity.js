const { union } = require('es-toolkit');
const {
    AndroidConfig,
    CodeGenerator,
    withAndroidManifest,
    withMainActivity,
} = require('expo/config-plugins');

// `navigation` changes when a Bluetooth remote with arrow keys connects.
const HANDLED_CHANGES = ['fontScale', 'navigation'];

function withHandledChanges(config) {
    return withAndroidManifest(config, (mod) => {
        const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(
            mod.modResults,
        );

        $['android:configChanges'] = union(
            $['android:configChanges'].split('|'),
            HANDLED_CHANGES,
        ).join('|');

        return mod;
    });
}

// Left to Android, Back finishes an activity that was opened from anywhere but the home screen.
function withBackToBackground(config) {
    return withMainActivity(config, (mod) => {
        mod.modResults.contents = CodeGenerator.mergeContents({
            anchor: /override fun invokeDefaultOnBackPressed\(\) \{/,
            comment: '//',
            newSrc: '      if (moveTaskToBack(false)) return',
            offset: 1,
            src: mod.modResults.contents,
            tag: 'farbeam-back-to-background',
        }).contents;

        return mod;
    });
}

/** Warnings and the trip end with Android's activity, so it has to outlast Back and changes of settings. */
module.exports = function withLastingActivity(config) {
    return withBackToBackground(withHandledChanges(config));
};
