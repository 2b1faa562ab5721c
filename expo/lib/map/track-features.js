import { boundsAround, boundsOf } from '@farbeam/functions/shared/geometry.js';
import { SECOND_MS } from '@farbeam/functions/shared/time.js';
import simplify from 'simplify-js';
import { lineFeature, pointFeature } from './geojson.js';
import { projectionAt } from './mercator.js';

// A line is true to one screen point at this zoom, which is about a metre and a half.
const { xOf, yOf } = projectionAt(15);
const LEAST_MARGIN_M = 100;

function linesOf(kind, points, isJoined) {
    const runs = [];

    for (let index = 1; index < points.length; index += 1) {
        const previous = points[index - 1];

        if (!isJoined(previous, points[index])) continue;
        if (runs.at(-1)?.at(-1) !== previous) runs.push([previous]);

        runs.at(-1).push(points[index]);
    }

    return runs.map((run) =>
        lineFeature(
            simplify(
                run.map(({ lat, lon }) => ({
                    lat,
                    lon,
                    x: xOf(lon),
                    y: yOf(lat),
                })),
            ),
            { kind },
        ),
    );
}

/** Tells whether a step lies within an event. Steps must be asked about in the order they were driven. */
function createSpeedingCheck(speedingEvents) {
    const spans = speedingEvents
        .map(({ durationS, startedAt }) => {
            const fromMs = Date.parse(startedAt);

            // Durations are rounded to the second.
            return { fromMs, toMs: fromMs + (durationS + 0.5) * SECOND_MS };
        })
        .sort((a, b) => a.fromMs - b.fromMs);
    let current = 0;

    return (from, to) => {
        while (spans[current]?.toMs < to.t) current += 1;

        return to.link === 'step' && spans[current]?.fromMs <= from.t;
    };
}

/** A trip's lines, by `kind`. A jump is not drawn. */
export function trackFeatures(points, speedingEvents) {
    return [
        ...linesOf(
            'gap',
            points,
            (_, { link }) => link === 'gap' || link === 'halt',
        ),
        ...linesOf('driven', points, (_, { link }) => link === 'step'),
        ...linesOf('speeding', points, createSpeedingCheck(speedingEvents)),
    ];
}

export function trackEnds(points) {
    return [
        pointFeature(points[0], { image: 'track-start' }),
        pointFeature(points.at(-1), { image: 'track-end' }),
    ];
}

/** With a margin, so that a track of one spot does not zoom the map all the way in. */
export function trackBounds(points) {
    const [west, south, east, north] = boundsOf(points);

    return [
        ...boundsAround({ lat: south, lon: west }, LEAST_MARGIN_M).slice(0, 2),
        ...boundsAround({ lat: north, lon: east }, LEAST_MARGIN_M).slice(2),
    ];
}
