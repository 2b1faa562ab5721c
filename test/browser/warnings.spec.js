import { expect } from '@playwright/test';
import { buildSampleDrives } from '../../dev/samples/sample-drives.js';
import { createCar } from '../../dev/simulator/scripted-car.js';
import { movePoint } from '../../functions/shared/geometry.js';
import { test } from './app-driver.js';

const { city, commute, tunnel } = buildSampleDrives('RU');
const [camera] = city.hazards;

/** A car `distanceM` along the camera's road (negative is before it), facing `turnDegrees` off its direction. */
function carAt(distanceM, turnDegrees = 0) {
    return createCar({
        ...movePoint(camera, camera.direction, distanceM),
        heading: camera.direction + turnDegrees,
        t: 0,
    });
}

test('check 2: offline at 70 in a 60 zone, the voice warns at 300 m and again at 100 m', async ({
    app,
    context,
}) => {
    const car = carAt(-440);

    await app.start();
    await context.setOffline(true);

    await app.drive(car.run(70, 7));
    expect(await app.spoken()).toEqual([]);

    await app.drive(car.run(70, 10));
    expect(await app.spoken()).toEqual([
        expect.stringMatching(/^Speed camera.* in 300 metres\. Limit 60\.$/),
    ]);
    await expect(app.byId('drive-limit')).toHaveText('60');
    await expect(app.byId('hazard-card-distance')).toHaveText('110 m');

    await app.drive(car.run(70, 1));
    expect((await app.spoken()).slice(1)).toEqual(['Slow down! Limit 60.']);

    await app.drive(car.run(70, 10));
    expect(await app.spoken()).toHaveLength(2);
    await expect(app.byId('hazard-card')).toBeHidden();
});

test('check 3: a camera behind the car, or for the opposite direction, is silent', async ({
    app,
}) => {
    await app.start();
    await app.drive(carAt(20).drive(70, 250));
    await app.drive(carAt(400, 180).drive(70, 600));
    expect(await app.spoken()).toEqual([]);

    await app.drive(carAt(-200).drive(50, 50));
    expect(await app.spoken()).toHaveLength(1);
});

test('check 8: the HUD is mirrored on black, stays awake, keeps its dimming and exits on a tap', async ({
    app,
    page,
}) => {
    const awakeTags = () =>
        page.evaluate(() => [...window.farbeam.device.awakeTags]);

    await app.start();
    await app.goTo('settings');
    await app.byId('setting-hud-brightness-percent-decrease').click();
    await app.restart();
    await app.byId('drive-hud-button').click();
    await app.drive(carAt(-400).drive(72, 200));

    await expect(app.byId('hud-mirror')).toHaveCSS(
        'transform',
        'matrix(-1, 0, 0, 1, 0, 0)',
    );
    await expect(app.byId('hud-mirror')).toHaveCSS('opacity', '0.8');
    await expect(app.byId('hud-screen')).toHaveCSS(
        'background-color',
        'rgb(0, 0, 0)',
    );
    await expect(app.byId('hud-mirror')).toContainText(/200m60Speed camera/);
    expect(await awakeTags()).toEqual(['hud']);

    await app.byId('hud-screen').click();
    await expect(app.byId('drive-speed')).toBeVisible();
    expect(await awakeTags()).toEqual([]);
});

test('check 10: with "While using" the background is silent, and a banner explains it on return', async ({
    app,
}) => {
    await app.start();
    await app.setDevice({ permission: 'whileUsing' });
    await app.restart();
    await expect(app.byId('notice-while-using')).toBeVisible();

    await app.setDevice({ isInForeground: false });
    await app.drive(carAt(-400).drive(70, 500));
    await app.setDevice({ isInForeground: true });

    await expect(app.byId('notice-was-paused')).toContainText(
        /Background warnings are off.*While using/,
    );
    expect(await app.spoken()).toEqual([]);

    await app.byId('notice-was-paused-action').click();
    await expect(app.byId('notice-was-paused')).toBeHidden();
    await app.setDevice({ isInForeground: false });
    await app.drive(carAt(-400).drive(50, 200));
    expect(await app.spoken()).toHaveLength(1);
});

test('check 12: a lane camera is announced and shown with its lanes', async ({
    app,
}) => {
    await app.start();
    await app.drive(carAt(-400).drive(50, 200));

    expect(await app.spoken()).toEqual([
        'Speed camera, lanes 1–2, in 300 metres. Limit 60.',
    ]);
    await expect(app.byId('hazard-card')).toContainText('Lanes 1–2');
    await expect(app.byId('hazard-card')).toHaveCSS('border-radius', '18px');
});

test('the toggle stops and restarts warnings, and mute keeps them on screen', async ({
    app,
}) => {
    await app.start();
    await app.byId('drive-toggle-button').click();
    await expect(app.byId('calm-card')).toHaveText('Warnings are off');
    await app.drive(city.fixes.slice(0, 12));
    await expect(app.byId('hazard-card')).toBeHidden();

    await app.byId('drive-mute-button').click();
    await app.byId('drive-toggle-button').click();
    await app.drive(city.fixes.slice(12, 15));
    await expect(app.byId('hazard-card')).toBeVisible();
    expect(await app.spoken()).toEqual([]);
});

test('a tunnel is reported as lost GPS, and the camera after it is still announced', async ({
    app,
}) => {
    await app.start();
    await app.drive(tunnel.fixes.slice(0, 45));

    expect((await app.spoken()).slice(1)).toEqual([
        'No GPS. Warnings are paused.',
        'Speed camera, in 300 metres. Limit 70.',
    ]);
});

for (const [permission, title] of [
    ['denied', 'Location is not allowed'],
    ['approximate', 'Precise location is off'],
]) {
    test(`${permission} location blocks Drive with a way to the system settings`, async ({
        app,
        page,
    }) => {
        await app.start();
        await app.setDevice({ permission });
        await app.restart();
        await expect(app.byId('location-explainer')).toContainText(title);
        await app.byId('location-remedy-button').click();

        expect(
            await page.evaluate(() => window.farbeam.device.requests),
        ).toEqual(['app settings']);
    });
}

test('an average-speed section shows its limit, average and distance on Drive and the HUD', async ({
    app,
}) => {
    await app.start();
    await app.drive(commute.fixes.slice(0, 58));
    await app.driveOn(commute.fixes.slice(58));

    await expect(app.byId('section-limit')).toHaveText('90');
    await expect(app.byId('section-card')).toContainText(
        /Average too high1[01]\dTo go\d/,
    );

    await app.byId('drive-hud-button').click();
    await expect(app.byId('hud-section')).toContainText(/Ø\d+90Average/);

    await app.page.evaluate(() =>
        window.farbeam.player.set({ rate: Infinity }),
    );
    await expect(app.byId('hud-section')).toBeHidden();
    await expect
        .poll(async () => (await app.spoken()).slice(1, 3))
        .toEqual([
            'Your average speed is too high. Limit 90.',
            expect.stringMatching(/^End of section\. Your average was 8\d\.$/),
        ]);
});

test('a language chosen in Settings changes screens and voice, and one with no voice borrows another', async ({
    app,
    page,
}) => {
    await app.start();
    await app.goTo('settings');
    await app.byId('setting-audio-route-bluetooth').click();
    await expect(app.byId('audio-route-hint')).toContainText(
        'Select the stereo’s Bluetooth input',
    );
    await app.byId('setting-language-ru').click();
    await expect(app.byId('settings-screen')).toContainText('Настройки');
    await app.byId('test-voice-button').click();
    await expect.poll(app.spoken).toEqual([expect.stringMatching(/[а-я]/)]);

    await page.evaluate(() =>
        window.farbeam.tools.speech.captions.set({ voiceTags: ['en-US'] }),
    );
    await app.setDevice({ isInForeground: false });
    await app.setDevice({ isInForeground: true });
    await app.goTo('drive');
    await expect(app.byId('notice-other-voice')).toContainText('English');
    await app.drive(carAt(-400).drive(50, 200));
    expect((await app.spoken())[1]).toMatch(/^Speed camera/);
});
