import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Play from 'lucide-react-native/icons/play';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { playingTime } from '../../lib/dashcam/playing-time.js';
import { protectClip, shareClip } from '../../lib/store/dashcam/clip-thunks.js';
import { Button } from './button.js';
import { Row } from './row.js';
import { Text } from './text.js';
import { useFormats } from './use-formats.js';

/** Opens the clip. Its title is the time of day unless `title` says otherwise. */
export function ClipRow({ clip, note, testID, title }) {
    const { t } = useTranslation('dashcam');
    const navigation = useNavigation();
    const { bytes, timeWithSeconds } = useFormats();

    return (
        <Row
            detail={[clip.protected && t('clip.protected'), note]
                .filter(Boolean)
                .join(' · ')}
            glyph={clip.protected ? Lock : Play}
            onPress={() => navigation.navigate('Clip', { clipId: clip.id })}
            testID={testID}
            title={title ?? timeWithSeconds(clip.startedAt)}
            tone={clip.protected ? 'accent' : 'muted'}
            trailing={
                <View className="items-end">
                    <Text variant="number">{playingTime(clip.durationS)}</Text>
                    <Text tone="muted" variant="detail">
                        {bytes(clip.sizeBytes)}
                    </Text>
                </View>
            }
        />
    );
}

export function ClipActions({ className = '', clip, testID }) {
    const { t } = useTranslation('dashcam');
    const dispatch = useDispatch();

    return (
        <View className={`flex-row flex-wrap gap-2 ${className}`}>
            <Button
                className="grow"
                glyph={clip.protected ? LockOpen : Lock}
                label={t(clip.protected ? 'clip.unprotect' : 'clip.protect')}
                onPress={() => dispatch(protectClip(clip.id, !clip.protected))}
                testID={`${testID}-protect-button`}
                variant={clip.protected ? 'secondary' : 'primary'}
            />
            <Button
                className="grow"
                glyph={Share2}
                label={t('clip.share')}
                onPress={() => dispatch(shareClip(clip))}
                testID={`${testID}-share-button`}
                variant="secondary"
            />
        </View>
    );
}
