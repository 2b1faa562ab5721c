import { HAZARD_TYPES } from '@farbeam/functions/shared/hazard.js';
import { z } from 'zod';
import {
    objectsChanged,
    objectsSlice,
    selectObjects,
} from './objects-slice.js';

export const OBJECTS_FILE = 'objects.json';

// Each object met the whole schema when it was saved. Loading holds up the first warning, so it checks little.
function isPlaced({ lat, lon, type }) {
    return (
        Number.isFinite(lat) &&
        Number.isFinite(lon) &&
        HAZARD_TYPES.includes(type)
    );
}

export const objectsFeature = {
    savedFiles: [
        {
            format: 1,
            isNeededToWarn: true,
            name: OBJECTS_FILE,
            restore: objectsChanged,
            schema: z.custom((objects) => objects.every(isPlaced)),
            select: selectObjects,
        },
    ],
    slices: [objectsSlice],
};
