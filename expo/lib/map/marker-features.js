import { metresBetween } from '@farbeam/functions/shared/geometry.js';
import { minBy } from 'es-toolkit';
import { pointFeature, toPlace } from './geojson.js';

/** One hazard, drawn at `place`. Properties name the images that its layers draw. */
export function hazardFeature(hazard, place = hazard) {
    const {
        bothDirections,
        direction = null,
        id,
        lat,
        lon,
        source = 'official',
        type,
    } = hazard;

    return pointFeature(place, {
        count: 1,
        id,
        lat,
        lon,
        type,
        ...(source !== 'official' && { source }),
        ...(direction !== null && {
            direction,
            wedge: bothDirections ? 'two-way' : 'one-way',
        }),
    });
}

// Counts are spelled in images: text needs Mapbox's fonts, and a font that is not cached blanks the source offline.
function spell(count) {
    const label =
        count < 1000
            ? `${count}`
            : `${Math.min(999, Math.round(count / 1000))}k`;

    return Object.fromEntries([
        ['capsule', `capsule-${label.length}`],
        ...[...label].map((character, index) => [
            `digit${index}`,
            `digit-${character}`,
        ]),
    ]);
}

/** Hazards around `lat` and `lon`, drawn as one counted marker at `place`. */
export function clusterFeature({ count, lat, lon, type }, place) {
    return pointFeature(place, {
        count,
        lat,
        lon,
        type,
        ...(count > 1 && spell(count)),
    });
}

/** A finger covers several markers, or another marker's wedge. */
export function nearestFeature(features, place) {
    return minBy(features, ({ geometry }) =>
        metresBetween(toPlace(geometry.coordinates), place),
    );
}
