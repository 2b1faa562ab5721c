import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
    selectIsOverLimit,
    selectLimitKmh,
    selectSpeedKmh,
} from '../../lib/store/drive/drive-selectors.js';
import { Digits } from '../design-system/digits.js';
import { Text } from '../design-system/text.js';
import { usePalette } from '../design-system/theme-scope.js';
import { LimitSign } from '../hazards/limit-sign.js';

export function Speedometer({ size }) {
    const { t } = useTranslation('drive');
    const palette = usePalette();
    const speedKmh = useSelector(selectSpeedKmh);
    const limitKmh = useSelector(selectLimitKmh);
    const isOver = useSelector(selectIsOverLimit);
    const calmColor = speedKmh === null ? palette.outline : palette.ink;

    return (
        <View className="grow flex-row items-center justify-center gap-4">
            <View accessible className="items-center">
                <Digits
                    color={isOver ? palette.danger : calmColor}
                    size={size}
                    testID="drive-speed"
                >
                    {speedKmh ?? '––'}
                </Digits>
                <Text
                    testID="drive-speed-unit"
                    tone={isOver ? 'danger' : 'muted'}
                    variant="label"
                >
                    {t(isOver ? 'overLimit' : 'speedUnit')}
                </Text>
            </View>
            {limitKmh !== null && (
                <LimitSign
                    limitKmh={limitKmh}
                    size={size * 0.72}
                    testID="drive-limit"
                />
            )}
        </View>
    );
}
