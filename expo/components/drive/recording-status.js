import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsRecording } from '../../lib/store/dashcam/dashcam-selectors.js';
import { startRecording } from '../../lib/store/dashcam/dashcam-thunks.js';
import { Badge } from '../design-system/badge.js';
import { RecordingNotice } from '../design-system/recording-notice.js';

export function RecordingMark() {
    const { t } = useTranslation('dashcam');

    if (!useSelector(selectIsRecording)) return null;

    return (
        <View accessible aria-label={t('recording')} role="img">
            <Badge
                glyph={CircleDot}
                label={t('mark')}
                testID="recording-mark"
                tone="danger"
            />
        </View>
    );
}

export function RecordingBanner() {
    const { t } = useTranslation('dashcam');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const toDashcam = {
        actionLabel: t('open'),
        onAction: () => navigation.navigate('Dashcam'),
    };
    const retry = {
        actionLabel: t('common:retry'),
        onAction: () => dispatch(startRecording()),
    };

    return (
        <RecordingNotice
            actions={{
                cameraFailed: retry,
                capFull: toDashcam,
                noCamera: toDashcam,
                phoneFull: toDashcam,
                saveFailed: retry,
            }}
        />
    );
}
