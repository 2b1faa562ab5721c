import { kebabCase, mapKeys, mapValues } from 'es-toolkit';
import { vars } from 'nativewind';
import { useColorScheme, View } from 'react-native';
import { PALETTES } from './theme.js';

const VARIABLES = mapValues(PALETTES, (palette) =>
    vars(mapKeys(palette, (_, name) => `--${kebabCase(name)}`)),
);

export function useScheme() {
    return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For what cannot take a class name: icons, SVG and native components. */
export function usePalette() {
    return PALETTES[useScheme()];
}

/** Gives the semantic colour classes their values. */
export function ThemeScope({ children }) {
    return (
        <View className="flex-1" style={VARIABLES[useScheme()]}>
            {children}
        </View>
    );
}
