import { projectionAt } from './mercator.js';

const ZOOM_STEP = 0.5;
// In points. Markers are made for the screen and a margin, and again once a pan has nearly used that up.
const MARGIN = 200;
const PAN_ALLOWANCE = 140;

function stepZoom(zoom) {
    // A camera sent to 15 may come to rest at 14.999.
    return Math.floor(zoom / ZOOM_STEP + 0.01) * ZOOM_STEP;
}

/** The `{bounds, zoom}` to make markers for, when a screen of this size looks through the camera. */
export function viewArea(camera, { height, width }) {
    const zoom = stepZoom(camera.zoom);
    const { placeAt, xOf, yOf } = projectionAt(zoom);
    const bounds = [-1, 1].flatMap((sign) => {
        const { lat, lon } = placeAt(
            xOf(camera.lon) + sign * (width / 2 + MARGIN),
            yOf(camera.lat) - sign * (height / 2 + MARGIN),
        );

        return [lon, lat];
    });

    return { bounds, zoom };
}

/** Whether the markers made for one camera still do for another. */
export function isSameArea(first, second) {
    const zoom = stepZoom(first.zoom);
    const { xOf, yOf } = projectionAt(zoom);

    return (
        stepZoom(second.zoom) === zoom &&
        Math.abs(xOf(first.lon) - xOf(second.lon)) < PAN_ALLOWANCE &&
        Math.abs(yOf(first.lat) - yOf(second.lat)) < PAN_ALLOWANCE
    );
}
