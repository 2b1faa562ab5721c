import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { featureCollection, pointFeature } from '../../lib/map/geojson.js';
import { selectIsOnline } from '../../lib/store/device/device-slice.js';
import { EmptyState } from '../design-system/empty-state.js';
import { usePalette, useScheme } from '../design-system/theme-scope.js';
import { useServices } from '../design-system/use-services.js';
import { MAP_IMAGES } from './map-images.js';

export function MapUnavailable() {
    const { t } = useTranslation('map');

    return (
        <EmptyState
            body={t('unavailable.body')}
            glyph={MapPinOff}
            testID="map-unavailable"
            title={t('unavailable.title')}
            tone="muted"
        />
    );
}

/**
 * The device's map, north up, filling its parent. Its children are sources, drawn in order.
 *
 * A camera is `{lat, lon, zoom}` or `{bounds}`. The map starts at `initialCamera`, and `ref.moveTo(camera,
 * durationMs)` moves it. `onCameraChange` gets `{lat, lon, zoom, isByHand}`, and `onLongPress` a place.
 */
export function MapCanvas(props) {
    const { i18n } = useTranslation();
    const { clock, MapView } = useServices();

    return (
        <MapView
            background={usePalette().inset}
            clock={clock}
            images={MAP_IMAGES}
            isOnline={useSelector(selectIsOnline)}
            language={i18n.language}
            scheme={useScheme()}
            {...props}
        />
    );
}

/**
 * Memoised, since each render sends all its features to the map again. `onPress` gets the features under the
 * finger, and the place that was pressed.
 */
export const MapSource = memo(function MapSource({
    features,
    layersFor,
    ...props
}) {
    const { MapView } = useServices();
    const scheme = useScheme();
    const data = useMemo(() => featureCollection(features), [features]);
    const layers = useMemo(() => layersFor(scheme), [layersFor, scheme]);

    return <MapView.Source data={data} layers={layers} {...props} />;
});

/** A source of one place, or of none. */
export function PlaceSource({ place, ...props }) {
    const { lat, lon } = place ?? {};
    const features = useMemo(
        () => (lat === undefined ? [] : [pointFeature({ lat, lon })]),
        [lat, lon],
    );

    return <MapSource features={features} {...props} />;
}
