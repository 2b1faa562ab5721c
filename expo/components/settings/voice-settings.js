import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { announce } from '../../lib/store/drive/announce.js';
import { AUDIO_ROUTES } from '../../lib/store/settings/settings-slice.js';
import { Button } from '../design-system/button.js';
import { Section } from '../design-system/card.js';
import { ChipChoice } from '../design-system/chip.js';
import { ControlRow, SwitchRow } from '../design-system/row.js';
import { Text } from '../design-system/text.js';
import { useSetting, useSwitchSetting } from './use-setting.js';

export function VoiceSettings() {
    const { t } = useTranslation('settings');
    const dispatch = useDispatch();
    const audioRoute = useSetting('audioRoute');

    return (
        <Section label={t('voice.label')}>
            <SwitchRow
                detail={t('voice.detail')}
                title={t('voice.title')}
                {...useSwitchSetting('voice')}
            />
            <ControlRow title={t('voice.route')}>
                <ChipChoice
                    label={t('voice.route')}
                    options={AUDIO_ROUTES.map((value) => ({
                        label: t(`voice.routes.${value}`),
                        value,
                    }))}
                    {...audioRoute}
                />
                <Text testID="audio-route-hint" tone="muted" variant="detail">
                    {t(`voice.hints.${audioRoute.value}`)}
                </Text>
                <Button
                    glyph={Volume2}
                    label={t('voice.test')}
                    onPress={() => dispatch(announce({ stage: 'test' }))}
                    testID="test-voice-button"
                    variant="secondary"
                />
            </ControlRow>
        </Section>
    );
}
