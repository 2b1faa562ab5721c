import { movePoint } from '@farbeam/functions/shared/geometry.js';

/** A car that gives one fix a second. Each call drives on from the last, and returns its own fixes. */
export function createCar({ heading = 0, lat, lon, t }) {
    let place = { heading, lat, lon, t };

    function run(speedKmh, seconds, turnDegrees = 0) {
        return Array.from({ length: seconds }, () => {
            const nextHeading =
                (place.heading + turnDegrees / seconds + 360) % 360;

            place = {
                ...movePoint(place, nextHeading, speedKmh / 3.6),
                heading: nextHeading,
                t: place.t + 1000,
            };

            return { ...place, accuracyM: 5, speedKmh };
        });
    }

    return {
        /** A point relative to the car, to put a hazard at. */
        ahead: (aheadM, rightM = 0) =>
            movePoint(
                movePoint(place, place.heading, aheadM),
                place.heading + 90,
                rightM,
            ),
        drive: (speedKmh, distanceM, turnDegrees) =>
            run(
                speedKmh,
                Math.round(distanceM / (speedKmh / 3.6)),
                turnDegrees,
            ),
        place: () => place,
        run,
        stand: (seconds) => run(0, seconds),
        turn(degrees) {
            place = {
                ...place,
                heading: (place.heading + degrees + 360) % 360,
            };

            return [];
        },
    };
}

export function withNoise(fixes, random, deviationM) {
    return fixes.map((fix) => ({
        ...fix,
        ...movePoint(
            movePoint(fix, 0, random.normal(deviationM)),
            90,
            random.normal(deviationM),
        ),
    }));
}
