import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toIso } from '@farbeam/functions/shared/time.js';
import { range } from 'es-toolkit';
import { createCar } from '../../../../dev/simulator/scripted-car.js';
import { trackBounds, trackFeatures } from '../track-features.js';

const newCar = () => createCar({ lat: 55.75, lon: 37.62, t: 0 });
const linked = (fixes, links = {}) =>
    fixes.map((fix, index) => ({ ...fix, link: links[index] ?? 'step' }));

/** Each line of a kind, as the indexes of its first and last point. */
function spansOf(kind, points, events = []) {
    const indexOf = ([, lat]) => points.findIndex((point) => point.lat === lat);

    return trackFeatures(points, events)
        .filter(({ properties }) => properties.kind === kind)
        .map(
            ({ geometry: { coordinates } }) =>
                `${indexOf(coordinates[0])}-${indexOf(coordinates.at(-1))}`,
        );
}

test('lost signal is drawn as a gap, and a jump not at all', () => {
    const points = linked(newCar().run(60, 20), {
        5: 'gap',
        10: 'halt',
        15: 'jump',
    });

    assert.deepEqual(spansOf('driven', points), [
        '0-4',
        '5-9',
        '10-14',
        '15-19',
    ]);
    assert.deepEqual(spansOf('gap', points), ['4-5', '9-10']);
});

test('speeding covers exactly the driven steps of each event', () => {
    const points = linked(newCar().run(60, 30), { 22: 'gap' });
    const events = [20, 3].map((index) => ({
        durationS: 5,
        startedAt: toIso(points[index].t),
    }));

    assert.deepEqual(spansOf('speeding', points, events), [
        '3-8',
        '20-21',
        '22-25',
    ]);
});

test('ten hours of road shrink to a fraction of their points, and keep their bends', () => {
    const car = newCar();
    const points = linked(
        range(300).flatMap((leg) => [
            ...car.run(70, 110),
            ...car.run(40, 10, leg % 2 ? 60 : -60),
        ]),
    );
    const { length } = trackFeatures(points, [])[0].geometry.coordinates;

    assert.equal(points.length, 36_000);
    assert.ok(length > 600 && length < 3600, `${length} points`);
});

test('a track of one point still has an area to show', () => {
    const [west, south, east, north] = trackBounds(newCar().stand(1));

    assert.ok(west < 37.62 && east > 37.62 && south < 55.75 && north > 55.75);
});
