import { expect } from '@playwright/test';
import { buildSampleDrives } from '../../dev/samples/sample-drives.js';
import { test } from './app-driver.js';
import { mapCamera } from './map-driver.js';

const { city } = buildSampleDrives('RU');

// Runs in the page, as React's developer tools do, and notes the topmost component of each re-rendered subtree.
function watchRenders() {
    const PERFORMED_WORK = 1;

    function visit(fiber) {
        for (
            let child = fiber.child;
            child && fiber.child !== fiber.alternate?.child;
            child = child.sibling
        ) {
            if (child.flags & PERFORMED_WORK) {
                window.rendered.add(
                    (child.type.type ?? child.type.render ?? child.type).name,
                );
            } else visit(child);
        }
    }

    window.rendered = new Set();
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        inject: () => 1,
        onCommitFiberRoot: (id, root) => visit(root.current),
        supportsFiber: true,
    };
}

test('a fix re-renders only what shows it', async ({ app, page }) => {
    async function renderedByFixes(settle) {
        await app.drive(city.fixes.slice(0, 9));
        await settle?.();
        await page.waitForTimeout(1000);
        await page.evaluate(() => window.rendered.clear());
        await app.drive([{ ...city.fixes[9], speedKmh: 66 }]);

        return page.evaluate(() => [...window.rendered].sort());
    }

    await page.addInitScript(watchRenders);
    await app.start();
    expect(await renderedByFixes()).toEqual(['HazardCard', 'Speed', 'Ticks']);
    await app.goTo('map');
    expect(await renderedByFixes(() => mapCamera(page, 'hazard-map'))).toEqual([
        'CarSource',
    ]);
    await app.goTo('settings');
    expect(await renderedByFixes()).toEqual([]);
});
