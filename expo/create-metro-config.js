const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);

    // Modules load on first use, so a start in the background never pays for screens or border data.
    config.transformer.getTransformOptions = async () => ({
        transform: { experimentalImportSupport: true, inlineRequires: true },
    });

    return withNativeWind(config, {
        configPath: join(__dirname, 'tailwind.config.js'),
        disableTypeScriptGeneration: true,
        inlineRem: 16,
        input: join(__dirname, 'global.css'),
    });
}

module.exports = { createMetroConfig };
