import { HAZARD_TYPES } from '@farbeam/functions/shared/hazard.js';
import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Section } from '../design-system/card.js';
import { StepperRow, SwitchRow } from '../design-system/row.js';
import { useFormats } from '../design-system/use-formats.js';
import { HAZARD_LOOKS } from '../hazards/hazard-look.js';
import { useSetting } from './use-setting.js';

export function DistanceSettings() {
    const { t } = useTranslation('settings');
    const { distance } = useFormats();

    return (
        <Section label={t('distance.label')}>
            <StepperRow
                detail={t('distance.cityDetail')}
                format={distance}
                max={1000}
                min={150}
                step={50}
                title={t('distance.city')}
                {...useSetting('warnDistanceCityM')}
            />
            <StepperRow
                detail={t('distance.highwayDetail')}
                format={distance}
                max={2000}
                min={300}
                step={100}
                title={t('distance.highway')}
                {...useSetting('warnDistanceHighwayM')}
            />
        </Section>
    );
}

export function TypeSettings() {
    const { t } = useTranslation('settings');
    const { onChange, value: enabledTypes } = useSetting('enabledTypes');

    return (
        <Section label={t('types')}>
            {HAZARD_TYPES.map((type) => (
                <SwitchRow
                    isOn={enabledTypes.includes(type)}
                    key={type}
                    onChange={() => onChange(xor(enabledTypes, [type]))}
                    testID={`setting-type-${type}`}
                    title={t(`hazards:types.${type}`)}
                    {...HAZARD_LOOKS[type]}
                />
            ))}
        </Section>
    );
}
