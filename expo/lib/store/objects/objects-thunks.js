import { hazardSchema } from '@farbeam/functions/shared/hazard.js';
import { toIso } from '@farbeam/functions/shared/time.js';
import { messageShown } from '../status/status-slice.js';
import { OBJECTS_FILE } from './objects-feature.js';
import { objectsChanged, selectObjects } from './objects-slice.js';

function replaceObject(id, replacements, doneKey) {
    return async (dispatch, getState, { saver }) => {
        const others = selectObjects(getState()).filter(
            (object) => object.id !== id,
        );

        dispatch(objectsChanged([...others, ...replacements]));
        await saver.flush();
        dispatch(
            messageShown(
                getState().status.unsavedFiles.includes(OBJECTS_FILE)
                    ? { key: 'common:saveFailed', tone: 'danger' }
                    : { key: doneKey },
            ),
        );
    };
}

/** Adds an object, or replaces the one with its `id`. */
export function saveObject({ note = '', ...fields }) {
    return (dispatch, getState, { clock, randomId }) => {
        const nowIso = toIso(clock.now());
        const hazard = hazardSchema.parse({
            createdAt: nowIso,
            id: randomId(),
            ...fields,
            source: 'personal',
            updatedAt: nowIso,
        });

        return dispatch(
            replaceObject(hazard.id, [{ ...hazard, note }], 'map:object.saved'),
        );
    };
}

export function deleteObject(id) {
    return replaceObject(id, [], 'map:object.deleted');
}
