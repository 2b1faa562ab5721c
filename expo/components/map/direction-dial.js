import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, G, Line, Path, Svg, Text } from 'react-native-svg';
import { nameHeading } from '../../lib/map/hazard-facts.js';
import { usePalette } from '../design-system/theme-scope.js';
import { FONTS } from '../design-system/theme.js';

const RADIUS = 76;
const STEP_DEGREES = 5;
const LETTERS = { e: [47, 0], n: [0, -47], s: [0, 47], w: [-47, 0] };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The next multiple of five degrees, clockwise for `1` and anticlockwise for `-1`. */
export function stepDirection(degrees, sign) {
    return (
        (sign *
            (Math.floor((sign * degrees) / STEP_DEGREES) + 1) *
            STEP_DEGREES +
            360) %
        360
    );
}

function Face({ degrees }) {
    const { t } = useTranslation('map');
    const { accent, card, inset, muted, outline } = usePalette();

    return (
        <Svg
            height={2 * RADIUS}
            viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
            width={2 * RADIUS}
        >
            <Circle fill={inset} r={RADIUS} />
            {range(0, 360, 10).map((tick) => (
                <Line
                    key={tick}
                    stroke={outline}
                    strokeLinecap="round"
                    strokeWidth={tick % 90 === 0 ? 2 : 1}
                    transform={`rotate(${tick})`}
                    y1={-70}
                    y2={tick % 30 === 0 ? -61 : -65}
                />
            ))}
            {Object.entries(LETTERS).map(([point, [x, y]]) => (
                <Text
                    fill={muted}
                    fontFamily={FONTS.heavy}
                    fontSize={12}
                    key={point}
                    textAnchor="middle"
                    x={x}
                    y={y + 4}
                >
                    {t(`compassLetters.${point}`)}
                </Text>
            ))}
            <G transform={`rotate(${degrees})`}>
                <Path
                    d="M0 0-26-71.4A76 76 0 0 1 26-71.4z"
                    fill={accent}
                    opacity={0.16}
                />
                <Path
                    d="M0-26 15 16 0 8-15 16z"
                    fill={accent}
                    stroke={accent}
                    strokeLinejoin="round"
                    strokeWidth={3}
                />
                <Circle
                    cy={-66}
                    fill={accent}
                    r={8.5}
                    stroke={card}
                    strokeWidth={3}
                />
            </G>
        </Svg>
    );
}

export function DirectionDial({ degrees, onChange }) {
    const { t } = useTranslation('map');

    function pointAt({ x, y }) {
        const radians = Math.atan2(x - RADIUS, RADIUS - y);

        onChange((Math.round((radians * 180) / Math.PI) + 360) % 360);
    }

    // It claims the touch at once, or the sheet around it would scroll instead.
    const drag = Gesture.Pan()
        .minDistance(0)
        .runOnJS(true)
        .onBegin(pointAt)
        .onUpdate(pointAt);

    return (
        <GestureDetector gesture={drag}>
            <View
                accessibilityActions={ACTIONS}
                accessible
                aria-label={t('object.heading')}
                aria-valuemax={359}
                aria-valuemin={0}
                aria-valuenow={degrees}
                aria-valuetext={`${degrees}°, ${nameHeading(t, degrees)}`}
                collapsable={false}
                onAccessibilityAction={({ nativeEvent }) =>
                    onChange(
                        stepDirection(
                            degrees,
                            nativeEvent.actionName === 'increment' ? 1 : -1,
                        ),
                    )
                }
                role="slider"
                testID="object-direction-dial"
            >
                <Face degrees={degrees} />
            </View>
        </GestureDetector>
    );
}
