import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { SOLID_BACKGROUNDS } from './tones.js';

export function ProgressBar({
    className = 'h-2 rounded-full',
    label,
    share,
    testID,
    tone = 'accent',
}) {
    const percent = Math.round(clamp(share, 0, 1) * 100);

    return (
        <View
            aria-label={label}
            aria-valuemax={100}
            aria-valuemin={0}
            aria-valuenow={percent}
            className={`overflow-hidden bg-inset ${className}`}
            role="progressbar"
            testID={testID}
        >
            <View
                className={`h-full ${SOLID_BACKGROUNDS[tone]}`}
                style={{ width: `${percent}%` }}
            />
        </View>
    );
}
