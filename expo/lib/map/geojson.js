function toCoordinates({ lat, lon }) {
    return [lon, lat];
}

export function toPlace([lon, lat]) {
    return { lat, lon };
}

export function pointFeature(place, properties = {}) {
    return {
        geometry: { coordinates: toCoordinates(place), type: 'Point' },
        properties,
        type: 'Feature',
    };
}

export function lineFeature(places, properties = {}) {
    return {
        geometry: {
            coordinates: places.map(toCoordinates),
            type: 'LineString',
        },
        properties,
        type: 'Feature',
    };
}

export function featureCollection(features) {
    return { features, type: 'FeatureCollection' };
}
