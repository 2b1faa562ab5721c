import { Platform } from 'react-native';
import { device } from '../../../../test/phone/device-mocks.js';
import { createVoiceQueue } from '../../voice/voice-queue.js';
import { createPhoneSpeech } from '../phone-speech.js';
import { systemClock } from '../system-clock.js';

jest.useFakeTimers();

function newVoice(audio) {
    return createVoiceQueue({
        clock: systemClock,
        getAudio: () => ({ route: 'auto', ...audio }),
        speech: createPhoneSpeech(),
    });
}

async function audioCallsFor(phrases, audio) {
    const voice = newVoice(audio);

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

test.each([
    ['en', 'loop, speak, pause'],
    [null, 'loop, rewind, play, pause'],
])(
    'with every timer frozen, a phrase in %s still sounds and gives other audio back',
    async (language, calls) => {
        const frozen = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);

        newVoice().say(() => ({ language, text: 'Camera' }));

        for (let elapsedMs = 0; elapsedMs < 3000; elapsedMs += 100) {
            await jest.advanceTimersByTimeAsync(100);
            device.reportPlayback({
                playing: !device.audioCalls.includes('pause'),
            });
        }

        frozen.mockRestore();
        expect(device.audioCalls.splice(0).join(', ')).toContain(calls);
    },
);

test('a player that the system resumes after the phrase is paused again', async () => {
    await audioCallsFor([{ language: 'en', text: 'Camera' }]);
    device.reportPlayback({ playing: true });

    expect(device.audioCalls).toEqual(['pause']);
});
