import { HAZARD_TYPES } from '@farbeam/functions/shared/hazard.js';
import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '../design-system/chip.js';
import { HAZARD_LOOKS } from '../hazards/hazard-look.js';

/** With no type chosen, the map shows them all. */
export function TypeFilters({ chosenTypes, onChange }) {
    const { t } = useTranslation('map');

    return (
        <ScrollView
            aria-label={t('filters.label')}
            className="flex-1 rounded-l-full"
            contentContainerClassName="gap-2 pr-3"
            horizontal
            role="group"
            showsHorizontalScrollIndicator={false}
        >
            <Chip
                isSelected={chosenTypes.length === 0}
                label={t('filters.all')}
                onPress={() => onChange([])}
                testID="map-filter-all"
            />
            {HAZARD_TYPES.map((type) => (
                <Chip
                    glyph={HAZARD_LOOKS[type].glyph}
                    isSelected={chosenTypes.includes(type)}
                    key={type}
                    label={t(`hazards:types.${type}`)}
                    onPress={() => onChange(xor(chosenTypes, [type]))}
                    testID={`map-filter-${type}`}
                />
            ))}
        </ScrollView>
    );
}
