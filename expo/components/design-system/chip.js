import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';

export function Chip({
    glyph,
    isSelected,
    label,
    role = 'checkbox',
    ...props
}) {
    const tone = isSelected ? 'accent' : 'muted';

    return (
        <Pressable
            aria-checked={isSelected}
            className={`min-h-touch min-w-touch flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 active:opacity-70 ${isSelected ? 'border-accent bg-accent-soft' : 'border-line bg-card'}`}
            role={role}
            {...props}
        >
            {glyph && <Icon glyph={glyph} size={16} tone={tone} />}
            <Text tone={tone} variant="caption">
                {label}
            </Text>
            {isSelected && (
                <Icon glyph={Check} size={14} strokeWidth={3} tone={tone} />
            )}
        </Pressable>
    );
}

/** One choice among `options` of `{label, value}`, wrapping onto further lines. */
export function ChipChoice({ label, onChange, options, testID, value }) {
    return (
        <View
            aria-label={label}
            className="flex-row flex-wrap gap-2"
            role="radiogroup"
        >
            {options.map((option) => (
                <Chip
                    isSelected={option.value === value}
                    key={option.value}
                    label={option.label}
                    onPress={() => onChange(option.value)}
                    role="radio"
                    testID={`${testID}-${option.value}`}
                />
            ))}
        </View>
    );
}
