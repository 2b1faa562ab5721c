// Draws the map's markers into expo/assets/map: node dev/assets/draw-map-images.js
import { writeFile } from 'node:fs/promises';
import { createRequire, register } from 'node:module';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { kebabCase, range } from 'es-toolkit';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { PALETTES } from '../../expo/components/design-system/theme.js';
import {
    COUNT_PADDING,
    DIGIT_WIDTH,
    IMAGE_SCALE,
    MARKER_SIZE,
    MAX_COUNT_DIGITS,
} from '../../expo/lib/map/marker-sizes.js';

register('./svg-tags.js', import.meta.url);

const { HAZARD_LOOKS } =
    await import('../../expo/components/hazards/hazard-look.js');
const lucide = async (name) =>
    (await import(`lucide-react-native/icons/${name}`)).default;

const FOLDER = join(import.meta.dirname, '../../expo/assets/map');
const FONT_FILE = createRequire(import.meta.url).resolve(
    '@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf',
);
const { dark, light } = PALETTES;

// One set serves both maps: the white rim shows on the dark one, and the shadow on the light one.
const INKS = {
    accent: { fill: light.accent, stroke: light.card },
    danger: { fill: light.danger, stroke: light.card },
    info: { fill: light.info, stroke: light.card },
    ink: { fill: light.ink, stroke: light.card },
    muted: { fill: light.muted, stroke: light.card },
    warning: { fill: dark.warning, stroke: light.ink },
};
const SHADOW = `<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%"><feDropShadow dx="0" dy="0.6" stdDeviation="1" flood-color="${light.ink}" flood-opacity="0.5"/></filter>`;

function disc({ glyph, tone }, size = MARKER_SIZE) {
    const { fill, stroke } = INKS[tone];
    const glyphSize = size * 0.56;
    const icon = renderToStaticMarkup(
        createElement(glyph, {
            color: stroke,
            size: glyphSize,
            strokeWidth: size < 20 ? 3 : 2.2,
        }),
    );

    return {
        body: `<circle r="${size / 2}" fill="${light.card}" filter="url(#shadow)"/><circle r="${size * 0.44}" fill="${fill}"/>
            <g transform="translate(${-glyphSize / 2} ${-glyphSize / 2})">${icon}</g>`,
        width: size + 6,
    };
}

/** A 40° beam with a chevron, for each way that affected traffic travels. */
function wedges(color, turns) {
    const beams = turns.map(
        (
            degrees,
        ) => `<g transform="rotate(${degrees})"><path d="M0 0 -21.9 -60.1A64 64 0 0 1 21.9 -60.1z" fill="url(#fade)"/>
            <path d="m-6 -38 6 -6 6 6" fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round" stroke-width="2.5"/></g>`,
    );

    return {
        body: `<radialGradient id="fade" cx="0" cy="0" r="64" gradientUnits="userSpaceOnUse">
            <stop stop-color="${color}" stop-opacity="0.5"/><stop offset="1" stop-color="${color}" stop-opacity="0.08"/></radialGradient>${beams.join('')}`,
        width: 128,
    };
}

function capsule(digits) {
    const width = digits * DIGIT_WIDTH + 2 * COUNT_PADDING;

    return {
        body: `<rect x="${0.75 - width / 2}" y="-8" width="${width - 1.5}" height="16" rx="8" fill="${light.ink}" stroke="${light.card}" stroke-width="1.5"/>`,
        height: 18,
        width,
    };
}

function digit(character) {
    return {
        body: `<text y="4" fill="${light.card}" font-family="JetBrains Mono" font-size="11" text-anchor="middle">${character}</text>`,
        width: 12,
    };
}

function car(mark) {
    return {
        body: `<circle r="22" fill="${dark.accent}" opacity="0.28"/>
            <g fill="${light.accent}" stroke="${light.card}" stroke-linejoin="round" stroke-width="2.5" filter="url(#shadow)">${mark}</g>`,
        width: 46,
    };
}

const IMAGES = {
    'car-heading': car('<path d="M0 -14 11 12 0 6 -11 12z"/>'),
    'car-still': car('<circle r="8"/>'),
    community: disc({ glyph: await lucide('users'), tone: 'ink' }, 18),
    mixed: disc({ glyph: await lucide('ellipsis'), tone: 'muted' }),
    personal: disc({ glyph: await lucide('star'), tone: 'accent' }, 18),
    'track-end': disc({ glyph: await lucide('flag'), tone: 'ink' }, 28),
    'track-start': disc({ glyph: await lucide('play'), tone: 'accent' }, 28),
};

for (const [type, look] of Object.entries(HAZARD_LOOKS)) {
    IMAGES[kebabCase(type)] = disc(look);
}
for (const digits of range(1, MAX_COUNT_DIGITS + 1)) {
    IMAGES[`capsule-${digits}`] = capsule(digits);
}
for (const character of '0123456789k') {
    IMAGES[`digit-${character}`] = digit(character);
}
for (const [scheme, { muted }] of Object.entries(PALETTES)) {
    IMAGES[`one-way-${scheme}`] = wedges(muted, [0]);
    IMAGES[`two-way-${scheme}`] = wedges(muted, [0, 180]);
}

for (const [name, { body, width, height = width }] of Object.entries(IMAGES)) {
    const image = new Resvg(
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-width / 2} ${-height / 2} ${width} ${height}">${SHADOW}${body}</svg>`,
        {
            fitTo: { mode: 'zoom', value: IMAGE_SCALE },
            font: { fontFiles: [FONT_FILE], loadSystemFonts: false },
        },
    );

    await writeFile(join(FOLDER, `${name}.png`), image.render().asPng());
}
