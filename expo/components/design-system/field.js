import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';

export function InlineNote({
    glyph = CircleAlert,
    message,
    testID,
    tone = 'danger',
}) {
    return (
        <View
            className="flex-row items-center gap-1.5"
            role="alert"
            testID={testID}
        >
            <Icon glyph={glyph} size={16} tone={tone} />
            <Text className="flex-1" tone={tone} variant="detail">
                {message}
            </Text>
        </View>
    );
}

/** A label above a control, and its error below. */
export function Field({ children, error, label, testID }) {
    return (
        <View className="gap-2">
            <Text tone="muted" variant="label">
                {label}
            </Text>
            {children}
            {Boolean(error) && (
                <InlineNote message={error} testID={`${testID}-error`} />
            )}
        </View>
    );
}
