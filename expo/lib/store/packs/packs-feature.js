import { createPackLookup } from '../../packs/pack-lookup.js';
import { createPackShelf } from '../../packs/pack-shelf.js';
import { packDamaged, packsSlice, shelfChanged } from './packs-slice.js';

function createTools(tools, { dispatch }) {
    const shelf = createPackShelf(tools);
    const onDamage = (country) => dispatch(packDamaged(country));

    return {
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

export const packsFeature = {
    createTools,
    prepare: openShelf,
    slices: [packsSlice],
};
