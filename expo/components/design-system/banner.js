import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { SOFT_BACKGROUNDS } from './tones.js';

const LAYOUT = 'min-h-drive flex-1 flex-row items-center gap-3 px-3.5 py-2';

/** With `onAction` the whole banner is its button, so that it can be hit while driving. */
export function Banner({
    actionLabel,
    body,
    glyph,
    onAction,
    onDismiss,
    testID,
    title,
    tone = 'warning',
}) {
    const { t } = useTranslation();
    const content = (
        <>
            <Icon glyph={glyph} tone={tone} />
            <View className="flex-1">
                <Text variant="caption">{title}</Text>
                {Boolean(body) && <Text variant="detail">{body}</Text>}
                {onAction && (
                    <Text className="underline" tone={tone} variant="caption">
                        {actionLabel}
                    </Text>
                )}
            </View>
        </>
    );

    return (
        <View
            className={`flex-row rounded-row ${SOFT_BACKGROUNDS[tone]}`}
            role="alert"
            testID={testID}
        >
            {onAction ? (
                <Pressable
                    className={`${LAYOUT} active:opacity-70`}
                    onPress={onAction}
                    role="button"
                    testID={`${testID}-action`}
                >
                    {content}
                </Pressable>
            ) : (
                <View className={LAYOUT}>{content}</View>
            )}
            {onDismiss && (
                <Pressable
                    aria-label={t('close')}
                    className="w-drive items-center justify-center active:opacity-70"
                    onPress={onDismiss}
                    role="button"
                    testID={`${testID}-dismiss`}
                >
                    <Icon glyph={X} size={18} tone="muted" />
                </Pressable>
            )}
        </View>
    );
}
