import { DrawerActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { FlatList, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button.js';
import { Text } from './text.js';

const PAGE_MARGIN = 16;

function useContentStyle() {
    const { bottom } = useSafeAreaInsets();

    return {
        alignSelf: 'center',
        flexGrow: 1,
        maxWidth: 680,
        paddingBottom: bottom + PAGE_MARGIN,
        paddingHorizontal: PAGE_MARGIN,
        width: '100%',
    };
}

export function MenuButton(props) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <IconButton
            glyph={Menu}
            label={t('menu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            testID="menu-button"
            {...props}
        />
    );
}

function BackButton() {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <IconButton
            glyph={ArrowLeft}
            label={t('back')}
            onPress={() => navigation.goBack()}
            testID="back-button"
        />
    );
}

/** Fills the window, clear of the system bars. Scrolling content runs under the home bar instead. */
export function Page({ children, isScrolling = false, testID }) {
    const { bottom, left, right, top } = useSafeAreaInsets();

    return (
        <View
            className="flex-1 bg-page"
            style={{
                paddingBottom: isScrolling ? 0 : bottom,
                paddingLeft: left,
                paddingRight: right,
                paddingTop: top,
            }}
            testID={testID}
        >
            {children}
        </View>
    );
}

/** A page with the shared header. `isPushed` swaps the menu button for a back button. */
export function Screen({
    children,
    isPushed = false,
    label,
    testID,
    title,
    trailing,
}) {
    return (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <Page isScrolling testID={testID}>
                <View className="flex-row items-center gap-3 px-4 py-3">
                    {isPushed ? <BackButton /> : <MenuButton />}
                    <View className="flex-1">
                        {Boolean(label) && (
                            <Text tone="muted" variant="label">
                                {label}
                            </Text>
                        )}
                        <Text role="heading" variant="title">
                            {title}
                        </Text>
                    </View>
                    {trailing}
                </View>
                {children}
            </Page>
        </KeyboardAvoidingView>
    );
}

export function ScreenScroll({ children, ...props }) {
    return (
        <ScrollView
            contentContainerStyle={[useContentStyle(), { gap: PAGE_MARGIN }]}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            {...props}
        >
            {children}
        </ScrollView>
    );
}

/** A virtualised list whose rows join into one card. */
export function ScreenList({ data, empty, header, renderRow, ...props }) {
    function renderItem({ index, item }) {
        const corners = `${index === 0 ? 'rounded-t-card border-t' : ''} ${index === data.length - 1 ? 'rounded-b-card' : ''}`;

        return (
            <View
                className={`overflow-hidden border-x border-b border-line bg-card ${corners}`}
            >
                {renderRow(item, index)}
            </View>
        );
    }

    return (
        <FlatList
            contentContainerStyle={useContentStyle()}
            data={data}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={empty}
            ListHeaderComponent={
                header ? <View className="gap-3 pb-4">{header}</View> : null
            }
            renderItem={renderItem}
            tabIndex={0}
            windowSize={7}
            {...props}
        />
    );
}
