import { useNavigation } from '@react-navigation/native';
import { kebabCase } from 'es-toolkit';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Earth from 'lucide-react-native/icons/earth';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Languages from 'lucide-react-native/icons/languages';
import LocateOff from 'lucide-react-native/icons/locate-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { LANGUAGE_NAMES } from '../../lib/i18n/languages.js';
import { selectVoiceLanguage } from '../../lib/store/device/device-slice.js';
import { selectDriveNotices } from '../../lib/store/drive/drive-notices.js';
import { selectCurrentCountry } from '../../lib/store/drive/drive-selectors.js';
import { dismissHalt, syncGps } from '../../lib/store/drive/drive-thunks.js';
import { damageDismissed } from '../../lib/store/status/status-slice.js';
import { Banner } from '../design-system/banner.js';
import { useLocationRemedy } from '../design-system/use-location-remedy.js';
import { useNow } from '../design-system/use-now.js';
import { useServices } from '../design-system/use-services.js';

function useBannerProps() {
    const { t } = useTranslation('drive');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { system } = useServices();
    const { actionLabel, remedy } = useLocationRemedy();
    const toDatabase = {
        actionLabel: t('actions.database'),
        onAction: () => navigation.navigate('Database'),
    };
    const background = { actionLabel, glyph: BellOff, onAction: remedy };

    return {
        damagedFile: {
            glyph: HardDrive,
            onDismiss: () => dispatch(damageDismissed()),
        },
        damagedPack: { glyph: CloudDownload, tone: 'danger', ...toDatabase },
        diskFull: { glyph: HardDrive, tone: 'danger' },
        downloading: { glyph: CloudDownload, tone: 'accent' },
        gpsFailed: {
            actionLabel: t('common:retry'),
            glyph: LocateOff,
            onAction: () => dispatch(syncGps()),
            tone: 'danger',
        },
        halted: {
            actionLabel: t('common:batterySettings'),
            glyph: BatteryWarning,
            onAction: () => system.openBatterySettings(),
            onDismiss: () => dispatch(dismissHalt()),
        },
        locationOff: { glyph: LocateOff, tone: 'danger' },
        muted: { glyph: VolumeX, tone: 'muted' },
        noGps: { glyph: LocateOff, tone: 'danger' },
        noPack: { glyph: CloudDownload, tone: 'danger', ...toDatabase },
        noTypes: {
            actionLabel: t('actions.settings'),
            glyph: BellOff,
            onAction: () => navigation.navigate('Settings'),
            tone: 'danger',
        },
        noVoice: { glyph: VolumeX },
        otherVoice: { glyph: Languages },
        stale: { glyph: ClockAlert, ...toDatabase },
        uncovered: { glyph: Earth },
        wasPaused: background,
        whileUsing: background,
    };
}

export function DriveBanners() {
    const { t } = useTranslation('drive');
    const nowMs = useNow();
    const bannerProps = useBannerProps();
    const notices = useSelector(
        (state) => selectDriveNotices(state, nowMs),
        shallowEqual,
    );
    const country = useSelector(selectCurrentCountry);
    const values = {
        country: country && t(`common:countries.${country}`),
        language: LANGUAGE_NAMES[useSelector(selectVoiceLanguage)],
    };

    return notices.map((name) => (
        <Banner
            body={t(`notices.${name}.body`, values)}
            key={name}
            testID={`notice-${kebabCase(name)}`}
            title={t(`notices.${name}.title`, values)}
            {...bannerProps[name]}
        />
    ));
}
