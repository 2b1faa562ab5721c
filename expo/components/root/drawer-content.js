import { useTranslation } from 'react-i18next';
import { Image, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import appIcon from '../../assets/images/icon-small.png';
import { version } from '../../package.json';
import { Divider } from '../design-system/card.js';
import { Icon } from '../design-system/icon.js';
import { Text } from '../design-system/text.js';
import { DrawerAccount } from './drawer-account.js';

function DrawerRow({ glyph, isCurrent, name, onPress }) {
    const { t } = useTranslation();
    const tone = isCurrent ? 'accent' : 'ink';

    return (
        <Pressable
            aria-current={isCurrent ? 'page' : undefined}
            className={`min-h-drive flex-row items-center gap-3 rounded-row px-3 active:opacity-70 ${isCurrent ? 'bg-accent-soft' : 'bg-card'}`}
            onPress={onPress}
            role="button"
            testID={`drawer-${name.toLowerCase()}`}
        >
            <Icon glyph={glyph} size={22} tone={tone} />
            <Text className="flex-1" tone={tone} variant="strong">
                {t(`screens.${name}`)}
            </Text>
        </Pressable>
    );
}

export function DrawerContent({ navigation, rows, state }) {
    const { t } = useTranslation();
    const { bottom, left, top } = useSafeAreaInsets();

    function open(name) {
        navigation.closeDrawer();
        navigation.navigate(name);
    }

    return (
        <View
            className="flex-1 bg-card"
            style={{
                paddingBottom: bottom,
                paddingLeft: left,
                paddingTop: top,
            }}
        >
            <ScrollView contentContainerClassName="p-3">
                <View className="mb-2 flex-row items-center gap-3 p-2">
                    <Image
                        aria-hidden
                        source={appIcon}
                        style={{ borderRadius: 11, height: 40, width: 40 }}
                    />
                    <Text variant="title">{t('appName')}</Text>
                </View>
                {rows.map(({ glyph, name }) => (
                    <DrawerRow
                        glyph={glyph}
                        isCurrent={state.routeNames[state.index] === name}
                        key={name}
                        name={name}
                        onPress={() => open(name)}
                    />
                ))}
            </ScrollView>
            <Divider />
            <DrawerAccount onPress={() => open('Account')} />
            <Text className="px-4 pb-3" tone="muted" variant="detail">
                {t('version', { version })}
            </Text>
        </View>
    );
}
