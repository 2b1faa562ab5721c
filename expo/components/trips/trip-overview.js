import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { tripDurationS } from '../../lib/trips/build-trip.js';
import { Banner } from '../design-system/banner.js';
import { Card } from '../design-system/card.js';
import { Fact } from '../design-system/stat.js';
import { useFormats } from '../design-system/use-formats.js';
import { useServices } from '../design-system/use-services.js';
import { SpeedChart } from './speed-chart.js';

export const TripOverview = memo(function TripOverview({ trip }) {
    const { t } = useTranslation('trips');
    const formats = useFormats();
    const { system } = useServices();
    const { points, summary } = trip;
    const gapCount = points.filter(
        ({ link }) => link === 'gap' || link === 'jump',
    ).length;
    const stopped =
        (points.some(({ link }) => link === 'halt') && 'halted') ||
        (summary.wasCutOff && 'cutOff');

    return (
        <>
            <Card className="flex-row flex-wrap justify-between gap-3 p-3">
                <Fact
                    label={t('distance')}
                    testID="trip-distance"
                    value={formats.distance(summary.distanceM)}
                />
                <Fact
                    label={t('duration')}
                    value={formats.duration(tripDurationS(summary))}
                />
                <Fact
                    label={t('topSpeed')}
                    value={formats.speed(summary.maxSpeedKmh)}
                />
            </Card>
            {stopped && (
                <Banner
                    actionLabel={t('common:batterySettings')}
                    glyph={BatteryWarning}
                    onAction={() => system.openBatterySettings()}
                    testID="trip-stopped-notice"
                    title={t(stopped)}
                />
            )}
            {gapCount > 0 && (
                <Banner
                    glyph={LocateOff}
                    testID="trip-gap-notice"
                    title={t('gaps', { count: gapCount })}
                    tone="muted"
                />
            )}
            <SpeedChart trip={trip} />
        </>
    );
});
