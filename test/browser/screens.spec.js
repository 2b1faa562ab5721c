// Tours every screen. With SCREENSHOTS=folder it also takes the wider set of looks, and saves a picture of each.
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { test } from './app-driver.js';
import { auditScreen } from './screen-audit.js';
import { TOUR } from './screen-tour.js';

const { SCREENSHOTS } = process.env;
const SMALL = { height: 568, width: 320 };
const LARGE = { height: 932, width: 430 };
const LOOKS = [
    { colorScheme: 'light', locale: 'de', viewport: SMALL },
    { colorScheme: 'dark', locale: 'fi', viewport: SMALL },
    ...(SCREENSHOTS
        ? [
              { colorScheme: 'light', locale: 'en', viewport: LARGE },
              { colorScheme: 'dark', locale: 'en', viewport: LARGE },
              { colorScheme: 'light', locale: 'ru', viewport: SMALL },
              { colorScheme: 'dark', locale: 'uk', viewport: SMALL },
              {
                  colorScheme: 'light',
                  locale: 'en',
                  viewport: { height: 360, width: 780 },
              },
          ]
        : []),
];
// Long enough for a sheet or the drawer to come to rest, and with pictures for the map to draw.
const SETTLE_MS = SCREENSHOTS ? 1200 : 350;

for (const options of LOOKS) {
    const lookName = `${options.locale}-${options.colorScheme}-${options.viewport.width}`;

    test.describe(() => {
        test.use(options);

        test(`every screen is accessible and unclipped in ${lookName}`, async ({
            app,
            page,
        }) => {
            const faults = [];
            let count = 0;

            async function look(name, readyId) {
                if (readyId) await expect(app.byId(readyId)).toBeVisible();

                await page.waitForTimeout(SETTLE_MS);
                count += 1;

                if (SCREENSHOTS) {
                    await page.screenshot({
                        path: join(
                            SCREENSHOTS,
                            lookName,
                            `${String(count).padStart(2, '0')}-${name}.png`,
                        ),
                    });
                }

                faults.push(
                    ...(await auditScreen(page)).map(
                        (fault) => `${name}: ${fault}`,
                    ),
                );
            }

            async function press(...testIds) {
                for (const testId of testIds) {
                    await app.byId(testId).first().click();
                }
            }

            test.slow();

            for (const tour of TOUR) await tour({ app, look, press });

            expect(faults).toEqual([]);
        });
    });
}
