import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { COUNTRY_CAMERAS } from '../../lib/map/country-cameras.js';
import { projectionAt } from '../../lib/map/mercator.js';
import { isSameArea } from '../../lib/map/view-area.js';
import { MAX_ZOOM, MIN_ZOOM, STREET_ZOOM } from '../../lib/map/zooms.js';
import { selectPosition } from '../../lib/store/drive/drive-selectors.js';
import { selectSettings } from '../../lib/store/settings/settings-slice.js';

const MOVE_MS = 350;

function firstCamera(state) {
    const position = selectPosition(state);

    return position
        ? { lat: position.lat, lon: position.lon, zoom: STREET_ZOOM }
        : COUNTRY_CAMERAS[selectSettings(state).region];
}

/** The Map screen's camera. `areaCamera` trails it, changing only when the markers need making again. */
export function useMapCamera() {
    const store = useStore();
    const [initialCamera] = useState(() => firstCamera(store.getState()));
    const [areaCamera, setAreaCamera] = useState(initialCamera);
    const [isFollowing, setIsFollowing] = useState(true);
    const map = useRef(null);
    const current = useRef(initialCamera);
    // A fix may arrive in the middle of a zoom, and must not cut it short.
    const followZoom = useRef(STREET_ZOOM);

    function moveTo({ lat, lon }, zoom) {
        map.current.moveTo({ lat, lon, zoom }, MOVE_MS);
    }

    function zoomedBy(steps) {
        return clamp(current.current.zoom + steps, MIN_ZOOM, MAX_ZOOM);
    }

    function onCameraChange(camera) {
        current.current = camera;

        if (camera.isByHand) setIsFollowing(false);
        if (!isSameArea(areaCamera, camera)) setAreaCamera(camera);
    }

    return {
        areaCamera,
        canvasProps: { initialCamera, onCameraChange, ref: map },
        centre: () => ({ lat: current.current.lat, lon: current.current.lon }),
        closeInOn(place) {
            setIsFollowing(false);
            moveTo(place, zoomedBy(2));
        },
        isFollowing,
        keepUpWith: (position) => moveTo(position, followZoom.current),
        /** Brings a place that many points above the middle of the screen. */
        lift({ lat, lon }, points) {
            const { zoom } = current.current;
            const { placeAt, xOf, yOf } = projectionAt(zoom);

            moveTo(placeAt(xOf(lon), yOf(lat) + points), zoom);
        },
        startFollowing() {
            followZoom.current = Math.max(current.current.zoom, STREET_ZOOM);
            setIsFollowing(true);
        },
        stopFollowing: () => setIsFollowing(false),
        zoomBy(steps) {
            followZoom.current = zoomedBy(steps);
            moveTo(current.current, followZoom.current);
        },
    };
}
