const { join } = require('node:path');
const { kebabCase, mapValues } = require('es-toolkit');
const {
    FONTS,
    PALETTES,
    RADII,
    TYPE_SCALE,
} = require('./components/design-system/theme.js');

const px = (points) => `${points}px`;

module.exports = {
    content: [join(__dirname, '{app,components}/**/*.js')],
    darkMode: 'class',
    presets: [require('nativewind/preset')],
    theme: {
        colors: {
            ...Object.fromEntries(
                Object.keys(PALETTES.light).map((name) => [
                    kebabCase(name),
                    `var(--${kebabCase(name)})`,
                ]),
            ),
            transparent: 'transparent',
        },
        extend: {
            borderRadius: mapValues(RADII, px),
            fontFamily: FONTS,
            spacing: { drive: px(52), touch: px(44) },
        },
        fontSize: mapValues(TYPE_SCALE, (sizes) => sizes.map(px)),
    },
};
