import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Map from 'lucide-react-native/icons/map';
import Play from 'lucide-react-native/icons/play';
import Power from 'lucide-react-native/icons/power';
import Projector from 'lucide-react-native/icons/projector';
import Video from 'lucide-react-native/icons/video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectToggle } from '../../lib/store/drive/drive-selectors.js';
import { pressToggle } from '../../lib/store/drive/drive-thunks.js';
import {
    selectSettings,
    settingsChanged,
} from '../../lib/store/settings/settings-slice.js';
import { IconButton } from '../design-system/button.js';
import { Icon } from '../design-system/icon.js';
import { Text } from '../design-system/text.js';
import { ReportButton } from './report-button.js';

const SHORTCUTS = [
    { glyph: Map, route: 'Map' },
    { glyph: Projector, route: 'Hud' },
    { glyph: Video, route: 'Dashcam' },
];
const TOGGLE_GLYPHS = {
    startTrip: Play,
    startWarnings: Power,
    stopTrip: CircleStop,
    stopWarnings: Power,
};
const BUTTON_SIZE = 56;

export function DriveShortcuts() {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <View className="flex-row gap-2">
            {SHORTCUTS.map(({ glyph, route }) => (
                <Pressable
                    className="min-h-drive flex-1 items-center justify-center rounded-row bg-inset py-1 active:opacity-70"
                    key={route}
                    onPress={() => navigation.navigate(route)}
                    role="button"
                    testID={`drive-${route.toLowerCase()}-button`}
                >
                    <Icon glyph={glyph} />
                    <Text maxFontSizeMultiplier={1.2} variant="caption">
                        {t(`screens.${route}`)}
                    </Text>
                </Pressable>
            ))}
        </View>
    );
}

export function DriveControls() {
    const { t } = useTranslation('drive');
    const dispatch = useDispatch();
    const { voice } = useSelector(selectSettings);
    const toggle = useSelector(selectToggle);
    const isStart = toggle.startsWith('start');

    return (
        <View className="flex-row justify-between gap-3">
            <IconButton
                glyph={voice ? Volume2 : VolumeX}
                label={t(voice ? 'mute' : 'unmute')}
                onPress={() => dispatch(settingsChanged({ voice: !voice }))}
                size={BUTTON_SIZE}
                testID="drive-mute-button"
                variant={voice ? 'secondary' : 'danger'}
            />
            <ReportButton />
            <IconButton
                glyph={TOGGLE_GLYPHS[toggle]}
                label={t(`toggle.${toggle}`)}
                onPress={() => dispatch(pressToggle())}
                size={BUTTON_SIZE}
                testID="drive-toggle-button"
                variant={isStart ? 'primary' : 'secondary'}
            />
        </View>
    );
}
