import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Digits } from '../design-system/digits.js';
import { FIXED_COLORS } from '../design-system/theme.js';

/** On the HUD it `isInverted`: a white disc would glare on the windshield. */
export function LimitSign({ isInverted = false, limitKmh, size, testID }) {
    const { t } = useTranslation('hazards');
    const { black, signRing, white } = FIXED_COLORS;

    return (
        <View
            accessible
            aria-label={t('limit', { limit: limitKmh })}
            className="items-center justify-center rounded-full"
            role="img"
            style={{
                backgroundColor: isInverted ? black : white,
                borderColor: signRing,
                borderWidth: size * 0.11,
                height: size,
                width: size,
            }}
            testID={testID}
        >
            <Digits
                color={isInverted ? white : black}
                size={size * (limitKmh < 100 ? 0.46 : 0.36)}
            >
                {limitKmh}
            </Digits>
        </View>
    );
}
