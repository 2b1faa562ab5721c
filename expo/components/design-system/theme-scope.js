import { kebabCase, mapKeys, mapValues } from 'es-toolkit';
import { vars } from 'nativewind';
import { useSyncExternalStore } from 'react';
import { Appearance, View } from 'react-native';
import { PALETTES } from './theme.js';

const VARIABLES = mapValues(PALETTES, (palette) =>
    vars(mapKeys(palette, (_, name) => `--${kebabCase(name)}`)),
);

function watchScheme(listener) {
    const subscription = Appearance.addChangeListener(listener);

    return () => subscription.remove();
}

// Not useColorScheme, whose web version subscribes anew on each render and can miss a change.
export function useScheme() {
    return useSyncExternalStore(watchScheme, Appearance.getColorScheme) ===
        'dark'
        ? 'dark'
        : 'light';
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
