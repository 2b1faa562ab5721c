import { useTranslation } from 'react-i18next';
import { Screen, ScreenScroll } from '../design-system/screen.js';
import { OutboxSection } from '../hazards/outbox-section.js';
import { FeedbackForm } from './feedback-form.js';
import {
    AboutSection,
    BatterySection,
    SafetySection,
} from './more-sections.js';

export default function MoreScreen() {
    const { t } = useTranslation();

    return (
        <Screen
            label={t('appName')}
            testID="more-screen"
            title={t('screens.More')}
        >
            <ScreenScroll>
                <FeedbackForm />
                <OutboxSection
                    kinds={['feedback']}
                    label={t('community:feedback.history')}
                />
                <SafetySection />
                <BatterySection />
                <AboutSection />
            </ScreenScroll>
        </Screen>
    );
}
