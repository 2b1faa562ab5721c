// Node 20's test runner takes file names, not patterns.
import { execa } from 'execa';
import { glob } from 'tinyglobby';

const SUITES = {
    release: { patterns: ['test/release/*.test.js'] },
    // These share one set of emulators, so their files take turns.
    server: {
        flags: ['--test-concurrency=1'],
        patterns: ['test/{rules,server}/**/*.test.js'],
    },
    unit: {
        patterns: [
            '**/__tests__/*.test.js',
            '!**/*.phone.test.js',
            '!**/node_modules',
        ],
    },
};

const { flags = [], patterns } = SUITES[process.argv[2]];
const files = (await glob(patterns)).sort();
const { exitCode } = await execa(
    process.execPath,
    ['--test', '--test-reporter=spec', ...flags, ...files],
    {
        reject: false,
        stdio: 'inherit',
    },
);

process.exitCode = exitCode ?? 1;
