import Cctv from 'lucide-react-native/icons/cctv';
import Earth from 'lucide-react-native/icons/earth';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Map from 'lucide-react-native/icons/map';
import Moon from 'lucide-react-native/icons/moon';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Signpost from 'lucide-react-native/icons/signpost';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import appIcon from '../../assets/images/icon-small.png';
import { version } from '../../package.json';
import { Button } from '../design-system/button.js';
import { Section } from '../design-system/card.js';
import { Row } from '../design-system/row.js';
import { Text } from '../design-system/text.js';
import { useServices } from '../design-system/use-services.js';

/** A row for each point under a translation key. `glyphs` maps the points to their icons. */
function pointRows(t, key, glyphs) {
    return Object.entries(glyphs).map(([point, glyph]) => (
        <Row
            detail={t(`${key}.${point}.body`)}
            glyph={glyph}
            key={point}
            title={t(`${key}.${point}.title`)}
            tone="muted"
        />
    ));
}

export function SafetySection() {
    const { t } = useTranslation('onboarding');

    return (
        <Section label={t('safety.title')} testID="more-safety">
            <Text className="p-4">{t('safety.body')}</Text>
            {pointRows(t, 'safety', { signs: Signpost, hands: Eye })}
        </Section>
    );
}

export function BatterySection() {
    const { t } = useTranslation('onboarding');
    const { system } = useServices();

    return (
        <Section label={t('battery.title')} testID="more-battery">
            <View className="gap-3 p-4">
                <Text>{t('battery.body')}</Text>
                <Button
                    label={t('common:batterySettings')}
                    onPress={() => system.openBatterySettings()}
                    testID="more-battery-button"
                    variant="secondary"
                />
            </View>
            {pointRows(t, 'battery', { charge: PlugZap, rest: Moon })}
        </Section>
    );
}

export function AboutSection() {
    const { t } = useTranslation('community');

    return (
        <Section label={t('about.label')} testID="more-about">
            <Row
                detail={t('common:version', { version })}
                leading={
                    <Image
                        aria-hidden
                        source={appIcon}
                        style={{ borderRadius: 10, height: 36, width: 36 }}
                    />
                }
                title={t('common:appName')}
            />
            <Row
                detail={t('onboarding:privacy')}
                glyph={Lock}
                title={t('about.privacy')}
                tone="muted"
            />
            {pointRows(t, 'about', {
                hazards: Cctv,
                map: Map,
                borders: Earth,
                design: Type,
            })}
        </Section>
    );
}
