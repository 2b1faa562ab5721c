import { Picker } from '@react-native-picker/picker';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from './field.js';
import { inputStyle } from './input-style.js';
import { usePalette } from './theme-scope.js';

/** The system's picker over `options` of `{label, value}`, bound to a react-hook-form field. */
export function SelectField({ control, label, name, options, testID }) {
    const palette = usePalette();
    const { field } = useController({ control, name });

    return (
        <Field label={label}>
            <View className="overflow-hidden rounded-input border border-outline">
                <Picker
                    // The phone's pickers drop aria-label.
                    accessibilityLabel={label}
                    dropdownIconColor={palette.muted}
                    itemStyle={{
                        color: palette.ink,
                        fontSize: 17,
                        height: 132,
                    }}
                    onValueChange={(value) => field.onChange(value)}
                    prompt={label}
                    selectedValue={field.value}
                    style={{ ...inputStyle(palette), borderWidth: 0 }}
                    testID={testID}
                >
                    {options.map((option) => (
                        <Picker.Item
                            key={option.value}
                            label={option.label}
                            value={option.value}
                        />
                    ))}
                </Picker>
            </View>
        </Field>
    );
}
