import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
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
import { dialPaths } from './dial-ticks.js';

const SMALLEST_DIAL = 250;
const LARGEST_DIAL = 420;

function Speed({ size }) {
    const { t } = useTranslation('drive');
    const palette = usePalette();
    const speedKmh = useSelector(selectSpeedKmh);
    const isOver = useSelector(selectIsOverLimit);
    const calmColor = speedKmh === null ? palette.outline : palette.ink;

    return (
        <View accessible className="items-center">
            <Digits
                color={isOver ? palette.danger : calmColor}
                size={size}
                testID="drive-speed"
            >
                {speedKmh ?? '––'}
            </Digits>
            <Text
                maxFontSizeMultiplier={1.2}
                style={{ marginTop: -size * 0.08 }}
                tone={isOver ? 'danger' : 'muted'}
                variant="strong"
            >
                {t(isOver ? 'overLimit' : 'speedUnit')}
            </Text>
        </View>
    );
}

function Limit({ size }) {
    const limitKmh = useSelector(selectLimitKmh);

    return (
        limitKmh !== null && (
            <LimitSign limitKmh={limitKmh} size={size} testID="drive-limit" />
        )
    );
}

function Ticks({ size }) {
    const { accent, danger, line } = usePalette();
    const paths = dialPaths(
        useSelector(selectSpeedKmh),
        useSelector(selectLimitKmh),
    );

    return (
        <Svg height={size} viewBox="0 0 100 100" width={size}>
            {Object.entries({ lit: accent, over: danger, unlit: line }).map(
                ([name, color]) => (
                    <Path
                        d={paths[name]}
                        key={name}
                        stroke={color}
                        strokeLinecap="round"
                        strokeWidth={1.3}
                    />
                ),
            )}
        </Svg>
    );
}

/** Takes the room that banners and cards leave: a dial where there is enough, else the bare figures. */
export function Speedometer() {
    const [{ height, width }, setRoom] = useState({ height: 100, width: 280 });
    const size = Math.min(height - 16, width, LARGEST_DIAL);
    const bareSize = Math.min(width / 2.7, (height - 20) / 1.15);

    return (
        <View
            className="min-h-[100px] flex-1"
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        >
            <View className="absolute inset-0 flex-row items-center justify-center gap-4">
                {size < SMALLEST_DIAL ? (
                    <>
                        <Speed size={bareSize} />
                        <Limit size={bareSize * 0.72} />
                    </>
                ) : (
                    <View
                        className="items-center justify-center"
                        style={{
                            height: size,
                            paddingBottom: size * 0.04,
                            width: size,
                        }}
                    >
                        <View aria-hidden className="absolute inset-0">
                            <Ticks size={size} />
                        </View>
                        <Speed size={size * 0.38} />
                        <View className="absolute bottom-0">
                            <Limit size={size * 0.26} />
                        </View>
                    </View>
                )}
            </View>
        </View>
    );
}
