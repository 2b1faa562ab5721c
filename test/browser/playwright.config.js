import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './chromium.js';

export default defineConfig({
    expect: { timeout: 20_000 },
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    outputDir: '../../.local/browser-results',
    reporter: 'list',
    retries: 0,
    testMatch: '*.spec.js',
    timeout: 120_000,
    use: {
        actionTimeout: 30_000,
        baseURL: process.env.APP_URL,
        launchOptions: chromiumLaunchOptions(),
        locale: 'en-GB',
        screenshot: 'only-on-failure',
        timezoneId: 'Europe/Berlin',
        viewport: { height: 844, width: 390 },
    },
    workers: 2,
});
