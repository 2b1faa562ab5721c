const app = require('../expo/app.config.js');

// This project only serves JavaScript. Dev clients, and all native settings, come from ../expo.
module.exports = {
    name: 'Farbeam',
    platforms: ['android', 'ios', 'web'],
    scheme: app.scheme,
    slug: app.slug,
    userInterfaceStyle: app.userInterfaceStyle,
    version: app.version,
    web: { bundler: 'metro', favicon: '../expo/assets/images/icon-small.png' },
};
