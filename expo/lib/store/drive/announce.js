import { sight } from '../../drive/relevance.js';
import { wordAnnouncement } from '../../voice/phrases.js';
import { selectVoiceLanguage } from '../device/device-slice.js';

// The car drives on while a phrase waits its turn.
function asOfNow(announcement, { signal, track: { position } }) {
    if (announcement.stage === 'no_gps' && signal !== 'lost') return null;
    if (!announcement.hazards || position?.t === announcement.t) {
        return announcement;
    }

    const ahead =
        position &&
        announcement.hazards
            .map((hazard) => sight(position, hazard))
            .find(({ isAhead }) => isAhead);

    return ahead ? { ...announcement, distanceM: ahead.distanceM } : null;
}

export function announce(subject) {
    return (dispatch, getState, { clock, i18n, voice }) => {
        const announcement = { t: clock.now(), ...subject };

        if (!getState().settings.voice && announcement.stage !== 'test') return;

        function compose() {
            const current = asOfNow(announcement, getState().drive.engine);
            const language = selectVoiceLanguage(getState());

            return (
                current && {
                    announcement,
                    language,
                    text: wordAnnouncement(i18n.getFixedT(language), current),
                }
            );
        }

        voice.say(compose, { isUrgent: announcement.stage === 'overspeed' });
    };
}
