import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { messageEnded } from '../../lib/store/status/status-slice.js';
import { Banner } from '../design-system/banner.js';
import { FLOATING_SHADOW } from '../design-system/theme.js';

const BELOW_HEADER = 72;
const SHOWN_MS = 4000;

export function MessageOverlay() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { top } = useSafeAreaInsets();
    const message = useSelector((state) => state.status.message);

    useEffect(() => {
        const timer =
            message && setTimeout(() => dispatch(messageEnded()), SHOWN_MS);

        return () => clearTimeout(timer);
    }, [dispatch, message]);

    if (!message) return null;

    const { key, tone = 'accent', values } = message;

    return (
        <View
            className="absolute inset-x-4 items-center"
            style={{ pointerEvents: 'none', top: top + BELOW_HEADER }}
        >
            <View
                className="w-full max-w-md rounded-row"
                style={FLOATING_SHADOW}
            >
                <Banner
                    glyph={tone === 'accent' ? Info : CircleAlert}
                    testID="passing-message"
                    title={t(key, values)}
                    tone={tone}
                />
            </View>
        </View>
    );
}
