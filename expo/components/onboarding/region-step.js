import { COUNTRIES } from '@farbeam/functions/shared/countries.js';
import Earth from 'lucide-react-native/icons/earth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { updatePack } from '../../lib/store/packs/packs-thunks.js';
import {
    settingsChanged,
    settingsSchema,
} from '../../lib/store/settings/settings-slice.js';
import { Button } from '../design-system/button.js';
import { ChipChoice } from '../design-system/chip.js';
import { LegalNotice } from '../hazards/legal-notice.js';
import { OnboardingStep } from './onboarding-step.js';

export function RegionStep({ progress }) {
    const { t } = useTranslation('onboarding');
    const dispatch = useDispatch();
    const [region, setRegion] = useState(null);

    function choose(country) {
        // "Road hazards only" must not outlive the country that offered it.
        if (country !== region) {
            dispatch(
                settingsChanged(
                    settingsSchema.pick({ enabledTypes: true }).parse({}),
                ),
            );
        }

        setRegion(country);
    }

    function finish() {
        dispatch(settingsChanged({ region }));
        dispatch(updatePack(region));
    }

    return (
        <OnboardingStep
            actions={
                <Button
                    isDisabled={!region}
                    isLarge
                    label={t('region.action')}
                    onPress={finish}
                    testID="onboarding-next-button"
                />
            }
            body={t('region.body')}
            glyph={Earth}
            isEndShown={region !== null}
            progress={progress}
            title={t('region.title')}
        >
            <ChipChoice
                label={t('region.title')}
                onChange={choose}
                options={COUNTRIES.map((country) => ({
                    label: t(`common:countries.${country}`),
                    value: country,
                }))}
                testID="region"
                value={region}
            />
            {region && <LegalNotice country={region} />}
        </OnboardingStep>
    );
}
