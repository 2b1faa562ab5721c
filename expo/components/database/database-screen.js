import { COUNTRIES } from '@farbeam/functions/shared/countries.js';
import { useFocusEffect } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { selectIsOnline } from '../../lib/store/device/device-slice.js';
import { selectCurrentCountry } from '../../lib/store/drive/drive-selectors.js';
import { selectHasPack } from '../../lib/store/packs/packs-slice.js';
import { selectSettings } from '../../lib/store/settings/settings-slice.js';
import { Banner } from '../design-system/banner.js';
import { Screen, ScreenScroll } from '../design-system/screen.js';
import { Text } from '../design-system/text.js';
import { useNow } from '../design-system/use-now.js';
import { CountryCard } from './country-card.js';

function selectCountryOrder(state) {
    return uniq([
        selectCurrentCountry(state),
        selectSettings(state).region,
        ...COUNTRIES.filter((country) => selectHasPack(state, country)),
        ...COUNTRIES,
    ]).filter(Boolean);
}

function Note({ children }) {
    return (
        <Text className="px-1" tone="muted" variant="detail">
            {children}
        </Text>
    );
}

/** Downloaded countries come first, as they stood when the screen opened: no card moves under a finger. */
function useCountryOrder() {
    const store = useStore();
    const [countries, setCountries] = useState(() =>
        selectCountryOrder(store.getState()),
    );

    useFocusEffect(
        useCallback(
            () => setCountries(selectCountryOrder(store.getState())),
            [store],
        ),
    );

    return countries;
}

export default function DatabaseScreen() {
    const { t } = useTranslation('database');
    const nowMs = useNow();
    const isOnline = useSelector(selectIsOnline);
    const countries = useCountryOrder();

    return (
        <Screen
            label={t('label')}
            testID="database-screen"
            title={t('common:screens.Database')}
        >
            <ScreenScroll>
                {isOnline ? (
                    <Note>{t('selfRefresh')}</Note>
                ) : (
                    <Banner glyph={WifiOff} title={t('offline')} tone="muted" />
                )}
                {countries.map((country) => (
                    <CountryCard
                        country={country}
                        key={country}
                        nowMs={nowMs}
                    />
                ))}
                <Note>{t('credit')}</Note>
            </ScreenScroll>
        </Screen>
    );
}
