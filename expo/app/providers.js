import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
} from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from '../components/design-system/confirm.js';
import {
    ThemeScope,
    useScheme,
} from '../components/design-system/theme-scope.js';
import { PALETTES } from '../components/design-system/theme.js';
import { ServicesContext } from '../components/design-system/use-services.js';
import { MessageOverlay } from '../components/root/message-overlay.js';

const NAVIGATION_THEMES = mapValues(
    { dark: DarkTheme, light: DefaultTheme },
    (theme, scheme) => {
        const { accent, card, ink, line, page } = PALETTES[scheme];

        return {
            ...theme,
            colors: {
                ...theme.colors,
                background: page,
                border: line,
                card,
                primary: accent,
                text: ink,
            },
        };
    },
);

export function Providers({ children, store, tools }) {
    const scheme = useScheme();

    return (
        <Provider store={store}>
            <ServicesContext value={tools}>
                <I18nextProvider i18n={tools.i18n}>
                    <GestureHandlerRootView>
                        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                            <ThemeScope>
                                <NavigationContainer
                                    documentTitle={{ enabled: false }}
                                    theme={NAVIGATION_THEMES[scheme]}
                                >
                                    <ConfirmProvider>
                                        <BottomSheetModalProvider>
                                            {children}
                                        </BottomSheetModalProvider>
                                        <MessageOverlay />
                                    </ConfirmProvider>
                                </NavigationContainer>
                            </ThemeScope>
                        </SafeAreaProvider>
                    </GestureHandlerRootView>
                </I18nextProvider>
            </ServicesContext>
        </Provider>
    );
}
