import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../design-system/icon.js';
import { Text } from '../design-system/text.js';
import { FIXED_COLORS } from '../design-system/theme.js';
import { useIsShown } from '../design-system/use-is-shown.js';
import { useServices } from '../design-system/use-services.js';

const VIDEO_STYLE = {
    backgroundColor: FIXED_COLORS.black,
    height: '100%',
    position: 'absolute',
    width: '100%',
};

function Playback({ uri }) {
    const { t } = useTranslation('dashcam');
    const isShown = useIsShown();
    const player = useVideoPlayer(uri);
    const { status } = useEvent(player, 'statusChange', {
        status: player.status,
    });

    useEffect(() => {
        if (!isShown) player.pause();
    }, [isShown, player]);

    if (status === 'error') {
        return (
            <View
                className="flex-1 items-center justify-center gap-2 p-4"
                role="alert"
                testID="clip-unplayable"
            >
                <Icon glyph={VideoOff} size={28} tone="muted" />
                <Text className="text-center" tone="muted" variant="detail">
                    {t('clip.unplayable')}
                </Text>
            </View>
        );
    }

    return (
        <VideoView
            contentFit="contain"
            fullscreenOptions={{ enable: true }}
            nativeControls
            player={player}
            playsInline
            style={VIDEO_STYLE}
            // Android's default surface ignores rounded corners and screen transitions.
            surfaceType="textureView"
        />
    );
}

export function ClipPlayer({ fileUri }) {
    const { files } = useServices();
    const [uri, setUri] = useState(null);

    useEffect(() => void files.uri(fileUri).then(setUri), [files, fileUri]);

    return (
        <View
            className="flex-1 overflow-hidden rounded-card bg-inset"
            testID="clip-player"
        >
            {uri && <Playback key={uri} uri={uri} />}
        </View>
    );
}
