import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { DrawerContent } from '../components/root/drawer-content.js';
import { ROUTES } from './routes.js';

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator();
const [PUSHED_ROUTES, DRAWER_ROUTES] = partition(
    ROUTES,
    (route) => route.isPushed,
);
const DRAWER_ROWS = ROUTES.filter((route) => route.glyph);

function screensOf({ Screen }, routes) {
    return routes.map(({ component, name, options }) => (
        <Screen
            component={component}
            key={name}
            name={name}
            options={options}
        />
    ));
}

function DrawerNavigator() {
    const { t } = useTranslation();

    return (
        <Drawer.Navigator
            drawerContent={(props) => (
                <DrawerContent rows={DRAWER_ROWS} {...props} />
            )}
            screenOptions={{
                drawerStyle: { width: 272 },
                drawerType: 'front',
                headerShown: false,
                overlayAccessibilityLabel: t('close'),
            }}
        >
            {screensOf(Drawer, DRAWER_ROUTES)}
        </Drawer.Navigator>
    );
}

export function Navigator() {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen component={DrawerNavigator} name="Home" />
            {screensOf(Stack, PUSHED_ROUTES)}
        </Stack.Navigator>
    );
}
