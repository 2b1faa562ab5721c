import { expect } from '@playwright/test';
import { buildSampleDrives } from '../../dev/samples/sample-drives.js';
import { SAMPLE_ORIGINS } from '../../dev/samples/sample-places.js';
import { reportAsStranger } from '../../dev/samples/sample-report.js';
import { createCar } from '../../dev/simulator/scripted-car.js';
import { connectFirebase } from '../../functions/connect-firebase.js';
import { countryDocument } from '../../functions/packs/country-documents.js';
import { movePoint } from '../../functions/shared/geometry.js';
import { driveApp, test } from './app-driver.js';
import {
    emulators,
    parkUntilReportArrives,
    signUp,
} from './community-steps.js';
import { renderedFeatures, screenPoint } from './map-driver.js';

/** The commute's place for a report, with no sample hazard near it. */
function reportPlace(country) {
    return buildSampleDrives(country).commute.marks.report;
}

function carBefore(place, distanceM) {
    return createCar({
        ...movePoint(place, place.heading, -distanceM),
        heading: place.heading,
        t: 0,
    });
}

async function startSignedIn(app, region) {
    await app.start({ region });
    await app.goTo('account');
    await signUp(app);
    await app.goTo('drive');
}

test('check 7: signed out, Report asks to sign in; signed in and offline, the report is queued and later sent', async ({
    app,
    context,
}) => {
    await app.start({ region: 'AM' });
    await app.byId('drive-report-button').click();
    await expect(app.byId('report-sign-in')).toContainText('Sign in to report');
    await app.byId('report-sign-in-button').click();
    await signUp(app);
    await app.goTo('drive');

    await context.setOffline(true);
    await app.byId('drive-report-button').click();
    await app.byId('report-police-post-button').click();
    await expect(app.byId('report-outcome')).toContainText('Report queued');
    await app.byId('report-done-button').click();

    await app.byId('drive-report-button').click();
    await app.byId('report-mobile-camera-button').click();
    await expect(app.byId('report-problem')).toContainText('once a minute');
    await app.byId('report-sheet-close').click();

    await app.goTo('account');
    await expect(app.byId('outbox-report-state')).toHaveText('Queued');

    await context.setOffline(false);
    await expect(app.byId('outbox-report-state')).toHaveText('Sent');
    await expect(app.byId('account-reports')).toHaveText('1');
});

test('check 11: feedback with a 5-character message is not sent, and a longer one is', async ({
    app,
    page,
}) => {
    const sent = [];

    page.on(
        'request',
        (request) =>
            request.url().endsWith('/sendFeedback') &&
            sent.push(request.postDataJSON()),
    );
    await app.start();
    await app.goTo('more');
    await app.byId('feedback-message').fill('Hello');
    await app.byId('feedback-send-button').click();

    await expect(app.byId('feedback-message-error')).toHaveText(
        'Write between 10 and 2000 characters.',
    );
    await expect(app.byId('feedback-message')).toHaveValue('Hello');

    await app.byId('feedback-topic').selectOption('idea');
    await app.byId('feedback-message').fill('Hello, please add Estonia.');
    await app.byId('feedback-send-button').click();

    await expect(app.byId('outbox-feedback-state')).toHaveText('Sent');
    await expect(app.byId('feedback-message')).toHaveValue('');
    expect(sent).toEqual([
        {
            contact: null,
            id: expect.any(String),
            message: 'Hello, please add Estonia.',
            topic: 'idea',
        },
    ]);
});

test('one driver reports, another is warned and confirms, and the reporter’s rating rises', async ({
    app: reporter,
    browser,
}) => {
    const place = reportPlace('BY');
    const follower = driveApp(await browser.newPage());
    const [first, second] = [carBefore(place, 100), carBefore(place, 400)];

    await Promise.all(
        [reporter, follower].map((app) => startSignedIn(app, 'BY')),
    );
    await reporter.drive([...first.drive(36, 100), ...first.stand(3)]);
    await reporter.byId('drive-report-button').click();
    await reporter.byId('report-police-post-button').click();
    await expect(reporter.byId('report-outcome')).toContainText('Report sent');
    await reporter.byId('report-done-button').click();
    await reporter.goTo('account');
    await expect(reporter.byId('account-rating')).toHaveText('1');

    await parkUntilReportArrives(follower);
    await follower.drive([...second.drive(54, 500), ...second.stand(3)]);
    expect(await follower.spoken()).toEqual(['Police post, in 300 metres.']);
    await follower.byId('still-there-confirm-button').click();
    await expect(follower.byId('still-there')).toBeHidden();
    await follower.goTo('account');
    await expect(follower.byId('outbox-vote-state')).toHaveText('Sent');

    await reporter.goTo('rating');
    await expect(reporter.byId('rating-own-points')).toHaveText('2');
    await reporter.byId('rating-period-all-time').click();
    await expect(reporter.byId('rating-own-row')).toContainText(/You2$/);
    expect(await reporter.spoken()).toEqual([]);
    expect(follower.problems).toEqual([]);
    await follower.page.close();
});

test('“Still there?” shows at the first standstill after a report, and vanishes when the car moves', async ({
    app,
}) => {
    const place = reportPlace('GE');
    const car = carBefore(place, 200);

    await reportAsStranger(emulators(), place);
    await startSignedIn(app, 'GE');
    await parkUntilReportArrives(app);
    await app.drive([...car.drive(54, 400), ...car.stand(3)]);
    await expect(app.byId('still-there')).toContainText(
        'Police post. Still there?',
    );

    await app.driveOn(car.run(20, 60));
    await expect(app.byId('drive-speed')).toHaveText('20');
    await expect(app.byId('still-there')).toBeHidden();
});

test('a report shows on the map, where a driver signs in and dismisses it once', async ({
    app,
    page,
}) => {
    const place = { ...movePoint(SAMPLE_ORIGINS.AZ, 270, 200), heading: 0 };

    async function openReport() {
        await app.goTo('map');
        await expect
            .poll(() => renderedFeatures(page, 'hazard-map', 'hazard-markers'))
            .toContainEqual(
                expect.objectContaining({
                    properties: expect.objectContaining({
                        source: 'community',
                    }),
                }),
            );

        const { x, y } = await screenPoint(page, 'hazard-map', place);

        await page.mouse.click(x, y);
    }

    await reportAsStranger(emulators(), place);
    await app.start({ region: 'AZ' });
    await parkUntilReportArrives(app);
    await openReport();
    await app.byId('hazard-sign-in-button').click();
    await signUp(app);
    await openReport();
    await app.byId('hazard-dismiss-button').click();

    await expect(app.byId('hazard-vote-state')).toHaveText(
        'Your vote is counted.',
    );
    await expect(app.byId('hazard-dismiss-count')).toHaveText('1');
    await expect(app.byId('hazard-confirm-button')).toBeDisabled();
});

test('in a country whose reports are switched off, Report says so', async ({
    app,
}) => {
    const { db } = connectFirebase();

    await countryDocument(db, 'UA').update({ reportsOff: true });
    await app.start({ region: 'UA' });
    await app.byId('drive-report-button').click();

    await expect(app.byId('report-problem')).toHaveText(
        'Community reports are switched off in this country.',
    );
    await expect(app.byId('report-police-post-button')).toBeDisabled();
});
