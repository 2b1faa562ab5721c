import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../design-system/button.js';
import { IconTile } from '../design-system/icon.js';
import { ProgressBar } from '../design-system/progress-bar.js';
import { Page } from '../design-system/screen.js';
import { Text } from '../design-system/text.js';

export function OnboardingStep({
    actions,
    body,
    children,
    glyph,
    isEndShown = false,
    progress: { count, number, onBack },
    title,
    tone,
}) {
    const { t } = useTranslation('onboarding');
    const scroller = useRef(null);
    const stepLabel = t('step', { number, total: count });

    return (
        <Page testID="onboarding-screen">
            <View className="w-full max-w-xl flex-1 self-center">
                <View className="min-h-[68px] flex-row items-center gap-4 px-4 py-3">
                    {onBack ? (
                        <IconButton
                            glyph={ArrowLeft}
                            label={t('common:back')}
                            onPress={onBack}
                            testID="back-button"
                        />
                    ) : (
                        <Text tone="accent" variant="title">
                            {t('common:appName')}
                        </Text>
                    )}
                    <ProgressBar
                        className="h-1 flex-1 rounded-full"
                        label={stepLabel}
                        share={number / count}
                    />
                    <Text tone="muted" variant="label">
                        {stepLabel}
                    </Text>
                </View>
                <ScrollView
                    contentContainerClassName="gap-4 p-4"
                    onContentSizeChange={() =>
                        isEndShown && scroller.current.scrollToEnd()
                    }
                    ref={scroller}
                    tabIndex={0}
                >
                    <IconTile glyph={glyph} size={64} tone={tone} />
                    <Text role="heading" variant="headline">
                        {title}
                    </Text>
                    <Text tone="muted">{body}</Text>
                    {children}
                </ScrollView>
                <View className="gap-2 px-4 py-3">{actions}</View>
            </View>
        </Page>
    );
}
