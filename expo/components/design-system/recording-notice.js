import { kebabCase } from 'es-toolkit';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectRecordingNotice } from '../../lib/store/dashcam/dashcam-selectors.js';
import { dismissRecordingNotice } from '../../lib/store/dashcam/dashcam-thunks.js';
import { Banner } from './banner.js';

const LOOKS = {
    background: { glyph: CirclePause, tone: 'warning' },
    cameraFailed: { glyph: VideoOff, tone: 'danger' },
    capFull: { glyph: HardDrive, tone: 'danger' },
    noCamera: { glyph: VideoOff, tone: 'warning' },
    phoneFull: { glyph: HardDrive, tone: 'danger' },
    saveFailed: { glyph: HardDrive, tone: 'danger' },
};

/** Why the dashcam stopped. `actions` holds the `{actionLabel, onAction}` of the notices that lead somewhere. */
export function RecordingNotice({ actions }) {
    const { t } = useTranslation('dashcam');
    const dispatch = useDispatch();
    const notice = useSelector(selectRecordingNotice);

    if (!notice) return null;

    return (
        <Banner
            body={t(`notices.${notice}.body`)}
            onDismiss={() => dispatch(dismissRecordingNotice())}
            testID={`recording-${kebabCase(notice)}`}
            title={t(`notices.${notice}.title`)}
            {...LOOKS[notice]}
            {...actions[notice]}
        />
    );
}
