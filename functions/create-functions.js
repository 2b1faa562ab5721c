import { mapValues } from 'es-toolkit';
import { setGlobalOptions } from 'firebase-functions';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { createHandlers } from './create-handlers.js';
import { cleanUp } from './database/clean-up.js';
import { publishAll } from './packs/publish-all.js';
import { REGION } from './region.js';

// It holds every country's pack, and may unzip the largest for many phones at once.
const OWN_OPTIONS = { getPack: { memory: '2GiB' } };

export function createFunctions(services) {
    setGlobalOptions({ region: REGION });

    return {
        ...mapValues(createHandlers(services), (handler, name) =>
            onRequest({ memory: '512MiB', ...OWN_OPTIONS[name] }, handler),
        ),
        cleanUp: onSchedule(
            { schedule: 'every 60 minutes', timeoutSeconds: 540 },
            () => cleanUp(services),
        ),
        publishPacks: onSchedule(
            {
                memory: '4GiB',
                schedule: 'every day 01:00',
                timeoutSeconds: 1800,
                timeZone: 'UTC',
            },
            () => publishAll(services),
        ),
    };
}
