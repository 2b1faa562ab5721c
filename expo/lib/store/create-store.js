import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createI18n } from '../i18n/create-i18n.js';
import { createStorage } from '../storage/create-storage.js';
import { createSaver } from './create-saver.js';
import { FEATURES } from './features.js';
import { damageFound } from './status/status-slice.js';

function followReactions(store) {
    const reactions = FEATURES.flatMap((feature) => feature.reactions ?? []);
    const values = reactions.map(({ select }) => select(store.getState()));

    store.subscribe(() =>
        reactions.forEach(({ run, select }, index) => {
            const previous = values[index];

            values[index] = select(store.getState());

            if (values[index] !== previous) {
                store.dispatch(run(values[index], previous));
            }
        }),
    );
}

/** The store, and the `tools` that its thunks receive: the services, plus the helpers built on them. */
export function createStore(services) {
    const tools = { ...services, i18n: createI18n() };
    const store = configureStore({
        devTools: false,
        enhancers: (getDefaults) =>
            getDefaults({ autoBatch: { type: 'tick' } }),
        // The development checks walk the whole state on every GPS fix.
        middleware: (getDefaults) =>
            getDefaults({
                immutableCheck: false,
                serializableCheck: false,
                thunk: { extraArgument: tools },
            }),
        reducer: combineSlices(
            ...FEATURES.flatMap((feature) => feature.slices ?? []),
        ),
    });

    tools.storage = createStorage({
        ...services,
        onDamage: (name) => store.dispatch(damageFound(name)),
    });
    tools.saver = createSaver(store, tools);

    for (const feature of FEATURES) {
        Object.assign(tools, feature.createTools?.(tools, store));
    }

    followReactions(store);

    return { store, tools };
}
