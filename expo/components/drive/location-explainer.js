import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../design-system/button.js';
import { EmptyState } from '../design-system/empty-state.js';
import { Screen, ScreenScroll } from '../design-system/screen.js';
import { useLocationRemedy } from '../design-system/use-location-remedy.js';

export function LocationExplainer() {
    const { t } = useTranslation();
    const { actionLabel, body, remedy, title } = useLocationRemedy();

    return (
        <Screen testID="location-explainer" title={t('screens.Drive')}>
            <ScreenScroll>
                <EmptyState
                    body={body}
                    glyph={MapPinOff}
                    title={title}
                    tone="warning"
                >
                    <Button
                        isLarge
                        label={actionLabel}
                        onPress={remedy}
                        testID="location-remedy-button"
                    />
                </EmptyState>
            </ScreenScroll>
        </Screen>
    );
}
