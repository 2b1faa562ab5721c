import { expect } from '@playwright/test';
import { SAMPLES_PER_COUNTRY } from '../../dev/samples/sample-hazards.js';
import { test } from './app-driver.js';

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
