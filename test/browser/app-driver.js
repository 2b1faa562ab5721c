import { test as base, expect } from '@playwright/test';

/** What a test does with the app in one page. `window.farbeam` is the dev entry's handle on its stand-ins. */
export function driveApp(page) {
    const problems = [];
    // Screens out of sight stay mounted, with their own copies of shared controls.
    const byId = (testId) => page.getByTestId(testId).filter({ visible: true });

    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
        if (
            ['error', 'warning'].includes(message.type()) &&
            !/Failed to load resource|GL Driver Message/.test(message.text())
        ) {
            problems.push(message.text());
        }
    });

    async function open() {
        const server = {
            authUrl: `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`,
            functionsUrl: process.env.FUNCTIONS_URL,
        };

        await page.addInitScript(
            (settings) => (window.farbeamServer = settings),
            server,
        );
        await page.goto(process.env.APP_URL);
    }

    async function untilPackIsReady(country) {
        await page.waitForFunction(
            (code) => code in window.farbeam.store.getState().packs.installed,
            country,
        );
    }

    return {
        byId,
        changeSettings: (payload) =>
            page.evaluate(
                (action) => void window.farbeam.store.dispatch(action),
                { payload, type: 'settings/settingsChanged' },
            ),
        /** Plays fixes as fast as the app takes them. The car is then parked at the last one. */
        drive: (fixes) =>
            page.evaluate((drive) => {
                window.farbeam.player.set({ rate: Infinity });

                return window.farbeam.player.play(drive);
            }, fixes),
        /** Plays fixes in real time, and returns at once. */
        driveOn: (fixes) =>
            page.evaluate((drive) => {
                window.farbeam.player.set({ rate: 1 });
                window.farbeam.player.play(drive);
            }, fixes),
        async goTo(screen) {
            await byId('menu-button').last().click();
            await byId(`drawer-${screen}`).click();
            await expect(byId(`${screen}-screen`)).toBeVisible();
            await expect(page.getByTestId('drawer-drive')).not.toBeInViewport();
        },
        open,
        page,
        problems,
        async restart() {
            await page.evaluate(() => window.farbeam.tools.saver.flush());
            await page.reload();
            await page.evaluate(() => window.farbeam.loaded);
        },
        setDevice: (changes) =>
            page.evaluate(
                (values) => window.farbeam.device.set(values),
                changes,
            ),
        spoken: () =>
            page.evaluate(() =>
                window.farbeam.tools.speech.captions
                    .getState()
                    .phrases.map(({ text }) => text),
            ),
        /** A fresh install, taken through onboarding to Drive. Online, the region's pack is then ready. */
        async start({ isOnline = true, region = 'RU' } = {}) {
            await open();
            await byId('onboarding-next-button').click();
            await page.evaluate(
                (value) => window.farbeam.device.set({ isOnline: value }),
                isOnline,
            );
            await byId('location-remedy-button').click();
            await expect(byId('onboarding-next-button')).toBeVisible();
            await byId('location-remedy-button').click();
            await expect(byId('location-remedy-button')).toBeHidden();
            await byId('onboarding-next-button').click();
            await byId('onboarding-next-button').click();
            await byId(`region-${region}`).click();
            await byId('onboarding-next-button').click();
            await expect(byId('drive-screen')).toBeVisible();

            if (isOnline) await untilPackIsReady(region);
        },
        untilPackIsReady,
    };
}

/** Gives each test an `app`, and fails it if the browser's console was not clean. */
export const test = base.extend({
    async app({ page }, use) {
        const app = driveApp(page);

        await use(app);
        expect(app.problems).toEqual([]);
    },
});
