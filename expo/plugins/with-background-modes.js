const { withInfoPlist } = require('expo/config-plugins');

/** Declares exactly these modes. expo-task-manager always adds `fetch`, and App Review refuses an unused mode. */
module.exports = function withBackgroundModes(config, modes) {
    return withInfoPlist(config, (mod) => {
        mod.modResults.UIBackgroundModes = modes;

        return mod;
    });
};
