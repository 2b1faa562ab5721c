import {
    CircleLayer,
    LineLayer,
    ShapeSource,
    SymbolLayer,
} from '@rnmapbox/maps';
import { camelCase, mapKeys } from 'es-toolkit';

function renderLayer({ filter, id, layout, minzoom, paint, type }) {
    const Layer = { circle: CircleLayer, line: LineLayer, symbol: SymbolLayer }[
        type
    ];

    return (
        <Layer
            filter={filter}
            id={id}
            key={id}
            minZoomLevel={minzoom}
            style={mapKeys({ ...layout, ...paint }, (_, name) =>
                camelCase(name),
            )}
        />
    );
}

export function MapboxSource({ data, id, layers, onPress }) {
    function press({ coordinates, features }) {
        onPress(features, {
            lat: coordinates.latitude,
            lon: coordinates.longitude,
        });
    }

    return (
        <ShapeSource id={id} onPress={onPress && press} shape={data}>
            {layers.map(renderLayer)}
        </ShapeSource>
    );
}
