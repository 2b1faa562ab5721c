import BellOff from 'lucide-react-native/icons/bell-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { withoutSilenced } from '../../lib/drive/silences.js';
import { acceptSilences } from '../../lib/store/trips/silence-thunks.js';
import { selectSilences } from '../../lib/store/trips/silences-slice.js';
import { suggestSilences } from '../../lib/trips/parallel-road.js';
import { Badge } from '../design-system/badge.js';
import { Button } from '../design-system/button.js';
import { Row } from '../design-system/row.js';
import { Text } from '../design-system/text.js';
import { useFormats } from '../design-system/use-formats.js';
import { HAZARD_LOOKS } from '../hazards/hazard-look.js';
import { LimitSign } from '../hazards/limit-sign.js';

export function SpeedingRow({ item: event, onShow }) {
    const { t } = useTranslation('trips');
    const formats = useFormats();

    return (
        <Row
            detail={t('overFor', {
                duration: formats.duration(event.durationS),
                excess: formats.speed(event.maxSpeedKmh - event.limitKmh),
            })}
            leading={<LimitSign limitKmh={event.limitKmh} size={36} />}
            onPress={() => onShow(event)}
            testID="speeding-row"
            title={formats.timeWithSeconds(event.startedAt)}
            trailing={
                <Text tone="danger" variant="number">
                    {formats.speed(event.maxSpeedKmh)}
                </Text>
            }
        />
    );
}

function NotMyRoad({ points, suggestion, warning }) {
    const { t } = useTranslation('trips');
    const dispatch = useDispatch();
    const formats = useFormats();
    const silences = useSelector(selectSilences);
    const isSilenced =
        withoutSilenced(
            warning.hazards,
            silences,
            points.find((point) => point.t >= warning.t),
        ).length === 0;

    return (
        <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 pb-3">
            <Text className="min-w-32 flex-1" tone="muted" variant="detail">
                {t('passedAside', {
                    distance: formats.roughDistance(suggestion.asideM),
                })}
            </Text>
            {isSilenced ? (
                <Badge
                    glyph={BellOff}
                    label={t('silenced')}
                    testID="silenced-badge"
                />
            ) : (
                <Button
                    glyph={BellOff}
                    label={t('notMyRoad')}
                    onPress={() =>
                        dispatch(acceptSilences(suggestion.silences))
                    }
                    testID="not-my-road-button"
                    variant="secondary"
                />
            )}
        </View>
    );
}

export function WarningRow({ item: warning, onShow, points }) {
    const { t } = useTranslation('hazards');
    const formats = useFormats();
    const suggestion = useMemo(
        () => suggestSilences(points, warning),
        [points, warning],
    );
    const [hazard] = warning.hazards;

    return (
        <>
            <Row
                detail={formats.timeWithSeconds(warning.t)}
                onPress={() => onShow(hazard)}
                testID="warning-row"
                title={t(`types.${hazard.type}`)}
                trailing={
                    hazard.speedLimit && (
                        <LimitSign limitKmh={hazard.speedLimit} size={36} />
                    )
                }
                {...HAZARD_LOOKS[hazard.type]}
            />
            {suggestion && (
                <NotMyRoad
                    points={points}
                    suggestion={suggestion}
                    warning={warning}
                />
            )}
        </>
    );
}
