import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noop } from 'es-toolkit';
import { createVirtualClock } from '../../../../dev/stand-ins/virtual-clock.js';
import {
    START_MS,
    startVirtualPhone,
} from '../../../../dev/stand-ins/virtual-phone.js';
import { cameraAt, newCar, notices } from '../../../../test/road.js';
import { announce } from '../../store/drive/announce.js';
import { selectUpcoming } from '../../store/drive/drive-selectors.js';

const never = () => new Promise(noop);
const fail = () => Promise.reject(new Error('No engine'));

/** A phone whose speech takes `speakingMs`, or ends as `endings` say, and that logs each audio call with its time. */
async function startWithSpeaker({
    endings = [],
    speakingMs = 2000,
    voices = ['en'],
    ...options
} = {}) {
    const clock = createVirtualClock(START_MS);
    const calls = [];
    const log = (name, phrase) =>
        void calls.push({
            at: clock.now() - START_MS,
            name,
            text: phrase?.text,
        });
    const speech = {
        holdAudio: () => log('hold'),
        listVoiceTags: async () => voices,
        playTone: () => log('tone'),
        releaseAudio: () => log('release'),
        say(phrase) {
            log('say', phrase);

            return endings.length > 0
                ? endings.shift()()
                : new Promise((resolve) => clock.after(speakingMs, resolve));
        },
        stop: () => log('stop'),
        ...options.speech,
    };
    const phone = await startVirtualPhone({
        hazards: [],
        ...options,
        services: { clock },
        speech,
    });

    return {
        ...phone,
        calls,
        names: () => calls.map(({ name }) => name).join(' '),
        texts: () => calls.flatMap(({ text }) => text ?? []),
    };
}

test('on Bluetooth, audio is held for over 700 ms before the first word and 300 ms after the last', async () => {
    const phone = await startWithSpeaker({
        settings: { audioRoute: 'bluetooth' },
    });

    phone.dispatch(announce({ stage: 'test' }));
    await phone.clock.advance(5000);

    const [hold, say, release] = phone.calls;

    assert.equal(phone.names(), 'hold say release');
    assert.ok(say.at - hold.at >= 700);
    assert.ok(release.at - (say.at + 2000) >= 300);
});

test('ducking ends after speech that finishes, fails or never answers, and the next phrase is heard', async () => {
    const phone = await startWithSpeaker({
        endings: [noop, fail, never, noop],
    });

    for (let phrase = 0; phrase < 4; phrase += 1) {
        phone.dispatch(announce({ stage: 'test' }));
        await phone.clock.advance(9200);
    }

    assert.equal(
        phone.names(),
        'hold say release hold say tone release hold say stop release hold say release',
    );
});

for (const [how, broken] of [
    ['throw', fail],
    ['never answer', never],
]) {
    test(`warnings are shown and spoken when the calls around speech ${how}`, async () => {
        const phone = await startWithSpeaker({
            hazards: [cameraAt(400), cameraAt(900)],
            speech: { holdAudio: broken, releaseAudio: broken },
        });

        await phone.drive(newCar().drive(50, 800));

        assert.equal(phone.texts().length, 2);
        assert.ok(phone.select(selectUpcoming));
    });
}

test('the second alert interrupts other speech', async () => {
    const phone = await startWithSpeaker({
        hazards: [cameraAt(200)],
        speakingMs: 7000,
    });

    await phone.drive(newCar().drive(72, 140));

    assert.equal(phone.names(), 'hold say stop say');
    assert.equal(phone.texts()[1], 'Slow down! Limit 60.');
    assert.ok(phone.calls.at(-1).at <= 6000);
});

test('a waiting phrase gives the distance when it is said, and is dropped once its hazard is passed', async () => {
    const phone = await startWithSpeaker({
        hazards: [120, 200, 280].map((aheadM) =>
            cameraAt(aheadM, { speedLimit: null }),
        ),
        speakingMs: 7000,
    });

    await phone.drive(newCar().drive(72, 600));

    assert.deepEqual(phone.texts(), [
        'Speed camera, in 100 metres.',
        'Speed camera, in 40 metres.',
    ]);
});

test('without a voice for its language the app says so and borrows one, and with none it sounds a tone', async () => {
    const scene = {
        device: { languageTags: ['fi-FI', 'de-DE'] },
        hazards: [cameraAt(400)],
    };
    const borrowing = await startWithSpeaker({
        ...scene,
        voices: ['en-US', 'de_DE', 'fil-PH'],
    });
    const voiceless = await startWithSpeaker({ ...scene, voices: ['ja-JP'] });

    for (const phone of [borrowing, voiceless]) {
        await phone.drive(newCar().drive(50, 300));
    }

    assert.deepEqual(
        [notices(borrowing), notices(voiceless)],
        [['otherVoice'], ['noVoice']],
    );
    assert.match(borrowing.texts()[0], /in 300 Metern/);
    assert.equal(voiceless.names(), 'hold tone release');
});
