import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import silenceSound from '../../assets/sounds/silence.wav';
import toneSound from '../../assets/sounds/tone.wav';
import { runOverdue, systemClock } from './system-clock.js';

const TONE_MS = 700;
const STATUS_EVERY_MS = 100;

// Fields left out of an audio mode are reset.
function setInterruptionMode(interruptionMode, { isMicrophoneOn = false }) {
    return setAudioModeAsync({
        // iOS has one audio session, and a playback-only mode would take the dashcam's microphone.
        allowsRecording: Platform.OS === 'ios' && isMicrophoneOn,
        interruptionMode,
        playsInSilentMode: true,
        shouldPlayInBackground: true,
    });
}

export function createPhoneSpeech() {
    let hasSetMode = false;
    let isHolding = false;
    let silence;
    let tone;

    function createSilence() {
        const player = createAudioPlayer(silenceSound, {
            updateInterval: STATUS_EVERY_MS,
        });

        player.loop = true;
        player.addListener('playbackStatusUpdate', ({ playing }) => {
            // After a call, Android resumes a player that it interrupted, even one that we have paused since.
            if (playing && !isHolding) player.pause();

            // With frozen timers a phrase would never start, and other audio would stay ducked.
            runOverdue();
        });

        return player;
    }

    // Speech neither takes audio focus on Android nor gives it back on iOS. A playing player does both.
    async function holdAudio(audio) {
        isHolding = true;

        try {
            // Setting the mode also moves Android's speakerphone routing, so there it is set once.
            if (Platform.OS === 'ios' || !hasSetMode) {
                await setInterruptionMode('duckOthers', audio);
            }

            hasSetMode = true;
        } finally {
            silence ??= createSilence();
            silence.play();
        }
    }

    async function releaseAudio(audio) {
        isHolding = false;
        silence?.pause();

        // iOS reactivates the session after a phone call, which would duck the music again.
        if (Platform.OS === 'ios') {
            await setInterruptionMode('mixWithOthers', audio);
        }
    }

    async function playTone() {
        tone ??= createAudioPlayer(toneSound);
        await tone.seekTo(0);
        tone.play();
        await new Promise((resolve) => systemClock.after(TONE_MS, resolve));
    }

    function say({ language, text }) {
        return new Promise((resolve, reject) => {
            Speech.speak(text, {
                language,
                onDone: resolve,
                onError: reject,
                onStopped: resolve,
            });
        });
    }

    return {
        holdAudio,
        listVoiceTags: async () =>
            (await Speech.getAvailableVoicesAsync()).map(
                (voice) => voice.language,
            ),
        playTone,
        releaseAudio,
        say,
        stop: () => Speech.stop(),
    };
}
