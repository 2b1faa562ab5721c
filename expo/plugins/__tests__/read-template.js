const { execFileSync } = require('node:child_process');
const { dirname, join } = require('node:path');

const ARCHIVE = join(
    dirname(require.resolve('expo/package.json')),
    'template.tgz',
);

/** A file of the native project that Expo's prebuild starts from. */
function readTemplate(path) {
    return execFileSync('tar', ['-xzOf', ARCHIVE, `package/${path}`], {
        encoding: 'utf8',
    });
}

module.exports = { readTemplate };
