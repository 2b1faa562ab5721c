import { sumBy } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Route from 'lucide-react-native/icons/route';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsLoaded } from '../../lib/store/status/status-slice.js';
import { selectTrips } from '../../lib/store/trips/trips-slice.js';
import { tripDurationS } from '../../lib/trips/build-trip.js';
import { Section } from '../design-system/card.js';
import { EmptyState, LoadingState } from '../design-system/empty-state.js';
import { Icon } from '../design-system/icon.js';
import { Row } from '../design-system/row.js';
import { Screen, ScreenList } from '../design-system/screen.js';
import { StatTile } from '../design-system/stat.js';
import { Text } from '../design-system/text.js';
import { useFormats } from '../design-system/use-formats.js';

const CHEVRON = <Icon glyph={ChevronRight} tone="muted" />;

const TripRow = memo(function TripRow({ navigation, trip }) {
    const { t } = useTranslation('trips');
    const formats = useFormats();
    const hasSped = trip.speedingCount > 0;

    return (
        <Row
            detail={[
                `${formats.duration(tripDurationS(trip))} · ${t('upTo', { speed: formats.speed(trip.maxSpeedKmh) })}`,
                hasSped
                    ? t('speedingCount', { count: trip.speedingCount })
                    : t('noSpeeding'),
            ].join('\n')}
            glyph={Route}
            onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
            testID="trip-row"
            title={formats.dateTime(trip.startedAt)}
            tone={hasSped ? 'danger' : 'accent'}
            trailing={
                <Text variant="number">{formats.distance(trip.distanceM)}</Text>
            }
        />
    );
});

function TripsHeader({ navigation, openTrip, trips }) {
    const { t } = useTranslation('trips');
    const formats = useFormats();

    return (
        <>
            <View className="flex-row gap-3">
                <StatTile
                    label={t('common:screens.Trips')}
                    value={formats.number(trips.length)}
                />
                <StatTile
                    label={t('distance')}
                    value={formats.distance(
                        sumBy(trips, (trip) => trip.distanceM),
                    )}
                />
            </View>
            <Section>
                {openTrip && (
                    <Row
                        detail={t('since', {
                            time: formats.time(openTrip.startedAt),
                        })}
                        glyph={CircleDot}
                        onPress={() =>
                            navigation.navigate('Trip', { tripId: openTrip.id })
                        }
                        testID="open-trip-row"
                        title={t('recording')}
                        trailing={CHEVRON}
                    />
                )}
                <Row
                    detail={t('ticket.teaser')}
                    glyph={ReceiptText}
                    onPress={() => navigation.navigate('Ticket')}
                    testID="ticket-lookup-row"
                    title={t('ticket.title')}
                    tone="muted"
                    trailing={CHEVRON}
                />
            </Section>
        </>
    );
}

export default function TripsScreen({ navigation }) {
    const { t } = useTranslation('trips');
    const trips = useSelector(selectTrips);
    const openTrip = useSelector((state) => state.trips.open);
    const isLoaded = useSelector(selectIsLoaded);
    const autoTrip = useSelector((state) => state.settings.autoTrip);
    const empty = isLoaded ? (
        <EmptyState
            body={t(autoTrip ? 'empty.auto' : 'empty.manual')}
            glyph={Route}
            testID="trips-empty"
            title={t('empty.title')}
        />
    ) : (
        <LoadingState />
    );

    return (
        <Screen
            label={t('label')}
            testID="trips-screen"
            title={t('common:screens.Trips')}
        >
            <ScreenList
                data={trips}
                empty={openTrip ? null : empty}
                header={
                    (trips.length > 0 || openTrip) && (
                        <TripsHeader
                            navigation={navigation}
                            openTrip={openTrip}
                            trips={trips}
                        />
                    )
                }
                renderRow={(trip) => (
                    <TripRow navigation={navigation} trip={trip} />
                )}
            />
        </Screen>
    );
}
