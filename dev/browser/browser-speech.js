import { noop } from 'es-toolkit';
import { LANGUAGES } from '../../expo/lib/i18n/languages.js';
import { createObservable } from '../stand-ins/observable.js';

/** Captions every phrase, and also speaks it when the browser has a voice and the drive plays in real time. */
export function createBrowserSpeech(clock) {
    const captions = createObservable({ phrases: [], voiceTags: LANGUAGES });

    function caption(text, stage) {
        captions.set({
            phrases: [
                ...captions.getState().phrases,
                { at: clock.now(), stage, text },
            ],
        });
    }

    async function say({ announcement, language, text }) {
        caption(text, announcement.stage);

        if (clock.getRate() > 1 || speechSynthesis.getVoices().length === 0) {
            return;
        }

        await new Promise((resolve) => {
            speechSynthesis.speak(
                Object.assign(new SpeechSynthesisUtterance(text), {
                    lang: language,
                    onend: resolve,
                    onerror: resolve,
                }),
            );
        });
    }

    return {
        captions,
        holdAudio: noop,
        listVoiceTags: async () => captions.getState().voiceTags,
        playTone: () => caption('♪ Tone', 'tone'),
        releaseAudio: noop,
        say,
        stop: () => speechSynthesis.cancel(),
    };
}
