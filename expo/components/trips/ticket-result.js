import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CameraOff from 'lucide-react-native/icons/camera-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPlace } from '../../lib/map/hazard-facts.js';
import { lookUpTicket } from '../../lib/store/trips/ticket-thunks.js';
import { Button } from '../design-system/button.js';
import { Card, Section } from '../design-system/card.js';
import { EmptyState, LoadingState } from '../design-system/empty-state.js';
import { Row } from '../design-system/row.js';
import { StatTile } from '../design-system/stat.js';
import { Text } from '../design-system/text.js';
import { useFormats } from '../design-system/use-formats.js';
import { HAZARD_LOOKS } from '../hazards/hazard-look.js';
import { LimitSign } from '../hazards/limit-sign.js';
import { TrackMap } from '../map/track-map.js';
import { ClipOfMoment } from './trip-clips.js';
import { UnreadableTrip } from './unreadable-trip.js';
import { useThunkResult } from './use-thunk-result.js';

function CameraRow({ camera }) {
    const { t } = useTranslation('trips');
    const formats = useFormats();

    if (!camera) {
        return (
            <Row
                glyph={CameraOff}
                testID="ticket-camera"
                title={t('ticket.noCamera')}
                tone="muted"
            />
        );
    }

    const { speedLimit, type } = camera.hazard;

    return (
        <Row
            detail={t('ticket.cameraAway', {
                distance: formats.distance(camera.distanceM),
            })}
            testID="ticket-camera"
            title={t(`hazards:types.${type}`)}
            trailing={
                speedLimit && <LimitSign limitKmh={speedLimit} size={44} />
            }
            {...HAZARD_LOOKS[type]}
        />
    );
}

function Moment({ moment: { camera, maxSpeedKmh, point }, trip }) {
    const { t } = useTranslation('trips');
    const formats = useFormats();
    const hazards = useMemo(() => (camera ? [camera.hazard] : []), [camera]);

    return (
        <>
            <View className="flex-row gap-3">
                <StatTile
                    label={t('ticket.speedAt', {
                        time: formats.timeWithSeconds(point.t),
                    })}
                    testID="ticket-speed"
                    value={formats.speed(point.speed)}
                />
                {maxSpeedKmh > point.speed && (
                    <StatTile
                        label={t('ticket.topOfMinute')}
                        value={formats.speed(maxSpeedKmh)}
                    />
                )}
            </View>
            <Section>
                <CameraRow camera={camera} />
                <Row
                    detail={formatPlace(point)}
                    glyph={MapPin}
                    title={t('ticket.place')}
                />
            </Section>
            <Card className="h-56">
                <TrackMap
                    focus={point}
                    hazards={hazards}
                    points={trip.points}
                    speedingEvents={trip.speedingEvents}
                    testID="ticket-map"
                />
            </Card>
            <Text tone="muted" variant="detail">
                {t('ticket.caution')}
            </Text>
        </>
    );
}

export function TicketResult({ time }) {
    const { t } = useTranslation('trips');
    const formats = useFormats();
    const navigation = useNavigation();
    const { retry, status, value } = useThunkResult(
        useMemo(() => lookUpTicket(time), [time]),
    );

    if (status === 'loading') return <LoadingState />;
    if (status === 'failed') return <UnreadableTrip onRetry={retry} />;

    const { moment, trip } = value;
    const absence = trip ? 'noSignal' : 'noTrip';

    return (
        <>
            {moment ? (
                <Moment moment={moment} trip={trip} />
            ) : (
                <EmptyState
                    body={t(`ticket.${absence}`)}
                    glyph={trip ? LocateOff : CalendarX}
                    testID="ticket-nothing"
                    title={formats.dateTime(time.fromMs)}
                    tone="muted"
                />
            )}
            <ClipOfMoment atMs={time.fromMs} />
            {trip && (
                <Button
                    label={t('ticket.openTrip')}
                    onPress={() =>
                        navigation.navigate('Trip', { tripId: trip.summary.id })
                    }
                    variant="secondary"
                />
            )}
        </>
    );
}
