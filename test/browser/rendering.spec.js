import { expect } from '@playwright/test';
import { buildSampleDrives } from '../../dev/samples/sample-drives.js';
import { test } from './app-driver.js';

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
            if (child.flags & PERFORMED_WORK)
                window.rendered.add(
                    (child.type.type ?? child.type.render ?? child.type).name,
                );
            else visit(child);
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
    const fixes = city.fixes.map((fix, index) => ({
        ...fix,
        speedKmh: 68 + (index % 3),
    }));

    async function renderedByFixes() {
        await app.drive(fixes.slice(0, 8));
        await app.driveOn(fixes.slice(8, 18));
        await page.waitForTimeout(2000);
        await page.evaluate(() => window.rendered.clear());
        await page.waitForTimeout(2200);

        return page.evaluate(() => [...window.rendered].sort());
    }

    await page.addInitScript(watchRenders);
    await app.start();
    console.log(await renderedByFixes());
    await app.goTo('map');
    await renderedByFixes();
    console.log(await renderedByFixes());
    await app.goTo('settings');
    expect(await renderedByFixes()).toEqual([]);
});
