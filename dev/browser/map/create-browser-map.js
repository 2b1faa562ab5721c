import { Asset } from 'expo-asset';
import {
    FIT_PADDING,
    MAX_ZOOM,
    MIN_ZOOM,
} from '../../../expo/lib/map/zooms.js';

const LONG_PRESS_MS = 500;

function toPlace(lngLat) {
    return { lat: lngLat.lat, lon: lngLat.wrap().lng };
}

function watchLongPress(map, onLongPress) {
    let timer;

    for (const name of ['mousedown', 'touchstart']) {
        map.on(name, ({ lngLat, points = [] }) => {
            clearTimeout(timer);

            if (points.length < 2) {
                timer = setTimeout(
                    () => onLongPress(toPlace(lngLat)),
                    LONG_PRESS_MS,
                );
            }
        });
    }

    for (const name of [
        'dragstart',
        'mouseout',
        'mouseup',
        'remove',
        'touchcancel',
        'touchend',
    ]) {
        map.on(name, () => clearTimeout(timer));
    }
}

export function moveMap(map, { bounds, lat, lon, zoom }, duration) {
    if (bounds) {
        map.fitBounds(bounds, { duration, linear: true, padding: FIT_PADDING });
    } else map.easeTo({ center: [lon, lat], duration, zoom });
}

/** Settles to a maplibre map that is ready for sources. */
export async function createBrowserMap(
    container,
    { images, onCameraChange, onLongPress },
) {
    // maplibre needs a browser as it loads, and this project also bundles for phones.
    const { Map } = await import('maplibre-gl');
    const map = new Map({
        attributionControl: false,
        container,
        dragRotate: false,
        fadeDuration: 0,
        maxPitch: 0,
        maxZoom: MAX_ZOOM,
        minZoom: MIN_ZOOM,
        style: { layers: [], sources: {}, version: 8 },
    });

    map.keyboard.disableRotation();
    map.touchZoomRotate.disableRotation();
    await map.once('style.load');
    await Promise.all(
        Object.entries(images).map(async ([name, asset]) =>
            map.addImage(
                name,
                (await map.loadImage(Asset.fromModule(asset).uri)).data,
            ),
        ),
    );
    watchLongPress(map, onLongPress);
    map.on('move', ({ originalEvent }) =>
        onCameraChange({
            ...toPlace(map.getCenter()),
            isByHand: Boolean(originalEvent),
            zoom: map.getZoom(),
        }),
    );

    return map;
}
