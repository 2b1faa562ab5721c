import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from './button.js';
import { Icon, IconTile } from './icon.js';
import { Text } from './text.js';

const LAYOUT = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

function RowText({ className, detail, title }) {
    return (
        <View className={className}>
            <Text variant="strong">{title}</Text>
            {Boolean(detail) && (
                <Text tone="muted" variant="detail">
                    {detail}
                </Text>
            )}
        </View>
    );
}

/** A leading icon, two lines and a trailing view. With `onPress` the whole row is a button. */
export function Row({
    detail,
    glyph,
    leading,
    title,
    tone,
    trailing,
    ...props
}) {
    const content = (
        <>
            {glyph ? <IconTile glyph={glyph} size={36} tone={tone} /> : leading}
            <RowText className="flex-1" detail={detail} title={title} />
            {trailing}
        </>
    );

    if (!props.onPress) {
        return (
            <View className={LAYOUT} {...props}>
                {content}
            </View>
        );
    }

    return (
        <Pressable
            className={`${LAYOUT} active:opacity-60`}
            role="button"
            {...props}
        >
            {content}
        </Pressable>
    );
}

export function SwitchRow({ isOn, onChange, ...props }) {
    return (
        <Row
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            role="switch"
            trailing={
                <View
                    className={`h-7 w-12 rounded-full p-0.5 ${isOn ? 'items-end bg-accent' : 'items-start bg-outline'}`}
                >
                    <View className="size-6 items-center justify-center rounded-full bg-card">
                        {isOn && (
                            <Icon
                                glyph={Check}
                                size={14}
                                strokeWidth={3}
                                tone="accent"
                            />
                        )}
                    </View>
                </View>
            }
            {...props}
        />
    );
}

/** A title with its control beneath. */
export function ControlRow({ children, detail, title }) {
    return (
        <View className="gap-3 px-4 py-3">
            <RowText detail={detail} title={title} />
            {children}
        </View>
    );
}

export function StepperRow({
    detail,
    format,
    max,
    min,
    onChange,
    step,
    testID,
    title,
    value,
}) {
    const { t } = useTranslation();

    return (
        <View className={`${LAYOUT} flex-wrap justify-end`}>
            <RowText
                className="min-w-32 flex-1"
                detail={detail}
                title={title}
            />
            <View className="flex-row items-center">
                <IconButton
                    glyph={Minus}
                    isDisabled={value <= min}
                    label={t('decrease', { title })}
                    onPress={() => onChange(Math.max(min, value - step))}
                    testID={`${testID}-decrease`}
                />
                <Text
                    aria-live="polite"
                    className="min-w-[76px] px-1 text-center"
                    testID={testID}
                    variant="number"
                >
                    {format(value)}
                </Text>
                <IconButton
                    glyph={Plus}
                    isDisabled={value >= max}
                    label={t('increase', { title })}
                    onPress={() => onChange(Math.min(max, value + step))}
                    testID={`${testID}-increase`}
                />
            </View>
        </View>
    );
}
