import { MINUTE_MS, toIso } from '@farbeam/functions/shared/time.js';
import { orderBy } from 'es-toolkit';
import {
    clipsBetween,
    endTake,
    extensionOf,
    newestFirst,
} from '../../dashcam/clip-rules.js';
import { messageShown } from '../status/status-slice.js';
import {
    selectClipById,
    selectClips,
    selectFilmingTake,
    selectTakes,
} from './dashcam-selectors.js';
import { dashcamChanged, takeClosed } from './dashcam-slice.js';

const MIME_TYPES = {
    mov: 'video/quicktime',
    mp4: 'video/mp4',
    webm: 'video/webm',
};

function failureShown(name) {
    return messageShown({ key: `dashcam:failures.${name}`, tone: 'danger' });
}

function listClips() {
    return async (dispatch, getState, { mediaStore }) =>
        dispatch(dashcamChanged({ clips: await mediaStore.list() }));
}

/** Gives whether the change was made. The driver is told if it was not. */
function changeClips(failure, change) {
    return async (dispatch, getState, { mediaStore }) => {
        try {
            await change(mediaStore).finally(() => dispatch(listClips()));

            return true;
        } catch {
            dispatch(failureShown(failure));

            return false;
        }
    };
}

export function protectClip(clipId, isProtected) {
    return changeClips('protect', (store) =>
        store.protect(clipId, isProtected),
    );
}

export function deleteClip(clipId) {
    return changeClips('delete', (store) => store.delete(clipId));
}

export function enforceCap() {
    return changeClips('delete', (store) => store.enforceCap());
}

export function shareClip({ fileUri }) {
    return async (dispatch, getState, { files, system }) => {
        try {
            await system.share({
                mimeType: MIME_TYPES[extensionOf(fileUri)],
                name: fileUri.split('/').at(-1),
                uri: await files.uri(fileUri),
            });
        } catch {
            dispatch(failureShown('share'));
        }
    };
}

/** Protects the clip being recorded and the one that led up to it, saved yet or not. */
export function keepThis() {
    return async (dispatch, getState) => {
        const state = getState();
        const current = selectFilmingTake(state);

        if (!current) return;

        const startMs = Date.parse(current.startedAt);
        const [previous] = clipsBetween(
            newestFirst([...selectTakes(state), ...selectClips(state)]),
            startMs - MINUTE_MS,
            startMs,
        );
        const results = await Promise.all(
            [previous, current]
                .filter(Boolean)
                .map(({ id }) => dispatch(protectClip(id, true))),
        );

        if (results.includes(false)) return;

        dispatch(dashcamChanged({ keptId: current.id }));
        dispatch(
            messageShown({ key: `dashcam:keep.${previous ? 'both' : 'one'}` }),
        );
    };
}

function storeTake(uri, take) {
    return async (dispatch) => {
        const isSaved = await dispatch(
            changeClips('save', (store) => store.save(uri, take)),
        );

        if (isSaved) dispatch(takeClosed(take.id));

        return isSaved;
    };
}

/** Gives whether it was saved. If not, its file stays with the camera for `recoverClips`. */
export function saveTake(uri, take) {
    return (dispatch, getState, { takeTurns }) =>
        takeTurns(() => dispatch(storeTake(uri, take)));
}

/** Saves what a kill or a failure left with the camera. It must not run while the camera is writing. */
export function recoverClips() {
    return (dispatch, getState, { randomId, recorder, takeTurns }) =>
        takeTurns(async () => {
            await dispatch(listClips());

            const isSaved = ({ id }) => selectClipById(getState(), id) !== null;
            const unclaimed = new Set(newestFirst(selectTakes(getState())));
            const leftovers = await recorder.listLeftovers();

            for (const { modifiedAtMs, uri } of orderBy(
                leftovers,
                ['modifiedAtMs'],
                ['desc'],
            )) {
                const modifiedAt = toIso(modifiedAtMs);
                const take = [...unclaimed].find(
                    (each) => !isSaved(each) && each.startedAt < modifiedAt,
                ) ?? { durationS: 0, id: randomId(), startedAt: modifiedAt };

                unclaimed.delete(take);
                await dispatch(storeTake(uri, endTake(take, modifiedAtMs)));
            }

            for (const take of unclaimed) {
                if (!isSaved(take)) dispatch(failureShown('lost'));

                dispatch(takeClosed(take.id));
            }
        });
}
