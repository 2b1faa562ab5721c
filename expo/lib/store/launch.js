import { SECOND_MS } from '@farbeam/functions/shared/time.js';
import { partition } from 'es-toolkit';
import { createStore } from './create-store.js';
import { receiveFixes } from './drive/receive-fixes.js';
import { FEATURES } from './features.js';
import { phaseReached } from './status/status-slice.js';

/** Builds the store and sets it running. It needs no React tree: Android may start the app with none. */
export function launch(services) {
    const { store, tools } = createStore(services);
    const { clock, location, saver, voice } = tools;
    const [firstFiles, laterFiles] = partition(
        FEATURES.flatMap((feature) => feature.savedFiles ?? []),
        (file) => file.isNeededToWarn,
    );

    // A fault in one feature must not cost the driver the others, least of all the warnings.
    function runEach(hook) {
        const running = [];

        for (const feature of FEATURES) {
            try {
                const result = feature[hook] && store.dispatch(feature[hook]());

                if (result?.catch) running.push(result.catch(console.error));
            } catch (error) {
                console.error(error);
            }
        }

        return Promise.all(running);
    }

    async function prepareToWarn() {
        await Promise.all([saver.restore(firstFiles), runEach('prepare')]);
        store.dispatch(phaseReached('warning'));
    }

    async function loadTheRest() {
        await clock.yield();
        await saver.restore(laterFiles);
        await runEach('start');
        store.dispatch(phaseReached('loaded'));
    }

    function tickEverySecond() {
        clock.after(SECOND_MS, tickEverySecond);
        runEach('tick');
    }

    const prepared = prepareToWarn();
    let lastDelivery = prepared;
    const loaded = prepared.then(() => lastDelivery).then(loadTheRest);

    // Android keeps timers running, and a headless app alive, only while this promise is pending.
    location.onFixes(async (fixes) => {
        lastDelivery = lastDelivery
            .then(() => store.dispatch(receiveFixes(fixes)))
            .catch(console.error);

        await lastDelivery;
        await loaded;
        await runEach('tick');
        await saver.flush();
        await voice.untilQuiet();
    });
    loaded.then(tickEverySecond);

    return { loaded, store, tools };
}
