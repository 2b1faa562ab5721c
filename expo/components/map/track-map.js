import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { hazardFeature } from '../../lib/map/marker-features.js';
import {
    trackBounds,
    trackEnds,
    trackFeatures,
} from '../../lib/map/track-features.js';
import { STREET_ZOOM } from '../../lib/map/zooms.js';
import { useServices } from '../design-system/use-services.js';
import {
    MapCanvas,
    MapSource,
    MapUnavailable,
    PlaceSource,
} from './map-canvas.js';
import {
    focusLayers,
    hazardLayers,
    trackEndLayers,
    trackLayers,
} from './map-layers.js';

const NONE = [];
const MOVE_MS = 400;

function DrawnTrack({
    focus,
    hazards = NONE,
    points,
    speedingEvents = NONE,
    testID,
}) {
    const { t } = useTranslation('map');
    const map = useRef(null);
    const { lat, lon } = focus ?? {};
    const track = useMemo(
        () => trackFeatures(points, speedingEvents),
        [points, speedingEvents],
    );
    const ends = useMemo(() => trackEnds(points), [points]);
    const markers = useMemo(
        () => hazards.map((hazard) => hazardFeature(hazard)),
        [hazards],
    );
    const camera = useMemo(
        () =>
            lat === undefined
                ? { bounds: trackBounds(points) }
                : { lat, lon, zoom: STREET_ZOOM },
        [lat, lon, points],
    );

    useEffect(() => void map.current.moveTo(camera, MOVE_MS), [camera]);

    return (
        <MapCanvas
            initialCamera={camera}
            label={t('trackLabel')}
            ref={map}
            testID={testID}
        >
            <MapSource features={track} id="track" layersFor={trackLayers} />
            <MapSource
                features={markers}
                id="hazards"
                layersFor={hazardLayers}
            />
            <MapSource features={ends} id="ends" layersFor={trackEndLayers} />
            <PlaceSource id="focus" layersFor={focusLayers} place={focus} />
        </MapCanvas>
    );
}

/** A trip's track, filling its parent. It shows the whole track, or the `focus` while there is one. */
export function TrackMap(props) {
    const { MapView } = useServices();

    if (!MapView) return <MapUnavailable />;

    return props.points.length > 0 && <DrawnTrack {...props} />;
}
