import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES } from '../../lib/i18n/languages.js';
import { Section } from '../design-system/card.js';
import { ChipChoice } from '../design-system/chip.js';
import { ControlRow, StepperRow } from '../design-system/row.js';
import { useSetting } from './use-setting.js';

export function DisplaySettings() {
    const { t } = useTranslation('settings');
    const languages = [
        { label: t('display.phoneLanguage'), value: null },
        ...LANGUAGES.map((value) => ({ label: LANGUAGE_NAMES[value], value })),
    ];

    return (
        <Section label={t('display.label')}>
            <StepperRow
                detail={t('display.hudDetail')}
                format={(value) => t('common:units.percent', { value })}
                max={100}
                min={20}
                step={20}
                title={t('display.hud')}
                {...useSetting('hudBrightnessPercent')}
            />
            <ControlRow title={t('display.language')}>
                <ChipChoice
                    label={t('display.language')}
                    options={languages}
                    {...useSetting('language')}
                />
            </ControlRow>
        </Section>
    );
}
