import { zodResolver } from '@hookform/resolvers/zod';
import { kebabCase, mapValues } from 'es-toolkit';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { TextField } from '../design-system/text-field.js';
import { CallButton, useCall } from './call-button.js';

/** Text fields and one button. `fields` gives each by name: its `schema`, any `initial` text, and its TextField props. */
export function AccountForm({ action, fields, onSubmit }) {
    const call = useCall();
    const { control, handleSubmit } = useForm({
        defaultValues: mapValues(fields, ({ initial = '' }) => initial),
        resolver: zodResolver(
            z.object(mapValues(fields, ({ schema }) => schema)),
        ),
    });
    const submit = handleSubmit((values) => call.run(() => onSubmit(values)));

    return (
        <View className="gap-4">
            {Object.entries(fields).map(
                ([name, { initial, schema, ...props }]) => (
                    <TextField
                        autoCapitalize="none"
                        autoCorrect={false}
                        control={control}
                        key={name}
                        name={name}
                        onSubmitEditing={submit}
                        testID={`account-${kebabCase(name)}`}
                        {...props}
                    />
                ),
            )}
            <CallButton
                call={call}
                isLarge
                label={action}
                onPress={submit}
                testID="account-submit-button"
            />
        </View>
    );
}
