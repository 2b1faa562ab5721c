import { useTranslation } from 'react-i18next';
import { Button } from '../design-system/button.js';
import { Section } from '../design-system/card.js';
import { Row } from '../design-system/row.js';
import { OnboardingStep } from './onboarding-step.js';

/** A step that only informs. `points` maps each of its lines to an icon. */
export function NoticeStep({ glyph, name, onDone, points, progress }) {
    const { t } = useTranslation('onboarding');

    return (
        <OnboardingStep
            actions={
                <Button
                    isLarge
                    label={t(`${name}.action`)}
                    onPress={onDone}
                    testID="onboarding-next-button"
                />
            }
            body={t(`${name}.body`)}
            glyph={glyph}
            progress={progress}
            title={t(`${name}.title`)}
        >
            <Section>
                {Object.entries(points).map(([point, pointGlyph]) => (
                    <Row
                        detail={t(`${name}.${point}.body`)}
                        glyph={pointGlyph}
                        key={point}
                        title={t(`${name}.${point}.title`)}
                        tone="muted"
                    />
                ))}
            </Section>
        </OnboardingStep>
    );
}
