import { metresBetween } from '@farbeam/functions/shared/geometry.js';
import { ROAD_HAZARD_TYPES } from '@farbeam/functions/shared/hazard.js';
import { minBy } from 'es-toolkit';

export const CAMERA_SEARCH_M = 2000;

const NEAR_IN_TIME_MS = 5000;

/** The points within a time or, where fixes are sparse, the one nearest to it. Empty inside a gap. */
export function pointsDuring(points, { fromMs, toMs }) {
    const within = points.filter(({ t }) => t >= fromMs && t < toMs);
    const nearest = minBy(points, ({ t }) => Math.abs(t - fromMs));

    return within.length === 0 &&
        Math.abs(nearest.t - fromMs) <= NEAR_IN_TIME_MS
        ? [nearest]
        : within;
}

/** A fine names only a minute. The moment that matters in it is when the car was nearest to a camera. */
export function describeMoment(points, hazards) {
    const passes = hazards
        .filter(({ type }) => !ROAD_HAZARD_TYPES.includes(type))
        .flatMap((hazard) =>
            points.map((point) => ({
                distanceM: metresBetween(point, hazard),
                hazard,
                point,
            })),
        )
        .filter(({ distanceM }) => distanceM <= CAMERA_SEARCH_M);
    const camera = minBy(passes, ({ distanceM }) => distanceM) ?? null;

    return {
        camera,
        maxSpeedKmh: Math.max(...points.map(({ speed }) => speed)),
        point: camera?.point ?? points[0],
    };
}
