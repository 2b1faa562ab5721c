import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Lock from 'lucide-react-native/icons/lock';
import { useContext, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsMoving } from '../../lib/store/drive/drive-selectors.js';
import { Field, InlineNote } from './field.js';
import { inputStyle } from './input-style.js';
import { IsInSheetContext } from './sheet.js';
import { usePalette } from './theme-scope.js';
import { useServices } from './use-services.js';

/**
 * The app's only text input, bound to a react-hook-form field, and so the one place that stops typing in a
 * moving car. `error` is the sentence to show while the field is invalid.
 */
export function TextField({ control, error, label, name, testID, ...props }) {
    const { t } = useTranslation();
    const palette = usePalette();
    const { SheetTextInput = BottomSheetTextInput } = useServices();
    const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
    const isMoving = useSelector(selectIsMoving);
    const { field, fieldState } = useController({ control, name });

    useEffect(() => {
        if (isMoving) Keyboard.dismiss();
    }, [isMoving]);

    return (
        <Field
            error={fieldState.invalid && error}
            label={label}
            testID={testID}
        >
            <Input
                aria-label={label}
                onBlur={field.onBlur}
                onChangeText={field.onChange}
                placeholderTextColor={palette.muted}
                readOnly={isMoving}
                ref={field.ref}
                style={[
                    inputStyle(palette, { hasError: fieldState.invalid }),
                    isMoving && { backgroundColor: palette.inset },
                    props.multiline && {
                        minHeight: 104,
                        paddingVertical: 12,
                        verticalAlign: 'top',
                    },
                ]}
                testID={testID}
                value={field.value}
                {...props}
            />
            {isMoving && (
                <InlineNote
                    glyph={Lock}
                    message={t('noTyping')}
                    testID={`${testID}-locked`}
                    tone="warning"
                />
            )}
        </Field>
    );
}
