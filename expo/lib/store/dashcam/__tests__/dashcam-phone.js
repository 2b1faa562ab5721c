import { SECOND_MS } from '@farbeam/functions/shared/time.js';
import { createMemoryFiles } from '../../../../../dev/stand-ins/memory-files.js';
import { settle } from '../../../../../dev/stand-ins/virtual-clock.js';
import { startVirtualPhone } from '../../../../../dev/stand-ins/virtual-phone.js';
import {
    selectClips,
    selectIsRecording,
    selectRecordingNotice,
} from '../dashcam-selectors.js';
import { startRecording } from '../dashcam-thunks.js';

/** A virtual phone that cuts one-minute clips of 30,000,000 bytes. */
export async function startDashcamPhone({ settings, ...options } = {}) {
    const phone = await startVirtualPhone({
        settings: { clipLengthS: 60, ...settings },
        ...options,
    });

    async function act(action) {
        await phone.dispatch(action);
        await settle();
    }

    const wait = (seconds) => phone.clock.advance(seconds * SECOND_MS);

    return {
        ...phone,
        act,
        /** One field of every clip, oldest first. */
        clips: (field) =>
            phone
                .select(selectClips)
                .map((clip) => clip[field])
                .reverse(),
        isRecording: () => phone.select(selectIsRecording),
        /** The same phone, launched again after a kill at this instant. */
        kill: () =>
            startDashcamPhone({
                services: {
                    files: createMemoryFiles(new Map(phone.files.contents)),
                },
                settings,
                startMs: phone.clock.now() + SECOND_MS,
            }),
        notice: () => phone.select(selectRecordingNotice),
        async record(seconds) {
            await act(startRecording());
            await wait(seconds);
        },
        recorder: phone.tools.recorder,
        said: () =>
            phone.spoken
                .filter(({ announcement }) => announcement.stage === 'dashcam')
                .map(({ text }) => text),
        slowSavesBy(seconds) {
            const { adopt } = phone.files;

            phone.files.adopt = async (uri, name) => {
                await new Promise((resolve) =>
                    phone.clock.after(seconds * SECOND_MS, resolve),
                );

                return adopt(uri, name);
            };
        },
        wait,
    };
}
