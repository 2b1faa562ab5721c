const { createMetroConfig } = require('../expo/create-metro-config.js');

module.exports = createMetroConfig(__dirname);
