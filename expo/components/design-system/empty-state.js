import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconTile } from './icon.js';
import { Text } from './text.js';
import { usePalette } from './theme-scope.js';

/** Also for errors and permission explainers. Its children are the buttons that lead on. */
export function EmptyState({ body, children, glyph, testID, title, tone }) {
    return (
        <View
            className="grow items-center justify-center gap-3 px-4 py-8"
            testID={testID}
        >
            <IconTile glyph={glyph} size={64} tone={tone} />
            <Text className="text-center" variant="header">
                {title}
            </Text>
            {Boolean(body) && (
                <Text className="max-w-sm text-center" tone="muted">
                    {body}
                </Text>
            )}
            {children && (
                <View className="mt-2 w-full max-w-xs gap-2">{children}</View>
            )}
        </View>
    );
}

export function LoadingState() {
    const { t } = useTranslation();
    const palette = usePalette();

    return (
        <View className="grow items-center justify-center py-12">
            <ActivityIndicator
                aria-label={t('loading')}
                color={palette.accent}
                size="large"
            />
        </View>
    );
}
