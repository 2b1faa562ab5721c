import { MINUTE_MS } from '@farbeam/functions/shared/time.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { clipsBetween } from '../../lib/dashcam/clip-rules.js';
import { selectClips } from '../../lib/store/dashcam/dashcam-selectors.js';
import { Button } from '../design-system/button.js';
import { Section } from '../design-system/card.js';
import { ClipActions, ClipRow } from '../design-system/clip-row.js';
import { Row } from '../design-system/row.js';

const FIRST_ROWS = 5;
const FURTHER_ROWS = 25;

export function TripClips({ tripId }) {
    const { t } = useTranslation('dashcam');
    const [shownCount, setShownCount] = useState(FIRST_ROWS);
    const clips = useSelector(selectClips)
        .filter((clip) => clip.tripId === tripId)
        .reverse();

    if (clips.length === 0) return null;

    return (
        <Section
            label={t('clips.count', { count: clips.length })}
            testID="trip-clips"
        >
            {clips.slice(0, shownCount).map((clip) => (
                <ClipRow clip={clip} key={clip.id} testID="trip-clip" />
            ))}
            {clips.length > shownCount && (
                <Button
                    glyph={ChevronDown}
                    label={t('clips.more')}
                    onPress={() => setShownCount(shownCount + FURTHER_ROWS)}
                    testID="trip-clips-more-button"
                    variant="quiet"
                />
            )}
        </Section>
    );
}

/** The video of the minute that begins at `atMs`. */
export function ClipOfMoment({ atMs }) {
    const { t } = useTranslation('dashcam');
    const clips = clipsBetween(
        useSelector(selectClips),
        atMs,
        atMs + MINUTE_MS,
    ).reverse();

    return (
        <Section label={t('common:screens.Dashcam')}>
            {clips.map((clip) => (
                <View key={clip.id}>
                    <ClipRow clip={clip} testID="moment-clip" />
                    <ClipActions
                        className="px-4 pb-3"
                        clip={clip}
                        testID="moment-clip"
                    />
                </View>
            ))}
            {clips.length === 0 && (
                <Row
                    glyph={VideoOff}
                    testID="moment-no-clip"
                    title={t('clips.noneOfMoment')}
                    tone="muted"
                />
            )}
        </Section>
    );
}
