import { selectLanguage, selectVoiceLanguage } from '../device/device-slice.js';
import {
    selectDamagedCountry,
    selectHasPack,
    selectHasStalePack,
    selectIsDownloading,
} from '../packs/packs-slice.js';
import { selectCurrentCountry, selectSignal } from './drive-selectors.js';

function positionNotice(state) {
    if (!state.device.permission.isSwitchedOn) return 'locationOff';
    if (state.drive.gps === 'failed') return 'gpsFailed';

    return selectSignal(state) === 'lost' && 'noGps';
}

function packNotice(state, nowMs) {
    const country = selectCurrentCountry(state);

    if (!country) return 'uncovered';
    if (!selectHasPack(state, country)) {
        return selectIsDownloading(state, country) ? 'downloading' : 'noPack';
    }
    if (selectDamagedCountry(state)) return 'damagedPack';

    return selectHasStalePack(state, nowMs) && 'stale';
}

function voiceNotice(state) {
    const voiceLanguage = selectVoiceLanguage(state);

    if (!state.settings.voice) return 'muted';
    if (!voiceLanguage) return 'noVoice';

    return voiceLanguage !== selectLanguage(state) && 'otherVoice';
}

/** The names of all that keeps warnings or saving from working fully, most urgent first. */
export function selectDriveNotices(state, nowMs) {
    const { device, drive, settings, status } = state;

    return [
        positionNotice(state),
        settings.enabledTypes.length === 0 && 'noTypes',
        status.unsavedFiles.length > 0 && 'diskFull',
        packNotice(state, nowMs),
        device.permission.level === 'whileUsing' &&
            (drive.wasPausedInBackground ? 'wasPaused' : 'whileUsing'),
        voiceNotice(state),
        drive.engine.haltedAt > drive.haltDismissedAt && 'halted',
        status.damagedFiles.length > 0 && 'damagedFile',
    ].filter(Boolean);
}
