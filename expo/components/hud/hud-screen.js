import { MINUTE_MS } from '@farbeam/functions/shared/time.js';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectSettings } from '../../lib/store/settings/settings-slice.js';
import { FIXED_COLORS } from '../design-system/theme.js';
import { useIsLandscape } from '../design-system/use-is-landscape.js';
import { useIsShown } from '../design-system/use-is-shown.js';
import { useKeepAwake } from '../design-system/use-keep-awake.js';
import { useNow } from '../design-system/use-now.js';
import { HudHazard, HudSection, HudSpeed } from './hud-readouts.js';

// Hours of bright digits in one place would burn into an OLED screen.
const DRIFT_POINTS = [0, 4, 8, 4, 0, -4, -8, -4];

export default function HudScreen({ navigation }) {
    const { t } = useTranslation('drive');
    const { height, width } = useWindowDimensions();
    const { left, right } = useSafeAreaInsets();
    const { hudBrightnessPercent } = useSelector(selectSettings);
    const isLandscape = useIsLandscape();
    const drift =
        DRIFT_POINTS[Math.floor(useNow() / MINUTE_MS) % DRIFT_POINTS.length];
    const unit = isLandscape
        ? Math.min(height * 1.1, (width - left - right - 24) / 2)
        : Math.min(width - 16, height / 1.5);

    useKeepAwake('hud', useIsShown());

    return (
        <Pressable
            aria-label={t('exitHud')}
            className="flex-1 overflow-hidden"
            onPress={() => navigation.goBack()}
            role="button"
            style={{ backgroundColor: FIXED_COLORS.black }}
            testID="hud-screen"
        >
            <StatusBar hidden />
            <View
                className={`flex-1 items-center justify-center gap-6 ${isLandscape ? 'flex-row' : ''}`}
                style={{
                    opacity: hudBrightnessPercent / 100,
                    transform: [{ scaleX: -1 }],
                }}
                testID="hud-mirror"
            >
                <View style={{ top: drift, width: unit }}>
                    <HudSpeed unit={unit} />
                </View>
                <View
                    className="justify-center gap-4"
                    style={{ minHeight: unit * 0.4, top: drift, width: unit }}
                >
                    <HudHazard unit={unit} />
                    <HudSection unit={unit} />
                </View>
            </View>
        </Pressable>
    );
}
