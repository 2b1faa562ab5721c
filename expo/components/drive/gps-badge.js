import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Pause from 'lucide-react-native/icons/pause';
import Satellite from 'lucide-react-native/icons/satellite';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSignal } from '../../lib/store/drive/drive-selectors.js';
import { Badge } from '../design-system/badge.js';

const LOOKS = {
    good: { glyph: LocateFixed, tone: 'accent' },
    lost: { glyph: LocateOff, tone: 'danger' },
    off: { glyph: Pause, tone: 'muted' },
    searching: { glyph: Satellite, tone: 'muted' },
};

export function GpsBadge() {
    const { t } = useTranslation('drive');
    const signal = useSelector(selectSignal);

    return (
        <Badge
            label={t(`signal.${signal}`)}
            testID="gps-badge"
            {...LOOKS[signal]}
        />
    );
}
