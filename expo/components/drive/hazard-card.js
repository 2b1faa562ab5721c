import { upperFirst } from 'es-toolkit';
import Pause from 'lucide-react-native/icons/pause';
import Radar from 'lucide-react-native/icons/radar';
import Satellite from 'lucide-react-native/icons/satellite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { summariseSite } from '../../lib/drive/sites.js';
import { describeExtras, describeLanes } from '../../lib/i18n/hazard-words.js';
import {
    selectApproachShare,
    selectSection,
    selectSignal,
    selectUpcoming,
} from '../../lib/store/drive/drive-selectors.js';
import { Card } from '../design-system/card.js';
import { IconTile } from '../design-system/icon.js';
import { ProgressBar } from '../design-system/progress-bar.js';
import { Text } from '../design-system/text.js';
import { useFormats } from '../design-system/use-formats.js';
import { HAZARD_LOOKS } from '../hazards/hazard-look.js';

const CALM_STATES = {
    good: { glyph: Radar, name: 'clear', tone: 'accent' },
    lost: { glyph: Satellite, name: 'waiting', tone: 'muted' },
    off: { glyph: Pause, name: 'off', tone: 'muted' },
    searching: { glyph: Satellite, name: 'waiting', tone: 'muted' },
};

function CalmCard() {
    const { t } = useTranslation('drive');
    const { glyph, name, tone } = CALM_STATES[useSelector(selectSignal)];
    const isInSection = useSelector((state) => selectSection(state) !== null);

    if (isInSection) return null;

    return (
        <Card
            className="min-h-[92px] flex-row items-center gap-3 px-4 py-3"
            testID="calm-card"
        >
            <IconTile glyph={glyph} size={44} tone={tone} />
            <Text className="flex-1" tone="muted" variant="strong">
                {t(`calm.${name}`)}
            </Text>
        </Card>
    );
}

export function HazardCard() {
    const { t } = useTranslation('drive');
    const formats = useFormats();
    const upcoming = useSelector(selectUpcoming);
    const share = useSelector(selectApproachShare);

    if (!upcoming) return <CalmCard />;

    const site = summariseSite(upcoming.hazards);
    const look = HAZARD_LOOKS[site.type];
    const details = [describeLanes(t, site.lanes), ...describeExtras(t, site)]
        .filter(Boolean)
        .join(' · ');

    return (
        <Card className="min-h-[92px]" testID="hazard-card">
            <View className="grow flex-row items-center gap-3 px-4 py-2">
                <IconTile size={44} {...look} />
                <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
                    <View className="shrink">
                        <Text variant="header">
                            {t(`hazards:types.${site.type}`)}
                        </Text>
                        {details !== '' && (
                            <Text tone="muted">{upperFirst(details)}</Text>
                        )}
                    </View>
                    <Text
                        testID="hazard-card-distance"
                        tone={look.tone}
                        variant="reading"
                    >
                        {formats.roughDistance(upcoming.distanceM)}
                    </Text>
                </View>
            </View>
            <ProgressBar
                className="h-1.5"
                label={t('distanceLeft')}
                share={share}
                tone={look.tone}
            />
        </Card>
    );
}
