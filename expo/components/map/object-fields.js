import { MAX_LANE } from '@farbeam/functions/shared/hazard.js';
import { clamp, range, xor } from 'es-toolkit';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nameHeading } from '../../lib/map/hazard-facts.js';
import { IconButton } from '../design-system/button.js';
import { Chip } from '../design-system/chip.js';
import { Field } from '../design-system/field.js';
import { Segmented } from '../design-system/segmented.js';
import { Text } from '../design-system/text.js';
import { DirectionDial, stepDirection } from './direction-dial.js';

const USUAL_LANES = 4;

function HeadingControl({ control }) {
    const { t } = useTranslation('map');
    const { onChange, value } = useController({
        control,
        name: 'direction',
    }).field;
    const title = t('object.heading');

    return (
        <>
            <View className="flex-row items-center justify-evenly gap-3 pt-1">
                <DirectionDial degrees={value} onChange={onChange} />
                <View className="w-[120px] items-center">
                    <Text testID="object-direction" variant="figure">
                        {value}°
                    </Text>
                    <Text className="text-center" tone="muted" variant="detail">
                        {nameHeading(t, value)}
                    </Text>
                    <View className="mt-3 flex-row gap-2">
                        <IconButton
                            glyph={RotateCcw}
                            label={t('common:decrease', { title })}
                            onPress={() => onChange(stepDirection(value, -1))}
                            testID="object-direction-decrease"
                        />
                        <IconButton
                            glyph={RotateCw}
                            label={t('common:increase', { title })}
                            onPress={() => onChange(stepDirection(value, 1))}
                            testID="object-direction-increase"
                        />
                    </View>
                </View>
            </View>
            <Text tone="muted" variant="detail">
                {t('object.headingHint')}
            </Text>
        </>
    );
}

export function DirectionField({ control }) {
    const { t } = useTranslation('map');
    const { onChange, value: isBoth } = useController({
        control,
        name: 'bothDirections',
    }).field;

    return (
        <Field label={t('facts.direction')}>
            <Segmented
                label={t('facts.direction')}
                onChange={(choice) => onChange(choice === 'both')}
                options={[
                    { label: t('facts.bothDirections'), value: 'both' },
                    { label: t('object.oneDirection'), value: 'one' },
                ]}
                testID="object-ways"
                value={isBoth ? 'both' : 'one'}
            />
            {!isBoth && <HeadingControl control={control} />}
        </Field>
    );
}

/** Choosing the last lane offers two more, for the few roads that are wider. */
export function LanesField({ control }) {
    const { t } = useTranslation('map');
    const { onChange, value: lanes } = useController({
        control,
        name: 'lanes',
    }).field;
    const highest = Math.max(0, ...lanes);
    const offered =
        highest < USUAL_LANES ? USUAL_LANES : clamp(highest + 2, MAX_LANE);

    return (
        <Field label={t('facts.lanes')}>
            <View
                aria-label={t('facts.lanes')}
                className="flex-row flex-wrap gap-2"
                role="group"
            >
                {range(1, offered + 1).map((lane) => (
                    <Chip
                        isSelected={lanes.includes(lane)}
                        key={lane}
                        label={`${lane}`}
                        onPress={() => onChange(xor(lanes, [lane]))}
                        testID={`object-lane-${lane}`}
                    />
                ))}
            </View>
            <Text tone="muted" variant="detail">
                {t('object.lanesHint')}
            </Text>
        </Field>
    );
}
