import { View } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { SOFT_BACKGROUNDS } from './tones.js';

export function Badge({ glyph, label, testID, tone = 'muted' }) {
    return (
        <View
            className={`min-h-7 shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${SOFT_BACKGROUNDS[tone]}`}
            testID={testID}
        >
            {glyph && <Icon glyph={glyph} size={14} tone={tone} />}
            <Text className="shrink" tone={tone} variant="caption">
                {label}
            </Text>
        </View>
    );
}
