import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const SHARED_VIEWS = ['design-system', 'hazards', 'map'];
const TESTS = ['**/__tests__/**'];

const viewFolders = readdirSync(new URL('expo/components', import.meta.url), {
    withFileTypes: true,
})
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

const oneWayImports = [
    {
        from: ['dev', 'test', 'bench', 'operator'],
        target: ['expo/app', 'expo/components', 'expo/lib', 'functions'],
    },
    { except: ['local-media-store.js'], from: 'dev', target: 'expo/index.js' },
    { from: 'expo', target: ['functions', 'operator'] },
    {
        except: ['shared', 'node_modules'],
        from: 'functions',
        target: ['expo', 'functions/shared'],
    },
    { from: 'expo/app', target: ['expo/components', 'expo/lib'] },
    { from: 'expo/components', target: 'expo/lib' },
    { except: ['drive'], from: 'expo/lib', target: 'expo/lib/drive' },
    { from: 'expo/lib/store', target: 'expo/lib/!(store)/**' },
    {
        from: 'expo/lib/services',
        target: ['expo/components', 'expo/lib/packs'],
    },
    ...viewFolders.map((folder) => ({
        except:
            folder === 'design-system'
                ? [folder]
                : [...new Set([folder, ...SHARED_VIEWS])],
        from: 'expo/components',
        target: `expo/components/${folder}`,
    })),
];

const missingOnHermes = [
    { object: 'Intl', property: 'RelativeTimeFormat' },
    { object: 'Intl', property: 'ListFormat' },
    { object: 'Intl', property: 'DisplayNames' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Promise', property: 'withResolvers' },
    { property: 'toSorted' },
].map((rule) => ({ ...rule, message: 'Hermes lacks it.' }));

export default [
    { ignores: ['.local/', '**/.expo/', 'expo/{android,ios,dist}/'] },
    js.configs.recommended,
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    {
        languageOptions: { ecmaVersion: 'latest', globals: globals.node },
        plugins: { import: importPlugin },
        rules: {
            curly: ['error', 'multi-line'],
            eqeqeq: 'error',
            'import/named': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'react/jsx-sort-props': ['error', { ignoreCase: true }],
            'react/prop-types': 'off',
        },
        settings: {
            'import/ignore': ['node_modules'],
            react: { version: '19.2' },
        },
    },
    {
        files: ['expo/**', 'dev/**'],
        plugins: { 'react-hooks': reactHooks },
        rules: {
            'react-hooks/exhaustive-deps': 'error',
            'react-hooks/rules-of-hooks': 'error',
        },
    },
    {
        files: ['expo/**', 'functions/**', 'operator/**'],
        ignores: TESTS,
        rules: {
            'import/no-restricted-paths': ['error', { zones: oneWayImports }],
        },
    },
    {
        files: ['expo/**', 'functions/shared/**', 'dev/local-media-store.js'],
        ignores: TESTS,
        rules: {
            'no-restricted-globals': ['error', 'crypto', 'Buffer'],
            'no-restricted-properties': ['error', ...missingOnHermes],
        },
    },
    {
        files: ['expo/lib/drive/**', 'functions/shared/**'],
        ignores: TESTS,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        { regex: '^(react|expo|firebase|node:|@reduxjs)' },
                    ],
                },
            ],
            'no-restricted-properties': [
                'error',
                ...missingOnHermes,
                {
                    message: 'Pure rules take the time as an argument.',
                    object: 'Date',
                    property: 'now',
                },
            ],
        },
    },
    {
        files: ['dev/**', 'test/browser/**', 'bench/year/**'],
        languageOptions: { globals: globals.browser },
    },
    {
        files: ['**/*.phone.test.js', 'test/phone/**'],
        languageOptions: { globals: globals.jest },
    },
];
