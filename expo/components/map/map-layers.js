// Style-spec layers, which the Mapbox view and the browser's both draw. Each set is a function of the colour scheme.
import { range } from 'es-toolkit';
import {
    COUNT_OFFSET,
    COUNT_PADDING,
    DIGIT_WIDTH,
    IMAGE_SCALE,
    MAX_COUNT_DIGITS,
} from '../../lib/map/marker-sizes.js';
import { WEDGE_ZOOM } from '../../lib/map/zooms.js';
import { PALETTES } from '../design-system/theme.js';

/** Draws the image that a feature's `property` names. */
function imageLayer(id, property, layout) {
    return {
        filter: ['has', property],
        id,
        layout: {
            'icon-allow-overlap': true,
            'icon-image': ['get', property],
            'icon-size': 1 / IMAGE_SCALE,
            ...layout,
        },
        type: 'symbol',
    };
}

function offsetBy(x, y) {
    return { 'icon-offset': [x * IMAGE_SCALE, y * IMAGE_SCALE] };
}

function turnedBy(property) {
    return {
        'icon-ignore-placement': true,
        'icon-rotate': ['get', property],
        'icon-rotation-alignment': 'map',
    };
}

function lineLayer(id, kind, color, width, paint) {
    return {
        filter: ['==', ['get', 'kind'], kind],
        id,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': width, ...paint },
        type: 'line',
    };
}

function ringLayer(id, color, radius) {
    return {
        id,
        paint: {
            'circle-color': color,
            'circle-opacity': 0.2,
            'circle-radius': radius,
            'circle-stroke-color': color,
            'circle-stroke-width': 3,
        },
        type: 'circle',
    };
}

export function hazardLayers(scheme) {
    const { x, y } = COUNT_OFFSET;

    return [
        {
            ...imageLayer('hazard-wedges', 'wedge', {
                'icon-image': ['concat', ['get', 'wedge'], `-${scheme}`],
                ...turnedBy('direction'),
            }),
            minzoom: WEDGE_ZOOM,
        },
        imageLayer('hazard-markers', 'type'),
        imageLayer('hazard-sources', 'source', offsetBy(13, -13)),
        imageLayer('hazard-counts', 'capsule', {
            'icon-anchor': 'left',
            ...offsetBy(x, y),
        }),
        ...range(MAX_COUNT_DIGITS).map((index) =>
            imageLayer(
                `hazard-digit-${index}`,
                `digit${index}`,
                offsetBy(x + COUNT_PADDING + (index + 0.5) * DIGIT_WIDTH, y),
            ),
        ),
    ];
}

export function selectionLayers(scheme) {
    return [ringLayer('selection-ring', PALETTES[scheme].accent, 24)];
}

export function carLayers() {
    // Smaller from afar, where it would cover the counts around it.
    const size = [
        'interpolate',
        ['linear'],
        ['zoom'],
        WEDGE_ZOOM - 3,
        0.6 / IMAGE_SCALE,
        WEDGE_ZOOM,
        1 / IMAGE_SCALE,
    ];

    return [
        imageLayer('car-marker', 'image', {
            'icon-size': size,
            ...turnedBy('heading'),
        }),
    ];
}

export function trackLayers(scheme) {
    const { accent, card, danger, muted } = PALETTES[scheme];

    return [
        lineLayer('track-gap', 'gap', muted, 3, {
            'line-dasharray': [0.1, 2.2],
        }),
        lineLayer('track-casing', 'driven', card, 8),
        lineLayer('track-line', 'driven', accent, 4),
        // Wider as well as red, for those who cannot tell the colours apart.
        lineLayer('track-speeding-casing', 'speeding', card, 13),
        lineLayer('track-speeding', 'speeding', danger, 9),
    ];
}

export function trackEndLayers() {
    return [imageLayer('track-ends', 'image')];
}

export function focusLayers(scheme) {
    return [ringLayer('track-focus', PALETTES[scheme].ink, 14)];
}
