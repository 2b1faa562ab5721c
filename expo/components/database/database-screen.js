import { COUNTRIES } from '@farbeam/functions/shared/countries.js';
import { uniq } from 'es-toolkit';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../lib/store/device/device-slice.js';
import { selectCurrentCountry } from '../../lib/store/drive/drive-selectors.js';
import { selectSettings } from '../../lib/store/settings/settings-slice.js';
import { Banner } from '../design-system/banner.js';
import { Screen, ScreenScroll } from '../design-system/screen.js';
import { useNow } from '../design-system/use-now.js';
import { CountryCard } from './country-card.js';

export default function DatabaseScreen() {
    const { t } = useTranslation('database');
    const nowMs = useNow();
    const isOnline = useSelector(selectIsOnline);
    const { region } = useSelector(selectSettings);
    const countries = uniq([
        useSelector(selectCurrentCountry) ?? region,
        region,
        ...COUNTRIES,
    ]);

    return (
        <Screen
            label={t('label')}
            testID="database-screen"
            title={t('common:screens.Database')}
        >
            <ScreenScroll>
                {!isOnline && (
                    <Banner glyph={WifiOff} title={t('offline')} tone="muted" />
                )}
                {countries.map((country) => (
                    <CountryCard
                        country={country}
                        key={country}
                        nowMs={nowMs}
                    />
                ))}
            </ScreenScroll>
        </Screen>
    );
}
