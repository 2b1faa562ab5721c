import { View } from 'react-native';
import { Text } from './text.js';

/** A small label over its value. */
export function Fact({
    className = '',
    label,
    testID,
    tone,
    value,
    variant = 'number',
}) {
    return (
        <View className={`gap-1 ${className}`}>
            <Text tone="muted" variant="label">
                {label}
            </Text>
            <Text testID={testID} tone={tone} variant={variant}>
                {value}
            </Text>
        </View>
    );
}

export function StatTile(props) {
    return (
        <Fact
            className="flex-1 justify-between rounded-row border border-line bg-card p-3"
            variant="figure"
            {...props}
        />
    );
}
