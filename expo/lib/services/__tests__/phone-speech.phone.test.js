import { Platform } from 'react-native';
import { device } from '../../../../test/phone/device-mocks.js';
import { createVoiceQueue } from '../../voice/voice-queue.js';
import { createPhoneSpeech } from '../phone-speech.js';
import { systemClock } from '../system-clock.js';

jest.useFakeTimers();

async function audioCallsFor(phrases, audio) {
    const voice = createVoiceQueue({
        clock: systemClock,
        getAudio: () => ({ route: 'auto', ...audio }),
        speech: createPhoneSpeech(),
    });

    for (const phrase of phrases) {
        voice.say(() => phrase);
        await jest.advanceTimersByTimeAsync(5000);
    }

    return device.audioCalls.splice(0).join(', ');
}

test('each burst ducks other audio behind a looping player and gives it back', async () => {
    expect(
        await audioCallsFor([
            { language: 'ru', text: 'Камера' },
            { language: null, text: 'Camera' },
        ]),
    ).toBe(
        Platform.select({
            android:
                'duckOthers, loop, speak, pause, loop, rewind, play, pause',
            ios: 'duckOthers, loop, speak, pause, mixWithOthers, duckOthers, loop, rewind, play, pause, mixWithOthers',
        }),
    );
    expect(device.utterances).toEqual([{ language: 'ru', text: 'Камера' }]);
});

test('on iOS a warning leaves the dashcam its microphone', async () => {
    expect(
        await audioCallsFor([{ language: 'en', text: 'Camera' }], {
            isMicrophoneOn: true,
        }),
    ).toBe(
        Platform.select({
            android: 'duckOthers, loop, speak, pause',
            ios: 'duckOthers and record, loop, speak, pause, mixWithOthers and record',
        }),
    );
});
