import { createContext, useContext, useEffect } from 'react';
import { featureCollection } from '../../../expo/lib/map/geojson.js';

const TAP_REACH = 6;

export const MapContext = createContext(null);

export function BrowserSource({ data, id, layers, onPress }) {
    const map = useContext(MapContext);

    // Sources last as long as their map, which takes them along when it is removed.
    useEffect(() => {
        if (!map.getSource(id)) {
            map.addSource(id, { data: featureCollection([]), type: 'geojson' });
        }

        for (const layer of layers) {
            if (map.getLayer(layer.id)) map.removeLayer(layer.id);

            map.addLayer({ ...layer, source: id });
        }
    }, [id, layers, map]);

    useEffect(() => void map.getSource(id).setData(data), [data, id, map]);

    useEffect(() => {
        if (!onPress) return undefined;

        return map.on('click', ({ lngLat, point: { x, y } }) => {
            const features = map.queryRenderedFeatures(
                [
                    [x - TAP_REACH, y - TAP_REACH],
                    [x + TAP_REACH, y + TAP_REACH],
                ],
                { layers: layers.map((layer) => layer.id) },
            );

            if (features.length > 0) {
                onPress(features, { lat: lngLat.lat, lon: lngLat.lng });
            }
        }).unsubscribe;
    }, [layers, map, onPress]);

    return null;
}
