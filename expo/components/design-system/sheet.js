import {
    BottomSheetBackdrop,
    BottomSheetModal,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button.js';
import { Text } from './text.js';

export const IsInSheetContext = createContext(false);

const ANIMATION = { duration: 220 };
// On narrower phones, a long German or Finnish word in the title needs the icon's room.
const LEADING_FROM_WIDTH = 360;

// Hidden from screen readers, which have the close button: the library's hint for it is always English.
function Backdrop(props) {
    return (
        <BottomSheetBackdrop
            {...props}
            accessibilityLabel={null}
            accessibilityRole={null}
            accessible={false}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={0.35}
        />
    );
}

function HoldingBackdrop(props) {
    return <Backdrop {...props} pressBehavior="none" />;
}

function Background({ style }) {
    return (
        <View
            className="rounded-t-sheet border border-line bg-card"
            style={style}
        />
    );
}

function Handle() {
    return <View className="my-2 h-1 w-10 self-center rounded-full bg-line" />;
}

/**
 * Open while it is mounted; `onClose` asks its owner to unmount it. A form is taller and closes only by its
 * button, so that a stray swipe loses no typing.
 */
export function Sheet({
    children,
    isForm = false,
    leading,
    onClose,
    subtitle,
    testID,
    title,
}) {
    const { t } = useTranslation();
    const modal = useRef(null);
    const isMounted = useRef(true);
    const { height, width } = useWindowDimensions();
    const { bottom, left, right, top } = useSafeAreaInsets();
    const closeOnBack = useEffectEvent(() => {
        onClose();

        return true;
    });

    useEffect(() => {
        isMounted.current = true;
        modal.current.present();

        return () => void (isMounted.current = false);
    }, []);

    useEffect(() => {
        if (Platform.OS !== 'android') return undefined;

        return BackHandler.addEventListener('hardwareBackPress', closeOnBack)
            .remove;
    }, []);

    return (
        <BottomSheetModal
            // Left alone, the whole sheet is announced as one slider.
            accessibilityLabel={null}
            accessibilityRole={null}
            accessible={false}
            animationConfigs={ANIMATION}
            backdropComponent={isForm ? HoldingBackdrop : Backdrop}
            backgroundComponent={Background}
            enablePanDownToClose={!isForm}
            handleComponent={Handle}
            keyboardBlurBehavior="restore"
            maxDynamicContentSize={
                isForm || height < 700 ? height - top - 24 : (height * 2) / 3
            }
            onDismiss={() => isMounted.current && onClose()}
            ref={modal}
            stackBehavior="push"
            topInset={top}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                    aria-label={title}
                    aria-modal
                    className="gap-4"
                    role="dialog"
                    style={{
                        paddingBottom: bottom + 16,
                        paddingLeft: left + 16,
                        paddingRight: right + 16,
                    }}
                    testID={testID}
                >
                    <View className="flex-row items-center gap-3">
                        {width >= LEADING_FROM_WIDTH && leading}
                        <View className="flex-1">
                            <Text role="heading" variant="title">
                                {title}
                            </Text>
                            {Boolean(subtitle) && (
                                <Text tone="muted" variant="detail">
                                    {subtitle}
                                </Text>
                            )}
                        </View>
                        <IconButton
                            glyph={X}
                            label={t('close')}
                            onPress={onClose}
                            size={52}
                            testID={`${testID}-close`}
                        />
                    </View>
                    <IsInSheetContext value>{children}</IsInSheetContext>
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}
