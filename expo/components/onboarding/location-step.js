import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Banner } from '../design-system/banner.js';
import { Button } from '../design-system/button.js';
import { useLocationRemedy } from '../design-system/use-location-remedy.js';
import { OnboardingStep } from './onboarding-step.js';

export function LocationStep({ onDone, progress }) {
    const { t } = useTranslation('onboarding');
    const { actionLabel, body, level, remedy, title } = useLocationRemedy();
    const isComplete = level === 'always';

    return (
        <OnboardingStep
            actions={
                <>
                    {!isComplete && (
                        <Button
                            isLarge
                            label={actionLabel}
                            onPress={remedy}
                            testID="location-remedy-button"
                        />
                    )}
                    {level !== 'undetermined' && (
                        <Button
                            isLarge
                            label={t(isComplete ? 'continue' : 'notNow')}
                            onPress={onDone}
                            testID="onboarding-next-button"
                            variant={isComplete ? 'primary' : 'secondary'}
                        />
                    )}
                </>
            }
            body={body}
            glyph={isComplete ? CircleCheck : MapPin}
            progress={progress}
            title={title}
            tone={
                level === 'denied' || level === 'approximate'
                    ? 'warning'
                    : 'accent'
            }
        >
            <Banner glyph={ShieldCheck} title={t('privacy')} tone="muted" />
        </OnboardingStep>
    );
}
