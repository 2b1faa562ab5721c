import {
    HAZARD_TYPES,
    ROAD_HAZARD_TYPES,
} from '@farbeam/functions/shared/hazard.js';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
    selectSettings,
    settingsChanged,
} from '../../lib/store/settings/settings-slice.js';
import { Banner } from '../design-system/banner.js';
import { Card } from '../design-system/card.js';
import { SwitchRow } from '../design-system/row.js';

export const COUNTRIES_WITH_OWN_LAW = ['DE', 'UA'];

export function LegalNotice({ country }) {
    const { t } = useTranslation('hazards');
    const dispatch = useDispatch();
    const { enabledTypes } = useSelector(selectSettings);
    const hasOwnLaw = COUNTRIES_WITH_OWN_LAW.includes(country);

    return (
        <View className="gap-2">
            <Banner
                glyph={Scale}
                testID="legal-notice"
                title={t(`law.${hasOwnLaw ? country : 'general'}`)}
                tone={hasOwnLaw ? 'warning' : 'muted'}
            />
            {country === 'DE' && (
                <Card>
                    <SwitchRow
                        isOn={enabledTypes.every((type) =>
                            ROAD_HAZARD_TYPES.includes(type),
                        )}
                        onChange={(isOn) =>
                            dispatch(
                                settingsChanged({
                                    enabledTypes: isOn
                                        ? ROAD_HAZARD_TYPES
                                        : HAZARD_TYPES,
                                }),
                            )
                        }
                        testID="road-hazards-only-switch"
                        title={t('law.roadHazardsOnly')}
                    />
                </Card>
            )}
        </View>
    );
}
