import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Card } from '../design-system/card.js';
import { Text } from '../design-system/text.js';
import { usePalette } from '../design-system/theme-scope.js';
import { useFormats } from '../design-system/use-formats.js';
import { buildChart } from './chart-paths.js';

const HEIGHT = 88;
// Half a label's height, so that each grid line meets the middle of its figure.
const INSET = 9;

function Key({ className, label }) {
    return (
        <View className="flex-row items-center gap-1.5">
            <View className={`w-4 rounded-full ${className}`} />
            <Text tone="muted" variant="detail">
                {label}
            </Text>
        </View>
    );
}

export function SpeedChart({ trip: { points, speedingEvents, summary } }) {
    const { t } = useTranslation('trips');
    const formats = useFormats();
    const palette = usePalette();
    const [width, setWidth] = useState(0);
    const { limitPath, speedPath, topKmh, xOf } = useMemo(
        () => buildChart(points, { height: HEIGHT, width }),
        [points, width],
    );

    return (
        <Card className="gap-1 p-3" testID="speed-chart">
            <View className="flex-row flex-wrap gap-x-4">
                <Key className="h-0.5 bg-accent" label={t('chart.speed')} />
                <Key className="h-1 bg-danger" label={t('chart.limit')} />
            </View>
            <View
                accessible
                aria-label={t('chart.description', {
                    speed: formats.speed(summary.maxSpeedKmh),
                })}
                className="flex-row gap-2"
                role="img"
            >
                <View className="w-7 items-end justify-between">
                    {[topKmh, topKmh / 2, 0].map((speedKmh) => (
                        <Text
                            allowFontScaling={false}
                            key={speedKmh}
                            tone="muted"
                            variant="detail"
                        >
                            {speedKmh}
                        </Text>
                    ))}
                </View>
                <View
                    className="flex-1"
                    onLayout={({ nativeEvent }) =>
                        setWidth(nativeEvent.layout.width)
                    }
                >
                    <Svg height={HEIGHT + 2 * INSET} width="100%">
                        <G transform={`translate(0 ${INSET})`}>
                            {speedingEvents.map(
                                ({ durationS, id, startedAt }) => {
                                    const x = xOf(Date.parse(startedAt));

                                    return (
                                        <Rect
                                            fill={palette.dangerSoft}
                                            height={HEIGHT}
                                            key={id}
                                            width={Math.max(
                                                2,
                                                xOf(
                                                    Date.parse(startedAt) +
                                                        durationS * 1000,
                                                ) - x,
                                            )}
                                            x={x}
                                        />
                                    );
                                },
                            )}
                            <Path
                                d={`M0 0H${width}M0 ${HEIGHT / 2}H${width}M0 ${HEIGHT}H${width}`}
                                stroke={palette.line}
                            />
                            <Path
                                d={limitPath}
                                fill="none"
                                stroke={palette.danger}
                                strokeLinecap="round"
                                strokeWidth={4}
                                testID="speed-chart-limit"
                            />
                            <Path
                                d={speedPath}
                                fill="none"
                                stroke={palette.accent}
                                strokeLinejoin="round"
                                strokeWidth={2}
                            />
                        </G>
                    </Svg>
                </View>
            </View>
            <View className="ml-9 flex-row justify-between">
                <Text tone="muted" variant="detail">
                    {formats.time(summary.startedAt)}
                </Text>
                <Text tone="muted" variant="detail">
                    {formats.time(summary.endedAt)}
                </Text>
            </View>
        </Card>
    );
}
