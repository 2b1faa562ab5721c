import { expect } from '@playwright/test';
import { BYTES_PER_MB } from '../../expo/lib/i18n/formats.js';
import { test } from './app-driver.js';
import { auditScreen } from './screen-audit.js';

const idsOf = (clips) => clips.map(({ id }) => id);

/** Oldest first. */
function listClips({ page }) {
    return page.evaluate(() =>
        window.farbeam.store.getState().dashcam.clips.toReversed(),
    );
}

async function allowCamera(app) {
    await app.start({ isOnline: false });
    await app.byId('drive-dashcam-button').click();
    await app.byId('camera-explainer-action').click();
}

async function recordClip(app) {
    await app.byId('dashcam-record-button').click();
    await expect(app.byId('recording-timer')).toHaveText(/REC (?!0:0[01])/);
    await app.byId('dashcam-stop-button').click();
    await app.page.waitForFunction(
        () => window.farbeam.store.getState().dashcam.takes.length === 0,
    );

    return (await listClips(app)).at(-1);
}

/** The fake camera's picture compresses so well that a megabyte of it takes a minute or more. */
function padNewClips({ page }, sizeBytes) {
    return page.evaluate((size) => {
        const { files } = window.farbeam.tools;
        const { adopt } = files;

        files.adopt = async (uri, name) => {
            await adopt(uri, name);

            const video = await files.read(name);

            await files.write(
                name,
                new Blob([video, new Uint8Array(size)]).slice(0, size),
            );
        };
    }, sizeBytes);
}

test('check 9: at the storage cap the oldest unprotected clip is deleted, and the protected one still plays after a reload', async ({
    app,
    page,
}) => {
    await allowCamera(app);

    const protectedClip = await recordClip(app);

    await app.byId('clip-row').click();
    await app.byId('clip-protect-button').click();
    await expect(app.byId('clip-protection')).toContainText('Protected');
    await app.byId('back-button').click();
    await app.changeSettings({ storageCapMB: 1 });
    await padNewClips(
        app,
        Math.floor((BYTES_PER_MB - protectedClip.sizeBytes) / 2),
    );

    const oldestUnprotected = await recordClip(app);
    const newer = await recordClip(app);

    await expect(app.byId('dashcam-storage')).toContainText('3 clips');

    const newest = await recordClip(app);

    await app.restart();
    expect(idsOf(await listClips(app))).toEqual(
        idsOf([protectedClip, newer, newest]),
    );
    expect(
        await page.evaluate(
            (name) => window.farbeam.tools.files.exists(name),
            oldestUnprotected.fileUri,
        ),
    ).toBe(false);

    await app.byId('drive-dashcam-button').click();
    await app.byId('clip-row').filter({ hasText: 'Protected' }).click();

    const video = app.byId('clip-player').locator('video');

    await video.evaluate((element) => element.play());
    await expect(video).toHaveJSProperty('ended', true);
    await expect(video).toHaveJSProperty('videoWidth', 640);
});

test('recording goes on behind Drive, pauses in the background, and "Keep this" protects two clips', async ({
    app,
}) => {
    await allowCamera(app);
    await app.byId('dashcam-record-button').click();
    await expect(app.byId('recording-timer')).toBeVisible();
    expect(await app.byId('camera-view').boundingBox()).toEqual(
        await app.byId('viewfinder').boundingBox(),
    );

    await app.goTo('drive');
    await expect(app.byId('recording-mark')).toBeVisible();
    await expect(app.byId('recording-timer')).toBeHidden();

    await app.setDevice({ isInForeground: false });
    await expect.poll(() => listClips(app)).toHaveLength(1);
    await app.setDevice({ isInForeground: true });
    await expect(app.byId('recording-background')).toContainText(
        'only while it is on screen',
    );
    await expect(app.byId('recording-mark')).toBeVisible();

    await app.byId('drive-dashcam-button').click();
    await app.byId('dashcam-keep-button').click();
    await expect(app.byId('dashcam-keep-button')).toHaveText('Kept');
    expect(await auditScreen(app.page)).toEqual([]);
    await app.byId('dashcam-stop-button').click();
    await expect(app.byId('clip-row')).toHaveText([/Protected/, /Protected/]);
});

test('a clip is shared as a file, and deleted only after a question', async ({
    app,
    page,
}) => {
    await allowCamera(app);
    await recordClip(app);
    await app.byId('clip-row').click();

    const [download] = await Promise.all([
        page.waitForEvent('download'),
        app.byId('clip-share-button').click(),
    ]);

    expect(download.suggestedFilename()).toMatch(/^\d{4}-.*\.webm$/);
    expect(await auditScreen(app.page)).toEqual([]);

    await app.byId('clip-delete-button').click();
    await app.byId('confirm-cancel-button').click();
    expect(await listClips(app)).toHaveLength(1);

    await app.byId('clip-delete-button').click();
    await app.byId('confirm-yes-button').click();
    await expect(app.byId('clips-empty')).toBeVisible();
});

test('a denied camera or microphone is explained with a link to the system settings', async ({
    app,
    page,
}) => {
    const setAccess = (changes) =>
        page.evaluate(
            (values) => window.farbeam.tools.recorder.access.set(values),
            changes,
        );

    await app.start({ isOnline: false });
    await setAccess({ camera: 'denied', microphone: 'denied' });
    await app.changeSettings({ dashcamSound: true });
    await app.byId('drive-dashcam-button').click();
    await expect(app.byId('camera-explainer')).toContainText(
        'The camera is not allowed',
    );
    await app.byId('camera-explainer-action').click();

    await app.setDevice({ isInForeground: false });
    await setAccess({ camera: 'granted' });
    await app.setDevice({ isInForeground: true });
    await app.byId('microphone-explainer-action').click();
    expect(await page.evaluate(() => window.farbeam.device.requests)).toEqual([
        'app settings',
        'app settings',
    ]);

    await recordClip(app);
    await expect(app.byId('clip-row')).toHaveCount(1);
});
