import { useNavigation } from '@react-navigation/native';
import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../design-system/banner.js';

export function NoPacksBanner() {
    const { t } = useTranslation('map');
    const navigation = useNavigation();
    const hasPack = useSelector(
        (state) => Object.keys(state.packs.installed).length > 0,
    );

    if (hasPack) return null;

    return (
        <Banner
            actionLabel={t('noPacks.action')}
            glyph={Database}
            onAction={() => navigation.navigate('Database')}
            testID="map-no-packs-banner"
            title={t('noPacks.title')}
        />
    );
}
