import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Lock from 'lucide-react-native/icons/lock';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { keepThis } from '../../lib/store/dashcam/clip-thunks.js';
import {
    selectIsKept,
    selectIsRecording,
    selectIsRecordingWanted,
} from '../../lib/store/dashcam/dashcam-selectors.js';
import {
    startRecording,
    stopRecording,
} from '../../lib/store/dashcam/dashcam-thunks.js';
import { Button } from '../design-system/button.js';

export function RecordingControls() {
    const { t } = useTranslation('dashcam');
    const dispatch = useDispatch();
    const isWanted = useSelector(selectIsRecordingWanted);
    const isRecording = useSelector(selectIsRecording);
    const isKept = useSelector(selectIsKept);

    if (!isWanted) {
        return (
            <Button
                glyph={CircleDot}
                isLarge
                label={t('record')}
                onPress={() => dispatch(startRecording())}
                testID="dashcam-record-button"
            />
        );
    }

    return (
        <View className="flex-row gap-2">
            <Button
                glyph={Square}
                isLarge
                label={t('stop')}
                onPress={() => dispatch(stopRecording())}
                testID="dashcam-stop-button"
                variant="danger"
            />
            <Button
                className="flex-1"
                glyph={isKept ? Check : Lock}
                isBusy={!isRecording}
                isLarge
                label={t(isKept ? 'keep.done' : 'keep.action')}
                onPress={() => dispatch(keepThis())}
                testID="dashcam-keep-button"
                variant={isKept ? 'secondary' : 'primary'}
            />
        </View>
    );
}
