import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Text } from './text.js';

export function Card({ className = '', ...props }) {
    return (
        <View
            className={`overflow-hidden rounded-card border border-line bg-card ${className}`}
            {...props}
        />
    );
}

export function Divider() {
    return <View className="h-px bg-line" />;
}

function SectionLabel({ children }) {
    return (
        <Text
            aria-level={2}
            className="px-1"
            role="heading"
            tone="muted"
            variant="label"
        >
            {children}
        </Text>
    );
}

/** A labelled card whose children are divided by hairlines. */
export function Section({ children, label, testID }) {
    return (
        <View className="gap-2" testID={testID}>
            {label && <SectionLabel>{label}</SectionLabel>}
            <Card>
                {Children.toArray(children).map((child, index) => (
                    <Fragment key={child.key}>
                        {index > 0 && <Divider />}
                        {child}
                    </Fragment>
                ))}
            </Card>
        </View>
    );
}
