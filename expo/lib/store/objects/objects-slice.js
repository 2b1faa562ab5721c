import { createAction } from '@reduxjs/toolkit';

export const objectsChanged = createAction('objects/changed');

// A plain reducer: objects load before the first warning, and Immer would walk them all to freeze them.
export const objectsSlice = {
    reducer: (objects = [], action) =>
        objectsChanged.match(action) ? action.payload : objects,
    reducerPath: 'objects',
};

/** The driver's own objects: each a Hazard with a `note`. */
export function selectObjects(state) {
    return state.objects;
}
