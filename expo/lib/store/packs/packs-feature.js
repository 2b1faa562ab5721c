import { SECOND_MS } from '@farbeam/functions/shared/time.js';
import { createPacer } from '../../create-pacer.js';
import { createPackLookup } from '../../packs/pack-lookup.js';
import { createPackShelf } from '../../packs/pack-shelf.js';
import { packDamaged, packsSlice, shelfChanged } from './packs-slice.js';
import { refreshPacks } from './packs-thunks.js';

const CHECK_EVERY_MS = 5 * SECOND_MS;

function createTools(tools, { dispatch }) {
    const shelf = createPackShelf(tools);
    const onDamage = (country) => dispatch(packDamaged(country));

    return {
        isPackCheckDue: createPacer(tools.clock, CHECK_EVERY_MS),
        packLookup: createPackLookup({ files: tools.files, onDamage, shelf }),
        shelf,
    };
}

function openShelf() {
    return async (dispatch, getState, { shelf }) => {
        await shelf.open();
        dispatch(shelfChanged(shelf.summaries()));
    };
}

function sweepShelf() {
    return (dispatch, getState, { shelf }) => shelf.sweepAbandoned();
}

export const packsFeature = {
    createTools,
    prepare: openShelf,
    slices: [packsSlice],
    start: sweepShelf,
    tick: refreshPacks,
};
