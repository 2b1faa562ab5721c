import { memoize, once } from 'es-toolkit';
import {
    FONTS,
    PALETTES,
} from '../../../expo/components/design-system/theme.js';
import { buildBackdrop } from './backdrop-features.js';
import { BrowserSource } from './browser-source.js';

const COLORS = {
    dark: {
        casing: '#0A1014',
        land: '#1F2C34',
        road: '#4A5C68',
        street: '#2C3B45',
        water: '#0A151D',
    },
    light: {
        casing: '#B9C5CD',
        land: '#E9EEF0',
        road: '#FFFFFF',
        street: '#F9FBFC',
        water: '#BFDCEA',
    },
};

function layer(id, type, kind, rest) {
    return {
        filter: ['==', ['get', 'kind'], kind],
        id: `backdrop-${id}`,
        type,
        ...rest,
    };
}

function stroke(color, streetWidth) {
    return {
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        minzoom: 9,
        paint: {
            'line-color': color,
            'line-width': [
                'interpolate',
                ['exponential', 1.5],
                ['zoom'],
                9,
                streetWidth / 12,
                15,
                streetWidth,
                19,
                streetWidth * 4,
            ],
        },
    };
}

const layersFor = memoize((scheme) => {
    const { casing, land, road, street, water } = COLORS[scheme];
    const label = (layout) => ({
        layout: {
            'text-field': ['get', 'name'],
            'text-font': [FONTS.body],
            'text-size': 13,
            ...layout,
        },
        paint: {
            'text-color': PALETTES[scheme].muted,
            'text-halo-color': land,
            'text-halo-width': 1.5,
        },
    });

    return [
        {
            id: 'backdrop-sea',
            paint: { 'background-color': water },
            type: 'background',
        },
        layer('land', 'fill', 'land', { paint: { 'fill-color': land } }),
        layer('lakes', 'fill', 'lakes', { paint: { 'fill-color': water } }),
        layer('streets', 'line', 'street', stroke(street, 6)),
        layer('casings', 'line', 'road', stroke(casing, 16)),
        layer('roads', 'line', 'road', stroke(road, 13)),
        layer(
            'road-names',
            'symbol',
            'road',
            label({
                'symbol-placement': 'line',
                'symbol-spacing': 500,
                'text-offset': [0, 1.4],
            }),
        ),
        layer('towns', 'symbol', 'town', { ...label(), maxzoom: 12 }),
    ];
});
const getData = once(buildBackdrop);

export function Backdrop({ scheme }) {
    return (
        <BrowserSource
            data={getData()}
            id="backdrop"
            layers={layersFor(scheme)}
        />
    );
}
