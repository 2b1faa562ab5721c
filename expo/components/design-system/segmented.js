import { Pressable, View } from 'react-native';
import { Text } from './text.js';

/** One choice among two or three short `options` of `{label, value}`. */
export function Segmented({ label, onChange, options, testID, value }) {
    return (
        <View
            aria-label={label}
            className="flex-row rounded-full bg-inset p-1"
            role="radiogroup"
        >
            {options.map((option) => {
                const isSelected = option.value === value;

                return (
                    <Pressable
                        aria-checked={isSelected}
                        className={`min-h-touch flex-1 items-center justify-center rounded-full border px-2 active:opacity-70 ${isSelected ? 'border-outline bg-card' : 'border-inset bg-inset'}`}
                        key={option.value}
                        onPress={() => onChange(option.value)}
                        role="radio"
                        testID={`${testID}-${option.value}`}
                    >
                        <Text
                            className="text-center"
                            tone={isSelected ? 'ink' : 'muted'}
                            variant="caption"
                        >
                            {option.label}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}
