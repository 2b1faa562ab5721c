import Satellite from 'lucide-react-native/icons/satellite';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { messageShown } from '../../lib/store/status/status-slice.js';
import { selectSilences } from '../../lib/store/trips/silences-slice.js';
import { selectOpenTripId } from '../../lib/store/trips/trips-slice.js';
import {
    deleteTrip,
    loadTrip,
    shareTrip,
} from '../../lib/store/trips/trips-thunks.js';
import { IconButton } from '../design-system/button.js';
import { useConfirm } from '../design-system/confirm.js';
import { EmptyState, LoadingState } from '../design-system/empty-state.js';
import { Screen } from '../design-system/screen.js';
import { useFormats } from '../design-system/use-formats.js';
import { TripDetail } from './trip-detail.js';
import { UnreadableTrip } from './unreadable-trip.js';
import { useThunkResult } from './use-thunk-result.js';

function TripBody({ isRecording, result: { retry, status, value: trip } }) {
    const { t } = useTranslation('drive');

    if (trip) return <TripDetail trip={trip} />;
    if (status === 'loading') return <LoadingState />;

    return isRecording ? (
        <EmptyState glyph={Satellite} title={t('calm.waiting')} />
    ) : (
        <UnreadableTrip onRetry={retry} />
    );
}

export default function TripScreen({ navigation, route }) {
    const { tripId } = route.params;
    const { t } = useTranslation('trips');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const formats = useFormats();
    const silences = useSelector(selectSilences);
    const isRecording = useSelector(selectOpenTripId) === tripId;
    const result = useThunkResult(
        useMemo(
            () => loadTrip(tripId, { isRecording, silences }),
            [isRecording, silences, tripId],
        ),
    );
    const trip = result.value;
    const showFailure = (key) => () =>
        dispatch(messageShown({ key, tone: 'danger' }));

    async function remove() {
        if (
            await confirm({
                action: t('common:delete'),
                body: t('delete.body'),
                title: t('delete.title'),
            })
        ) {
            dispatch(deleteTrip(tripId)).then(
                () => navigation.goBack(),
                showFailure('trips:delete.failed'),
            );
        }
    }

    return (
        <Screen
            isPushed
            label={trip && formats.date(trip.summary.startedAt)}
            testID="trip-screen"
            title={trip ? formats.time(trip.summary.startedAt) : t('trip')}
            trailing={
                <View className="flex-row gap-2">
                    {trip && (
                        <IconButton
                            glyph={Share2}
                            label={t('share')}
                            onPress={() =>
                                dispatch(shareTrip(trip)).catch(
                                    showFailure('trips:shareFailed'),
                                )
                            }
                            testID="trip-share-button"
                        />
                    )}
                    {!isRecording && (
                        <IconButton
                            glyph={Trash}
                            label={t('delete.action')}
                            onPress={remove}
                            testID="trip-delete-button"
                            variant="danger"
                        />
                    )}
                </View>
            }
        >
            <TripBody isRecording={isRecording} result={result} />
        </Screen>
    );
}
