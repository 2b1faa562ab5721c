import { useTranslation } from 'react-i18next';
import { Screen, ScreenScroll } from '../design-system/screen.js';
import { DashcamSettings } from './dashcam-settings.js';
import { DisplaySettings } from './display-settings.js';
import { SilenceSettings } from './silence-settings.js';
import { TripSettings } from './trip-settings.js';
import { VoiceSettings } from './voice-settings.js';
import { DistanceSettings, TypeSettings } from './warning-settings.js';

export default function SettingsScreen() {
    const { t } = useTranslation();

    return (
        <Screen
            label={t('appName')}
            testID="settings-screen"
            title={t('screens.Settings')}
        >
            <ScreenScroll>
                <VoiceSettings />
                <DistanceSettings />
                <TripSettings />
                <DashcamSettings />
                <DisplaySettings />
                <TypeSettings />
                <SilenceSettings />
            </ScreenScroll>
        </Screen>
    );
}
