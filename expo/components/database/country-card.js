import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectCountryPack } from '../../lib/store/packs/packs-slice.js';
import { Badge } from '../design-system/badge.js';
import { Card } from '../design-system/card.js';
import { InlineNote } from '../design-system/field.js';
import { ProgressBar } from '../design-system/progress-bar.js';
import { Fact } from '../design-system/stat.js';
import { Text } from '../design-system/text.js';
import { useFormats } from '../design-system/use-formats.js';
import {
    COUNTRIES_WITH_OWN_LAW,
    LegalNotice,
} from '../hazards/legal-notice.js';
import { PackActions } from './pack-actions.js';

// Lines the columns up from card to card, and still lets large text wrap.
const FACT_COLUMN = 'min-w-[27%]';

const STATE_LOOKS = {
    downloading: { glyph: CloudDownload, tone: 'info' },
    failed: { glyph: CircleX, tone: 'danger' },
    none: { glyph: CloudOff, tone: 'muted' },
    ready: { glyph: CircleCheck, tone: 'accent' },
    stale: { glyph: ClockAlert, tone: 'warning' },
};

export function CountryCard({ country, nowMs }) {
    const { t } = useTranslation('database');
    const formats = useFormats();
    const pack = useSelector(
        (state) => selectCountryPack(state, country, nowMs),
        shallowEqual,
    );
    const name = t(`common:countries.${country}`);
    const isInstalled = pack.downloadedAt !== null;
    const testID = `pack-${country}`;

    return (
        <Card className="gap-3 p-4" testID={testID}>
            <View className="gap-1">
                <View className="flex-row flex-wrap items-center justify-between gap-2">
                    <Text aria-level={2} role="heading" variant="header">
                        {name}
                    </Text>
                    <Badge
                        label={t(`states.${pack.state}`)}
                        testID={`${testID}-state`}
                        {...STATE_LOOKS[pack.state]}
                    />
                </View>
                <Text tone="muted" variant="detail">
                    {isInstalled
                        ? t('worksOffline', {
                              time: formats.dateTime(pack.downloadedAt),
                          })
                        : t('noWarnings')}
                </Text>
            </View>
            {isInstalled && (
                <View className="flex-row flex-wrap justify-between gap-3 rounded-row bg-inset p-3">
                    <Fact
                        className={FACT_COLUMN}
                        label={t('version')}
                        testID={`${testID}-version`}
                        value={pack.version}
                    />
                    <Fact
                        className={FACT_COLUMN}
                        label={t('hazards')}
                        testID={`${testID}-count`}
                        value={formats.number(pack.hazardCount)}
                    />
                    <Fact
                        className={FACT_COLUMN}
                        label={t('size')}
                        value={formats.bytes(pack.sizeBytes)}
                    />
                </View>
            )}
            {isInstalled && COUNTRIES_WITH_OWN_LAW.includes(country) && (
                <LegalNotice country={country} />
            )}
            {pack.progress !== null && (
                <ProgressBar
                    label={t('states.downloading')}
                    share={pack.progress}
                />
            )}
            {pack.state === 'failed' && (
                <InlineNote
                    message={t([`errors.${pack.errorCode}`, 'errors.server'])}
                    testID={`${testID}-error`}
                />
            )}
            <PackActions name={name} pack={pack} testID={testID} />
        </Card>
    );
}
