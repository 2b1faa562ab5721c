import { union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
    clipsOverCap,
    totalBytes,
    VIDEO_BYTES_PER_S,
} from '../../lib/dashcam/clip-rules.js';
import { BYTES_PER_MB } from '../../lib/i18n/formats.js';
import { selectClips } from '../../lib/store/dashcam/dashcam-selectors.js';
import { askForAccess } from '../../lib/store/dashcam/dashcam-thunks.js';
import { CLIP_LENGTHS_S } from '../../lib/store/settings/settings-slice.js';
import { AccessBanner } from '../design-system/access-banner.js';
import { Section } from '../design-system/card.js';
import { ChipChoice } from '../design-system/chip.js';
import { useConfirm } from '../design-system/confirm.js';
import { ControlRow, SwitchRow } from '../design-system/row.js';
import { Segmented } from '../design-system/segmented.js';
import { useFormats } from '../design-system/use-formats.js';
import { useSetting, useSwitchSetting } from './use-setting.js';

const CAPS_MB = [512, 1024, 2048, 4096, 8192, 16_384];

function CapRow() {
    const { t } = useTranslation('dashcam');
    const confirm = useConfirm();
    const { bytes, dateTime, duration } = useFormats();
    const clips = useSelector(selectClips);
    const cap = useSetting('storageCapMB');

    async function change(capMB) {
        const doomed = clipsOverCap(clips, capMB * BYTES_PER_MB);
        const isAgreed =
            doomed.length === 0 ||
            (await confirm({
                action: t('settings.lower.action'),
                body: t('settings.lower.body', {
                    size: bytes(totalBytes(doomed)),
                    until: dateTime(doomed.at(-1).startedAt),
                }),
                title: t('settings.lower.title', { count: doomed.length }),
            }));

        if (isAgreed) cap.onChange(capMB);
    }

    return (
        <ControlRow
            detail={t('settings.capDetail', {
                duration: duration(
                    (cap.value * BYTES_PER_MB) / VIDEO_BYTES_PER_S,
                ),
            })}
            title={t('settings.cap')}
        >
            <ChipChoice
                {...cap}
                label={t('settings.cap')}
                onChange={change}
                options={union(CAPS_MB, [cap.value])
                    .sort((a, b) => a - b)
                    .map((value) => ({
                        label: bytes(value * BYTES_PER_MB),
                        value,
                    }))}
            />
        </ControlRow>
    );
}

/** A switch that asks for its permission as it is turned on, while the car still stands. */
function useSwitchWithAccess(setting, name) {
    const dispatch = useDispatch();
    const props = useSwitchSetting(setting);

    return {
        ...props,
        onChange(isOn) {
            props.onChange(isOn);

            if (isOn) dispatch(askForAccess(name));
        },
    };
}

export function DashcamSettings() {
    const { t } = useTranslation('dashcam');
    const { duration } = useFormats();
    const autoStart = useSwitchWithAccess('autoDashcam', 'camera');
    const sound = useSwitchWithAccess('dashcamSound', 'microphone');

    return (
        <View className="gap-2" testID="dashcam-settings">
            <Section label={t('common:screens.Dashcam')}>
                <SwitchRow
                    detail={t('settings.autoDetail')}
                    title={t('settings.auto')}
                    {...autoStart}
                />
                <SwitchRow
                    detail={t('settings.soundDetail')}
                    title={t('settings.sound')}
                    {...sound}
                />
            </Section>
            {autoStart.isOn && <AccessBanner name="camera" />}
            {sound.isOn && <AccessBanner name="microphone" />}
            <Section>
                <ControlRow title={t('settings.length')}>
                    <Segmented
                        label={t('settings.length')}
                        options={CLIP_LENGTHS_S.map((value) => ({
                            label: duration(value),
                            value,
                        }))}
                        {...useSetting('clipLengthS')}
                    />
                </ControlRow>
                <CapRow />
            </Section>
        </View>
    );
}
