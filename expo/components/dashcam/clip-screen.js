import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash-2';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { playingTime } from '../../lib/dashcam/playing-time.js';
import { deleteClip } from '../../lib/store/dashcam/clip-thunks.js';
import { selectClipById } from '../../lib/store/dashcam/dashcam-selectors.js';
import { selectTripById } from '../../lib/store/trips/trips-slice.js';
import { IconButton } from '../design-system/button.js';
import { Section } from '../design-system/card.js';
import { ClipActions } from '../design-system/clip-row.js';
import { useConfirm } from '../design-system/confirm.js';
import { EmptyState } from '../design-system/empty-state.js';
import { Icon } from '../design-system/icon.js';
import { Row } from '../design-system/row.js';
import { Screen, ScreenScroll } from '../design-system/screen.js';
import { StatTile } from '../design-system/stat.js';
import { useFormats } from '../design-system/use-formats.js';
import { ClipPlayer } from './clip-player.js';
import { VideoLayout } from './video-layout.js';

function DeleteButton({ clip }) {
    const { t } = useTranslation('dashcam');
    const confirm = useConfirm();
    const dispatch = useDispatch();
    const navigation = useNavigation();

    async function remove() {
        const isConfirmed = await confirm({
            action: t('common:delete'),
            body: t(clip.protected ? 'remove.protectedBody' : 'remove.body'),
            title: t('remove.title'),
        });

        if (!isConfirmed) return;

        navigation.goBack();
        dispatch(deleteClip(clip.id));
    }

    return (
        <IconButton
            glyph={Trash}
            label={t('common:delete')}
            onPress={remove}
            testID="clip-delete-button"
            variant="danger"
        />
    );
}

function ClipFacts({ clip }) {
    const { t } = useTranslation('dashcam');
    const navigation = useNavigation();
    const { bytes, distance, time } = useFormats();
    const trip = useSelector((state) => selectTripById(state, clip.tripId));
    const protection = clip.protected ? 'protected' : 'unprotected';

    return (
        <ScreenScroll>
            <View className="flex-row gap-2">
                <StatTile
                    label={t('clip.duration')}
                    value={playingTime(clip.durationS)}
                />
                <StatTile
                    label={t('clip.size')}
                    value={bytes(clip.sizeBytes)}
                />
            </View>
            <Section>
                <Row
                    detail={t(`clip.${protection}Detail`)}
                    glyph={clip.protected ? Lock : LockOpen}
                    testID="clip-protection"
                    title={t(`clip.${protection}`)}
                    tone={clip.protected ? 'accent' : 'muted'}
                />
                {trip && (
                    <Row
                        detail={distance(trip.distanceM)}
                        glyph={Route}
                        onPress={() =>
                            navigation.navigate(
                                'Trip',
                                { tripId: trip.id },
                                { pop: true },
                            )
                        }
                        testID="clip-trip"
                        title={t('clip.trip', { time: time(trip.startedAt) })}
                        trailing={<Icon glyph={ChevronRight} tone="muted" />}
                    />
                )}
            </Section>
        </ScreenScroll>
    );
}

export default function ClipScreen({ route }) {
    const { t } = useTranslation('dashcam');
    const { date, timeWithSeconds } = useFormats();
    const clip = useSelector((state) =>
        selectClipById(state, route.params.clipId),
    );

    if (!clip) {
        return (
            <Screen
                isPushed
                testID="clip-screen"
                title={t('common:screens.Dashcam')}
            >
                <ScreenScroll>
                    <EmptyState
                        body={t('clip.gone.body')}
                        glyph={VideoOff}
                        testID="clip-gone"
                        title={t('clip.gone.title')}
                        tone="muted"
                    />
                </ScreenScroll>
            </Screen>
        );
    }

    return (
        <Screen
            isPushed
            label={date(clip.startedAt)}
            testID="clip-screen"
            title={timeWithSeconds(clip.startedAt)}
            trailing={<DeleteButton clip={clip} />}
        >
            <VideoLayout
                controls={<ClipActions clip={clip} testID="clip" />}
                video={<ClipPlayer fileUri={clip.fileUri} />}
            >
                <ClipFacts clip={clip} />
            </VideoLayout>
        </Screen>
    );
}
