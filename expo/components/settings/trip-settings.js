import { useTranslation } from 'react-i18next';
import { MAX_TOLERANCE_KMH } from '../../lib/store/settings/settings-slice.js';
import { Section } from '../design-system/card.js';
import { StepperRow, SwitchRow } from '../design-system/row.js';
import { useFormats } from '../design-system/use-formats.js';
import { useSetting, useSwitchSetting } from './use-setting.js';

export function TripSettings() {
    const { t } = useTranslation('settings');
    const { speed } = useFormats();

    return (
        <Section label={t('common:screens.Trips')}>
            <SwitchRow
                detail={t('trips.autoDetail')}
                title={t('trips.auto')}
                {...useSwitchSetting('autoTrip')}
            />
            <StepperRow
                detail={t('trips.toleranceDetail')}
                format={speed}
                max={MAX_TOLERANCE_KMH}
                min={0}
                step={1}
                title={t('trips.tolerance')}
                {...useSetting('toleranceKmh')}
            />
        </Section>
    );
}
