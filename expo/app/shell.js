import { ChivoMono_700Bold } from '@expo-google-fonts/chivo-mono/700Bold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { RecorderHost } from '../components/dashcam/recorder-host.js';
import { usePalette } from '../components/design-system/theme-scope.js';
import OnboardingScreen from '../components/onboarding/onboarding-screen.js';
import { Navigator } from './navigator.js';

const FONT_FILES = {
    JetBrainsMono_600SemiBold,
    ChivoMono_700Bold,
    Onest_400Regular,
    Onest_600SemiBold,
    Onest_700Bold,
};

export function Shell() {
    const { page } = usePalette();
    const [hasFonts, fontError] = useFonts(FONT_FILES);
    const hasState = useSelector((state) => state.status.phase !== 'starting');
    const isOnboarded = useSelector((state) => state.settings.region !== null);
    const isReady = hasState && (hasFonts || fontError !== null);

    useEffect(() => void SystemUI.setBackgroundColorAsync(page), [page]);
    useEffect(() => void (isReady && SplashScreen.hide()), [isReady]);

    if (!isReady) return null;

    return (
        <>
            <StatusBar style="auto" />
            {isOnboarded ? (
                <RecorderHost>
                    <Navigator />
                </RecorderHost>
            ) : (
                <OnboardingScreen />
            )}
        </>
    );
}
