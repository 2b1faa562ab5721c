import { useNavigation } from '@react-navigation/native';
import Film from 'lucide-react-native/icons/film';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
    selectClips,
    selectTripStart,
} from '../../lib/store/dashcam/dashcam-selectors.js';
import { selectSettings } from '../../lib/store/settings/settings-slice.js';
import { AccessBanner } from '../design-system/access-banner.js';
import { ClipRow } from '../design-system/clip-row.js';
import { EmptyState } from '../design-system/empty-state.js';
import { RecordingNotice } from '../design-system/recording-notice.js';
import { ScreenList } from '../design-system/screen.js';
import { useFormats } from '../design-system/use-formats.js';
import { StorageCard } from './storage-card.js';

const ListedClip = memo(function ListedClip({ clip }) {
    const { t } = useTranslation('dashcam');
    const { dateTime, time } = useFormats();
    const tripStart = useSelector((state) =>
        selectTripStart(state, clip.tripId),
    );

    return (
        <ClipRow
            clip={clip}
            note={
                tripStart
                    ? t('clip.trip', { time: time(tripStart) })
                    : t('clip.noTrip')
            }
            testID="clip-row"
            title={dateTime(clip.startedAt)}
        />
    );
});

function Notices() {
    const { t } = useTranslation('dashcam');
    const navigation = useNavigation();
    const { dashcamSound } = useSelector(selectSettings);
    const capFull = {
        actionLabel: t('storage.raise'),
        onAction: () => navigation.navigate('Settings'),
    };

    return (
        <>
            <RecordingNotice actions={{ capFull }} />
            {dashcamSound && <AccessBanner name="microphone" />}
        </>
    );
}

/** An `explainer` takes the place of the notices and of the empty state. */
export function ClipList({ explainer }) {
    const { t } = useTranslation('dashcam');
    const clips = useSelector(selectClips);

    return (
        <ScreenList
            data={clips}
            empty={
                explainer ? null : (
                    <EmptyState
                        body={t('clips.empty.body')}
                        glyph={Film}
                        testID="clips-empty"
                        title={t('clips.empty.title')}
                    />
                )
            }
            header={
                <>
                    {explainer ?? <Notices />}
                    {clips.length > 0 && <StorageCard />}
                </>
            }
            renderRow={(clip) => <ListedClip clip={clip} />}
        />
    );
}
