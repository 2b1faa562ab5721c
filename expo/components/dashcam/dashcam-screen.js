import { useFocusEffect } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectAccess } from '../../lib/store/dashcam/dashcam-selectors.js';
import { dashcamChanged } from '../../lib/store/dashcam/dashcam-slice.js';
import { selectIsLoaded } from '../../lib/store/status/status-slice.js';
import { useAccessRemedy } from '../design-system/access-banner.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { EmptyState, LoadingState } from '../design-system/empty-state.js';
import { Screen } from '../design-system/screen.js';
import { ClipList } from './clip-list.js';
import { RecordingControls } from './recording-controls.js';
import { VideoLayout } from './video-layout.js';
import { Viewfinder } from './viewfinder.js';

function CameraExplainer({ actionLabel, body, isDenied, onAction, title }) {
    return (
        <Card testID="camera-explainer">
            <EmptyState
                body={body}
                glyph={isDenied ? VideoOff : Video}
                title={title}
                tone={isDenied ? 'warning' : 'accent'}
            >
                <Button
                    isLarge
                    label={actionLabel}
                    onPress={onAction}
                    testID="camera-explainer-action"
                />
            </EmptyState>
        </Card>
    );
}

function Content() {
    const remedy = useAccessRemedy('camera');
    const isReady = useSelector(
        (state) =>
            selectIsLoaded(state) && selectAccess(state, 'camera') !== null,
    );

    if (!isReady) return <LoadingState />;
    if (remedy) return <ClipList explainer={<CameraExplainer {...remedy} />} />;

    return (
        <VideoLayout controls={<RecordingControls />} video={<Viewfinder />}>
            <ClipList />
        </VideoLayout>
    );
}

export default function DashcamScreen() {
    const { t } = useTranslation('dashcam');
    const dispatch = useDispatch();

    useFocusEffect(
        useCallback(() => {
            dispatch(dashcamChanged({ isPreviewing: true }));

            return () => dispatch(dashcamChanged({ isPreviewing: false }));
        }, [dispatch]),
    );

    return (
        <Screen
            label={t('label')}
            testID="dashcam-screen"
            title={t('common:screens.Dashcam')}
        >
            <Content />
        </Screen>
    );
}
