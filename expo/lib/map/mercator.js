import { clamp } from 'es-toolkit';

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_LAT = 85.05;

/** Converts between places and the screen points of a map at one zoom, counted from the world's top left. */
export function projectionAt(zoom) {
    const size = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;

    return {
        placeAt: (x, y) => ({
            lat:
                (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / size))) * 180) /
                Math.PI,
            lon: (x / size - 0.5) * 360,
        }),
        xOf: (lon) => (lon / 360 + 0.5) * size,
        yOf: (lat) =>
            (0.5 -
                Math.atanh(
                    Math.sin((clamp(lat, -MAX_LAT, MAX_LAT) * Math.PI) / 180),
                ) /
                    (2 * Math.PI)) *
            size,
    };
}
