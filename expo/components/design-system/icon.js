import { View } from 'react-native';
import { usePalette } from './theme-scope.js';
import { SOFT_BACKGROUNDS } from './tones.js';

/** `glyph` is a Lucide icon, imported on its own. */
export function Icon({
    color,
    glyph: Glyph,
    size = 20,
    strokeWidth = 2,
    tone = 'ink',
}) {
    const palette = usePalette();

    return (
        <View aria-hidden>
            <Glyph
                color={color ?? palette[tone]}
                size={size}
                strokeWidth={strokeWidth}
            />
        </View>
    );
}

export function IconTile({ glyph, size = 40, tone = 'accent' }) {
    return (
        <View
            className={`items-center justify-center ${SOFT_BACKGROUNDS[tone]}`}
            style={{ borderRadius: size * 0.28, height: size, width: size }}
        >
            <Icon glyph={glyph} size={Math.round(size * 0.52)} tone={tone} />
        </View>
    );
}
