import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isAverageOver } from '../../lib/drive/sections.js';
import { selectSection } from '../../lib/store/drive/drive-selectors.js';
import { Card } from '../design-system/card.js';
import { IconTile } from '../design-system/icon.js';
import { Fact } from '../design-system/stat.js';
import { useFormats } from '../design-system/use-formats.js';
import { HAZARD_LOOKS } from '../hazards/hazard-look.js';
import { LimitSign } from '../hazards/limit-sign.js';

export function SectionCard() {
    const { t } = useTranslation('drive');
    const formats = useFormats();
    const section = useSelector(selectSection);

    if (!section) return null;

    const { speedLimit } = section.hazard;
    const isOver = isAverageOver(section);

    return (
        <Card
            className="flex-row items-center gap-3 px-4 py-3"
            testID="section-card"
        >
            {speedLimit ? (
                <LimitSign
                    limitKmh={speedLimit}
                    size={44}
                    testID="section-limit"
                />
            ) : (
                <IconTile size={44} {...HAZARD_LOOKS.average_speed} />
            )}
            <View className="flex-1 flex-row items-end justify-between gap-2">
                <Fact
                    className="shrink"
                    label={t(isOver ? 'section.over' : 'section.average')}
                    testID="section-average"
                    tone={isOver ? 'danger' : 'ink'}
                    value={formats.number(section.averageKmh)}
                    variant="figure"
                />
                <Fact
                    className="items-end"
                    label={t('section.left')}
                    testID="section-left"
                    value={formats.roughDistance(section.remainingM)}
                    variant="figure"
                />
            </View>
        </Card>
    );
}
