const UNTRANSFORMED =
    'node_modules/(?!(\\.pnpm|(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@rnmapbox|@gorhom|@rapideditor|@reduxjs|@firebase|firebase|immer|lucide-react-native|nativewind|react-redux|standard-navigation))';

function projectFor(platform) {
    const preset = require(`jest-expo/${platform}/jest-preset`);

    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        rootDir: __dirname,
        setupFiles: [
            'react-native-gesture-handler/jestSetup',
            '<rootDir>/../test/phone/setup.js',
        ],
        testMatch: ['<rootDir>/**/*.phone.test.js'],
        transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
        transformIgnorePatterns: [
            UNTRANSFORMED,
            'node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)',
        ],
    };
}

module.exports = {
    projects: ['android', 'ios'].map(projectFor),
    testTimeout: 120_000,
};
