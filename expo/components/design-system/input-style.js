import { FONTS, RADII, TYPE_SCALE } from './theme.js';

// A style, since the sheet's input and the picker take no class names.
export function inputStyle(palette, { hasError = false } = {}) {
    return {
        backgroundColor: palette.card,
        borderColor: hasError ? palette.danger : palette.outline,
        borderRadius: RADII.input,
        borderWidth: 1,
        color: palette.ink,
        fontFamily: FONTS.body,
        fontSize: TYPE_SCALE.body[0],
        minHeight: 48,
        paddingHorizontal: 12,
    };
}
