import { createPacer } from '../../create-pacer.js';
import { createTurns } from '../../create-turns.js';
import { createVoiceQueue } from '../../voice/voice-queue.js';
import { selectCameraMode } from '../dashcam/dashcam-selectors.js';
import { selectIsInForeground } from '../device/device-slice.js';
import { refreshPermission } from '../device/device-thunks.js';
import { selectShouldWatch, selectSignal } from './drive-selectors.js';
import { driveSlice } from './drive-slice.js';
import { followForeground, passTime, syncGps } from './drive-thunks.js';

const RECHECK_EVERY_MS = 5000;

function createTools({ clock, speech }, { getState }) {
    return {
        gpsTurns: createTurns(),
        isRecheckDue: createPacer(clock, RECHECK_EVERY_MS),
        voice: createVoiceQueue({
            clock,
            getAudio: () => ({
                isMicrophoneOn:
                    selectCameraMode(getState()) === 'recordWithSound',
                route: getState().settings.audioRoute,
            }),
            speech,
        }),
    };
}

function hushIfMuted(isVoiceOn) {
    return (dispatch, getState, { voice }) => isVoiceOn || voice.hush();
}

// Location can be switched off and on from the quick settings, which tell the app nothing.
function tick() {
    return (dispatch, getState, { isRecheckDue }) => {
        dispatch(passTime());

        return (
            selectSignal(getState()) === 'lost' &&
            isRecheckDue() &&
            dispatch(refreshPermission())
        );
    };
}

export const driveFeature = {
    createTools,
    reactions: [
        { run: followForeground, select: selectIsInForeground },
        { run: syncGps, select: selectShouldWatch },
        {
            run: syncGps,
            select: (state) => state.device.permission.isSwitchedOn,
        },
        { run: hushIfMuted, select: (state) => state.settings.voice },
    ],
    slices: [driveSlice],
    tick,
};
