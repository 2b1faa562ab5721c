// Each part walks on from the last, and calls `look(name, readyId)` at every screen or state.
import { buildSampleDrives } from '../../dev/samples/sample-drives.js';
import { DAY_MS } from '../../functions/shared/time.js';
import { signUp } from './community-steps.js';
import { mapCamera, screenPoint } from './map-driver.js';

const { city, commute } = buildSampleDrives('DE');

async function tourOnboarding({ app, look, press }) {
    await app.open();
    await look('safety', 'onboarding-screen');
    await press('onboarding-next-button');
    await look('location');
    await press('location-remedy-button');
    await look('location-while-using', 'onboarding-next-button');
    await press('onboarding-next-button');
    await look('battery');
    await press('onboarding-next-button', 'region-DE');
    await look('region');
    await press('onboarding-next-button');
    await app.untilPackIsReady('DE');
}

async function tourDriving({ app, look, press }) {
    await look('drive-standing', 'notice-while-using');
    await press('notice-while-using-action');
    await app.goTo('trips');
    await look('trips-empty');
    await app.goTo('drive');

    for (const [name, fixes] of [
        ['warning', city.fixes.slice(0, 10)],
        ['section', commute.fixes.slice(0, 55)],
    ]) {
        await app.drive(fixes.slice(0, -2));
        await app.driveOn(
            (name === 'warning' ? city : commute).fixes.slice(fixes.length - 2),
        );
        await look(`drive-${name}`);
        await press('drive-hud-button');
        await look(`hud-${name}`, 'hud-screen');
        await press('hud-screen');
    }

    await app.drive(commute.fixes.slice(0, 200));
    await app.page.evaluate(() => window.farbeam.player.wait(310));
}

async function tourTrips({ app, look, press }) {
    await app.goTo('trips');
    await look('trips');
    await press('trip-row');
    await mapCamera(app.page, 'trip-map');
    await look('trip', 'speed-chart');
    await press('trip-list-warnings');
    await app.byId('not-my-road-button').scrollIntoViewIfNeeded();
    await look('trip-warnings');
    await press('not-my-road-button', 'trip-delete-button');
    await look('confirm');
    await press('confirm-cancel-button', 'back-button', 'ticket-lookup-row');

    const [date, time] = await app.page.evaluate(() =>
        new Date(window.farbeam.tools.clock.now() - 380_000)
            .toLocaleString('de-DE')
            .split(', '),
    );

    await app.byId('ticket-date-input').fill(date);
    await app.byId('ticket-time-input').fill(time.slice(0, 5));
    await press('ticket-submit-button');
    await app.byId('ticket-camera').scrollIntoViewIfNeeded();
    await look('ticket');
    await press('back-button');
}

async function tourMap({ app, look, press }) {
    await app.drive(city.fixes.slice(16, 20));
    await app.goTo('map');
    await mapCamera(app.page, 'hazard-map');
    await look('map');

    const { x, y } = await screenPoint(app.page, 'hazard-map', city.hazards[0]);

    await app.page.mouse.click(x, y);
    await look('hazard', 'hazard-sheet');
    await press('hazard-sheet-close', 'map-add-button');
    await look('placing');
    await press('placing-confirm-button');
    await look('object', 'object-sheet');
    await press('object-ways-one');
    await app.byId('object-direction-dial').scrollIntoViewIfNeeded();
    await look('object-direction');
    await press('object-save-button');

    for (let step = 0; step < 4; step += 1) {
        await press('map-zoom-out-button');
        await mapCamera(app.page, 'hazard-map');
    }

    await look('map-clusters');
}

async function tourDashcam({ app, look, press }) {
    await app.goTo('dashcam');
    await look('camera-explainer', 'camera-explainer');
    await press('camera-explainer-action', 'dashcam-record-button');
    await app.page.waitForTimeout(1500);
    await look('dashcam-recording', 'dashcam-keep-button');
    await press('dashcam-keep-button', 'dashcam-stop-button');
    await look('dashcam-clips', 'clip-row');
    await press('clip-row');
    await look('clip', 'clip-screen');
    await press('back-button');
}

async function tourTheRest({ app, look, press }) {
    await app.goTo('drive');
    await press('drive-report-button');
    await look('report-signed-out', 'report-sign-in');
    await press('report-sign-in-button');
    await look('sign-in', 'account-screen');
    await signUp(app);
    await look('account');
    await app.goTo('drive');
    await press('drive-report-button');
    await look('report', 'report-sheet');
    await press('report-sheet-close');

    for (const screen of ['database', 'rating', 'settings', 'more']) {
        await app.goTo(screen);
        await look(screen);
    }

    await press('menu-button');
    await look('drawer');
}

async function tourTroubles({ app, look, press }) {
    async function reopenWith(changes) {
        await app.setDevice({ isInForeground: false, ...changes });
        await app.setDevice({ isInForeground: true });
    }

    await press('drawer-drive', 'drive-mute-button');
    await reopenWith({ isLocationOn: false, isOnline: false });
    await app.page.evaluate(
        (skipMs) => window.farbeam.tools.clock.skipTo(Date.now() + skipMs),
        2 * DAY_MS,
    );
    await look('drive-troubles', 'notice-stale');
    await press('notice-stale-action', 'pack-DE-update-button');
    await look('database-failed', 'pack-DE-error');
    await app.goTo('rating');
    await press('rating-period-all-time');
    await look('rating-failed', 'rating-failed');
    await app.goTo('drive');
    await reopenWith({ permission: 'denied' });
    await look('location-denied', 'location-explainer');
}

export const TOUR = [
    tourOnboarding,
    tourDriving,
    tourTrips,
    tourMap,
    tourDashcam,
    tourTheRest,
    tourTroubles,
];
