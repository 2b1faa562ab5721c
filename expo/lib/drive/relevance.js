import {
    bearingTo,
    degreesApart,
    metresBetween,
} from '@farbeam/functions/shared/geometry.js';

const CONE_DEGREES = 30;
const DIRECTION_DEGREES = 45;
const HIGHWAY_ABOVE_KMH = 80;
const BEYOND_WARNING_M = 100;

export function warnDistanceM(speedKmh, settings) {
    return speedKmh > HIGHWAY_ABOVE_KMH
        ? settings.warnDistanceHighwayM
        : settings.warnDistanceCityM;
}

/** How far from the car a hazard can still matter. Beyond it, an approach is over. */
export function reachM(settings) {
    return (
        Math.max(settings.warnDistanceHighwayM, settings.warnDistanceCityM) +
        BEYOND_WARNING_M
    );
}

export function appliesToHeading({ bothDirections, direction }, heading) {
    return (
        bothDirections ||
        direction === null ||
        degreesApart(direction, heading) <= DIRECTION_DEGREES
    );
}

/** A hazard as seen from the car. */
export function sight(position, hazard) {
    const offDegrees = degreesApart(
        bearingTo(position, hazard),
        position.heading,
    );

    return {
        distanceM: metresBetween(position, hazard),
        hazard,
        isAhead: offDegrees < 90,
        isInCone: offDegrees <= CONE_DEGREES,
    };
}
