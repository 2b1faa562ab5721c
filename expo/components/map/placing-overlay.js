import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Text } from '../design-system/text.js';
import { FLOATING_SHADOW } from '../design-system/theme.js';

/** Its tip is the middle of the map. */
export function PlacingPin() {
    return (
        <View
            className="absolute inset-x-0 top-0 h-1/2 items-center justify-end"
            style={{ pointerEvents: 'none' }}
        >
            <View
                className="size-7 rounded-full border-8 border-accent bg-card"
                style={FLOATING_SHADOW}
            />
            <View className="h-4 w-[3px] rounded-b-full bg-accent" />
        </View>
    );
}

/** The way to add an object without a long press. */
export function PlacingCard({ onCancel, onConfirm }) {
    const { t } = useTranslation('map');

    return (
        <Card
            className="w-full max-w-md gap-3 self-end p-3"
            style={FLOATING_SHADOW}
        >
            <View className="px-1" role="alert">
                <Text variant="strong">{t('placing.title')}</Text>
                <Text tone="muted" variant="detail">
                    {t('placing.hint')}
                </Text>
            </View>
            <View className="flex-row gap-2">
                <Button
                    className="flex-1"
                    label={t('common:cancel')}
                    onPress={onCancel}
                    testID="placing-cancel-button"
                    variant="secondary"
                />
                <Button
                    className="flex-1"
                    label={t('placing.confirm')}
                    onPress={onConfirm}
                    testID="placing-confirm-button"
                />
            </View>
        </Card>
    );
}
