module.exports = require('../expo/tailwind.config.js');
