import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { readDrive } from '../../dev/replay/read-drive.js';
import { buildSampleDrives } from '../../dev/samples/sample-drives.js';
import { createCar } from '../../dev/simulator/scripted-car.js';
import { movePoint } from '../../functions/shared/geometry.js';
import { test } from './app-driver.js';
import { renderedFeatures } from './map-driver.js';

const { city, commute, tunnel } = buildSampleDrives('RU');
const [camera] = city.hazards;

function speedPastCamera() {
    const car = createCar({
        ...movePoint(camera, camera.direction, -700),
        heading: camera.direction,
        t: 0,
    });

    return [...car.drive(60, 420), ...car.run(68, 5), ...car.run(57, 25)];
}

function park(app) {
    return app.page.evaluate(() => window.farbeam.player.wait(310));
}

async function parkAndOpenTrip(app) {
    await park(app);
    await app.goTo('trips');
    await app.byId('trip-row').click();
}

async function expectDrawn(page, layerId, mapId = 'trip-map') {
    await expect
        .poll(async () => (await renderedFeatures(page, mapId, layerId)).length)
        .toBeGreaterThan(0);
}

test('check 4: 2 km at 20 km/h and five minutes parked make one finished trip with its track', async ({
    app,
    page,
}) => {
    await app.start();
    await app.goTo('trips');
    await expect(app.byId('trips-empty')).toContainText(
        'No trips yet — start driving.',
    );

    await app.drive(
        createCar({ heading: 200, lat: 55.74, lon: 37.6, t: 0 }).drive(
            20,
            2000,
            60,
        ),
    );
    await expect(app.byId('open-trip-row')).toBeVisible();
    await park(app);

    await expect(app.byId('open-trip-row')).toBeHidden();
    await expect(app.byId('trip-row')).toHaveText(
        /6\smin · up to 20\skm\/h\sNo speeding2\skm$/,
    );
    await app.restart();
    await app.goTo('trips');
    await app.byId('trip-row').click();
    await expectDrawn(page, 'track-line');
    expect(await renderedFeatures(page, 'trip-map', 'track-speeding')).toEqual(
        [],
    );

    await app.byId('trip-delete-button').click();
    await app.byId('confirm-yes-button').click();
    await expect(app.byId('trips-empty')).toBeVisible();
});

test('check 5: 68 for 5 s at limit 60 and tolerance 5 is one event, red on the map', async ({
    app,
    page,
}) => {
    await app.start();
    await app.goTo('settings');

    for (let press = 0; press < 5; press += 1) {
        await app.byId('setting-tolerance-kmh-increase').click();
    }

    await app.drive(speedPastCamera());
    await parkAndOpenTrip(app);

    await expect(app.byId('speeding-row')).toHaveText(
        /^60\d\d:\d\d:\d\d8\skm\/h over, for 5\ss68\skm\/h$/,
    );
    await expect(page.getByTestId('speed-chart-limit')).toHaveAttribute(
        'd',
        /^M/,
    );
    await expectDrawn(page, 'track-speeding');

    await app.byId('speeding-row').click();
    await expectDrawn(page, 'track-focus');
});

test('a tunnel is drawn as a gap, and the shared GPX file holds the drive', async ({
    app,
    page,
}) => {
    await app.start();
    await app.drive(tunnel.fixes);
    await parkAndOpenTrip(app);
    await expect(app.byId('trip-gap-notice')).toContainText('1 gap');
    await expectDrawn(page, 'track-gap');

    const [download] = await Promise.all([
        page.waitForEvent('download'),
        app.byId('trip-share-button').click(),
    ]);
    const fixes = readDrive(await readFile(await download.path(), 'utf8'));

    expect(fixes.filter(({ speedKmh }) => speedKmh > 0)).toHaveLength(
        tunnel.fixes.length,
    );
});

test('"Not my road" removes the speeding, silences the next pass, and can be undone in Settings', async ({
    app,
}) => {
    const alongFrontageRoad = commute.fixes.slice(125, 195);

    await app.start();
    await app.drive(alongFrontageRoad);
    await parkAndOpenTrip(app);
    await expect(app.byId('trip-list-speedingEvents')).toHaveText(
        'Speeding · 1',
    );
    await app.byId('trip-list-warnings').click();
    await app.byId('not-my-road-button').click();

    await expect(app.byId('silenced-badge')).toBeVisible();
    await expect(app.byId('trip-list-speedingEvents')).toHaveText(
        'Speeding · 0',
    );

    await app.restart();
    await app.drive(alongFrontageRoad);
    expect(await app.spoken()).toEqual([]);

    await app.goTo('settings');
    await app.byId('silence-undo-button').click();
    await app.drive(alongFrontageRoad);
    expect(await app.spoken()).toEqual([
        'Speed camera, in 300 metres. Limit 40.',
    ]);
});

test('ticket lookup finds the place, speed, camera and clip of a moment', async ({
    app,
    page,
}) => {
    await app.start();
    await app.goTo('dashcam');
    await app.byId('camera-explainer-action').click();
    await app.byId('dashcam-record-button').click();
    await expect(app.byId('recording-timer')).toHaveText(/REC (?!0:0[01])/);
    await app.drive(speedPastCamera());

    const [date, time] = await page.evaluate(() =>
        new Date(window.farbeam.tools.clock.now() - 13_000)
            .toLocaleString('de-DE')
            .split(', '),
    );

    await app.byId('dashcam-stop-button').click();
    await expect(app.byId('clip-row')).toBeVisible();
    await park(app);
    await app.goTo('trips');
    await app.byId('ticket-lookup-row').click();
    await app.byId('ticket-submit-button').click();
    await expect(app.byId('ticket-time-input-error')).toBeVisible();

    await app.byId('ticket-date-input').fill(date);
    await app.byId('ticket-time-input').fill(time);
    await app.byId('ticket-submit-button').click();

    await expect(app.byId('ticket-speed')).toHaveText('57 km/h');
    await expect(app.byId('ticket-camera')).toHaveText(/^Speed camera.*60$/);
    await expectDrawn(page, 'track-focus', 'ticket-map');
    await app.byId('moment-clip-protect-button').click();
    await expect(app.byId('moment-clip')).toContainText('Protected');

    await app.byId('ticket-date-input').fill('1.1.2020');
    await app.byId('ticket-submit-button').click();
    await expect(app.byId('ticket-nothing')).toContainText(
        'No trip was recorded',
    );
});
