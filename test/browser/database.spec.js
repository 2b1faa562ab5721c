import { expect } from '@playwright/test';
import { SAMPLES_PER_COUNTRY } from '../../dev/samples/sample-hazards.js';
import { DAY_MS, HOUR_MS } from '../../functions/shared/time.js';
import { test } from './app-driver.js';

function skipAhead(page, durationMs) {
    return page.evaluate((skippedMs) => {
        const { clock } = window.farbeam.tools;

        clock.skipTo(clock.now() + skippedMs);
    }, durationMs);
}

test('check 1: Update takes Russia from not downloaded through downloading to ready, with its count', async ({
    app,
    page,
}) => {
    await app.start({ isOnline: false });
    await expect(app.byId('notice-no-pack')).toContainText(
        'Russia: no warnings',
    );
    await app.restart();
    await app.byId('notice-no-pack-action').click();
    await expect(app.byId('pack-RU-state')).toHaveText('Not downloaded');

    await page.route('**/getPack*', async (route) => {
        await expect(app.byId('pack-RU-state')).toHaveText('Downloading');
        await route.continue();
    });
    await app.byId('pack-RU-update-button').click();

    await expect(app.byId('pack-RU-state')).toHaveText('Ready');
    await expect(app.byId('pack-RU-count')).toHaveText(
        String(SAMPLES_PER_COUNTRY),
    );
});

test('a day-old pack shows its banner offline, and renews itself from its version once online', async ({
    app,
    page,
}) => {
    await app.start();
    await app.setDevice({ isOnline: false });
    await skipAhead(page, DAY_MS + HOUR_MS);
    await app.byId('notice-stale-action').click();
    await expect(app.byId('pack-RU-state')).toHaveText('Stale');

    const asking = page.waitForRequest('**/getPack*since=1*');

    await app.setDevice({ isOnline: true });
    await asking;
    await expect(app.byId('pack-RU-state')).toHaveText('Ready');
    await app.goTo('drive');
    await expect(app.byId('notice-stale')).toBeHidden();
});

test('a cut-off download says so and keeps the old pack', async ({
    app,
    page,
}) => {
    await app.start();
    await app.goTo('database');
    await page.route('**/getPack*', (route) =>
        route.fulfill({
            body: '{"country":"RU","form',
            contentType: 'application/json',
        }),
    );
    await app.byId('pack-RU-update-button').click();

    await expect(app.byId('pack-RU-state')).toHaveText('Failed');
    await expect(app.byId('pack-RU-error')).toContainText('arrived damaged');
    await expect(app.byId('pack-RU-count')).toHaveText(
        String(SAMPLES_PER_COUNTRY),
    );
});

test('a country is removed only after confirming, and stays removed', async ({
    app,
}) => {
    await app.start();
    await app.goTo('database');
    await app.byId('pack-RU-remove-button').click();
    await app.byId('confirm-cancel-button').click();
    await expect(app.byId('pack-RU-state')).toHaveText('Ready');

    await app.byId('pack-RU-remove-button').click();
    await app.byId('confirm-yes-button').click();
    await expect(app.byId('pack-RU-state')).toHaveText('Not downloaded');
    await expect
        .poll(() =>
            app.page.evaluate(() =>
                window.farbeam.tools.files.list('packs/RU'),
            ),
        )
        .toEqual([]);
    await app.restart();
    await expect(app.byId('notice-no-pack')).toBeVisible();
});
