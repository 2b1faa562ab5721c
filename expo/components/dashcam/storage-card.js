import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { protectedBytes, totalBytes } from '../../lib/dashcam/clip-rules.js';
import {
    selectCapBytes,
    selectClips,
} from '../../lib/store/dashcam/dashcam-selectors.js';
import { Card } from '../design-system/card.js';
import { ProgressBar } from '../design-system/progress-bar.js';
import { Text } from '../design-system/text.js';
import { useFormats } from '../design-system/use-formats.js';

export function StorageCard() {
    const { t } = useTranslation('dashcam');
    const { bytes } = useFormats();
    const clips = useSelector(selectClips);
    const capBytes = useSelector(selectCapBytes);
    const usedBytes = totalBytes(clips);
    const keptBytes = protectedBytes(clips);

    return (
        <Card className="gap-2 px-4 py-3" testID="dashcam-storage">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <Text variant="strong">
                    {t('clips.count', { count: clips.length })}
                </Text>
                <Text tone="muted" variant="caption">
                    {t('storage.used', {
                        cap: bytes(capBytes),
                        used: bytes(usedBytes),
                    })}
                </Text>
            </View>
            <ProgressBar
                label={t('storage.label')}
                share={usedBytes / capBytes}
                tone={keptBytes >= capBytes ? 'danger' : 'accent'}
            />
            <Text tone="muted" variant="detail">
                {keptBytes > 0
                    ? t('storage.protected', { size: bytes(keptBytes) })
                    : t('storage.loop')}
            </Text>
        </Card>
    );
}
