import { expect } from '@playwright/test';
import { sumBy } from 'es-toolkit';
import { buildSampleDrives } from '../../dev/samples/sample-drives.js';
import { buildSampleHazards } from '../../dev/samples/sample-hazards.js';
import { SAMPLE_ORIGINS } from '../../dev/samples/sample-places.js';
import { createCar } from '../../dev/simulator/scripted-car.js';
import { metresBetween } from '../../functions/shared/geometry.js';
import { test } from './app-driver.js';
import { mapCamera, renderedFeatures, screenPoint } from './map-driver.js';
import { auditScreen } from './screen-audit.js';

const MAP = 'hazard-map';
const [camera] = buildSampleDrives('RU').city.hazards;
const southboundCar = () =>
    createCar({ ...SAMPLE_ORIGINS.RU, heading: 180, t: 0 });

async function drawn(page, layerId = 'hazard-markers') {
    return (await renderedFeatures(page, MAP, layerId)).map(
        ({ properties }) => properties,
    );
}

async function ownMarkers(page) {
    return (await drawn(page)).filter(({ source }) => source === 'personal');
}

async function openMap(app) {
    await app.goTo('map');
    await expect
        .poll(() => drawn(app.page, 'hazard-wedges'))
        .toContainEqual(expect.objectContaining({ id: camera.id }));
}

async function tap(page, place) {
    const { x, y } = await screenPoint(page, MAP, place);

    await page.mouse.click(x, y);
}

test('check 6: an object saved by a long press is drawn, survives a restart, warns, and can be deleted', async ({
    app,
    page,
}) => {
    const car = southboundCar();
    const place = car.ahead(360);

    await app.start();
    await openMap(app);

    const { x, y } = await screenPoint(page, MAP, place);

    await page.mouse.move(x, y);
    await page.mouse.down();
    await expect(app.byId('object-sheet')).toBeVisible();
    await page.mouse.up();
    await app.byId('object-type').selectOption('wild_animals');
    await app.byId('object-note').fill('<b>Elk</b> at dusk');
    await app.byId('object-save-button').click();
    await expect
        .poll(() => ownMarkers(page))
        .toMatchObject([{ type: 'wild_animals' }]);

    const [marker] = await ownMarkers(page);

    expect(metresBetween(marker, place)).toBeLessThan(5);

    await app.restart();
    await app.drive(car.drive(50, 100));
    await expect
        .poll(app.spoken)
        .toEqual([expect.stringMatching(/^Wild animals, in 300 metres/)]);
    await openMap(app);
    expect(await ownMarkers(page)).toEqual([marker]);

    await tap(page, marker);
    await expect(app.byId('hazard-note')).toHaveText('<b>Elk</b> at dusk');
    expect(await auditScreen(page)).toEqual([]);
    await app.byId('hazard-delete-button').click();
    await app.byId('confirm-yes-button').click();
    await expect.poll(() => ownMarkers(page)).toEqual([]);

    await app.restart();
    await app.drive(southboundCar().drive(50, 200));
    expect(await app.spoken()).toEqual([]);
});

test('typing is locked while the car moves, and the draft is kept to be saved and edited', async ({
    app,
    page,
}) => {
    const note = app.byId('object-note');

    await app.start();
    await openMap(app);
    await app.byId('map-add-button').click();
    await app.byId('placing-confirm-button').click();
    await note.fill('Behind the');

    await app.driveOn(southboundCar().run(12, 120));
    await expect(app.byId('object-note-locked')).toContainText(
        'Typing is off while the car moves',
    );
    await note.pressSequentially(' hedge');
    await expect(note).toHaveValue('Behind the');

    await page.evaluate(() => window.farbeam.player.stop());
    await expect(note).toBeEditable();
    await app.byId('object-cancel-button').click();
    await app.byId('confirm-cancel-button').click();
    await app.byId('object-ways-one').click();
    await app
        .byId('object-direction-dial')
        .click({ position: { x: 140, y: 76 } });
    await app.byId('object-limit').fill('999');
    await app.byId('object-save-button').click();
    await expect(app.byId('object-limit-error')).toContainText('from 5 to 200');
    expect(await auditScreen(page)).toEqual([]);

    await app.byId('object-limit').fill('');
    await app.byId('object-save-button').click();
    await expect(page.getByTestId('object-sheet')).toHaveCount(0);
    await expect.poll(() => ownMarkers(page)).toHaveLength(1);
    await tap(page, SAMPLE_ORIGINS.RU);
    await expect(app.byId('hazard-direction')).toContainText('East');
    await app.byId('hazard-edit-button').click();
    await expect(note).toHaveValue('Behind the');
    await app.byId('object-type').selectOption('red_light');
    await app.byId('object-save-button').click();
    await expect
        .poll(() => ownMarkers(page))
        .toMatchObject([{ type: 'red_light' }]);
});

test('from afar the map counts every hazard by the chosen types, and the follow button returns to the car', async ({
    app,
    page,
}) => {
    const samples = buildSampleHazards('RU', null);
    const total = async () => sumBy(await drawn(page), ({ count }) => count);
    const follow = app.byId('map-follow-button');

    await app.start();
    await openMap(app);
    expect(await auditScreen(page)).toEqual([]);

    await app.byId(MAP).locator('canvas').press('ArrowLeft');
    await expect(follow).toHaveAccessibleName('Follow my position');
    await app.byId(MAP).evaluate(({ map }) => void map.jumpTo({ zoom: 4 }));
    await expect.poll(total).toBe(samples.length);

    await app.byId('map-filter-fixed_speed').click();
    await expect
        .poll(total)
        .toBe(samples.filter(({ type }) => type === 'fixed_speed').length);

    await tap(page, (await drawn(page, 'hazard-counts'))[0]);
    await expect.poll(async () => (await mapCamera(page, MAP)).zoom).toBe(6);

    const car = southboundCar();

    await follow.click();
    await app.drive(car.run(30, 3));
    await expect
        .poll(async () =>
            metresBetween(await mapCamera(page, MAP), car.place()),
        )
        .toBeLessThan(1);
    expect(await drawn(page, 'car-marker')).toMatchObject([{ heading: 180 }]);
});
