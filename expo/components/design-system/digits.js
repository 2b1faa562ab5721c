import { Text } from 'react-native';

/** Instrument numerals. Their size follows the screen, not the system's text size. */
export function Digits({ color, size, ...props }) {
    return (
        <Text
            allowFontScaling={false}
            className="font-digits"
            style={{
                color,
                fontSize: size,
                includeFontPadding: false,
                lineHeight: size * 1.15,
            }}
            {...props}
        />
    );
}
