import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isAverageOver } from '../../lib/drive/sections.js';
import { summariseSite } from '../../lib/drive/sites.js';
import {
    selectIsOverLimit,
    selectLimitKmh,
    selectSection,
    selectSignal,
    selectSpeedKmh,
    selectUpcoming,
} from '../../lib/store/drive/drive-selectors.js';
import { Digits } from '../design-system/digits.js';
import { Icon } from '../design-system/icon.js';
import { Text } from '../design-system/text.js';
import { FIXED_COLORS } from '../design-system/theme.js';
import { useFormats } from '../design-system/use-formats.js';
import { HAZARD_LOOKS } from '../hazards/hazard-look.js';
import { LimitSign } from '../hazards/limit-sign.js';

const { hudAlert, hudHazard, hudSpeed, white } = FIXED_COLORS;

function Caption({ children, color }) {
    return (
        <Text
            allowFontScaling={false}
            className="text-center"
            style={{ color }}
            variant="title"
        >
            {children}
        </Text>
    );
}

export function HudSpeed({ unit }) {
    const { t } = useTranslation('drive');
    const speedKmh = useSelector(selectSpeedKmh);
    const signal = useSelector(selectSignal);
    const isOver = useSelector(selectIsOverLimit);
    const color = isOver ? hudAlert : hudSpeed;
    const caption = isOver ? 'overLimit' : 'speedUnit';

    return (
        <View className="items-center">
            <Digits color={color} size={unit * 0.5} testID="hud-speed">
                {speedKmh ?? '––'}
            </Digits>
            <Caption color={color}>
                {t(signal === 'good' ? caption : `signal.${signal}`)}
            </Caption>
        </View>
    );
}

export function HudHazard({ unit }) {
    const { t } = useTranslation('hazards');
    const formats = useFormats();
    const upcoming = useSelector(selectUpcoming);
    const limitKmh = useSelector(selectLimitKmh);

    if (!upcoming) return null;

    const { type } = summariseSite(upcoming.hazards);
    const [distance, distanceUnit] = formats
        .roughDistance(upcoming.distanceM)
        .split(/\s/);

    return (
        <View className="items-center" testID="hud-hazard">
            <View className="flex-row items-center gap-2">
                <Icon
                    color={hudHazard}
                    glyph={HAZARD_LOOKS[type].glyph}
                    size={unit * 0.17}
                    strokeWidth={2.5}
                />
                <Digits color={hudHazard} size={unit * 0.19}>
                    {distance}
                </Digits>
                <Caption color={hudHazard}>{distanceUnit}</Caption>
                {limitKmh !== null && (
                    <LimitSign
                        isInverted
                        limitKmh={limitKmh}
                        size={unit * 0.21}
                    />
                )}
            </View>
            <Caption color={hudHazard}>{t(`types.${type}`)}</Caption>
        </View>
    );
}

export function HudSection({ unit }) {
    const { t } = useTranslation('drive');
    const formats = useFormats();
    const section = useSelector(selectSection);

    if (!section) return null;

    const isOver = isAverageOver(section);
    const color = isOver ? hudAlert : white;

    return (
        <View className="items-center" testID="hud-section">
            <View className="flex-row items-center gap-4">
                <Digits color={color} size={unit * 0.17}>
                    Ø{Math.round(section.averageKmh)}
                </Digits>
                {section.hazard.speedLimit && (
                    <LimitSign
                        isInverted
                        limitKmh={section.hazard.speedLimit}
                        size={unit * 0.21}
                    />
                )}
            </View>
            <Caption color={color}>
                {t(isOver ? 'section.over' : 'section.average')} ·{' '}
                {formats.roughDistance(section.remainingM)}
            </Caption>
        </View>
    );
}
