import { mapValues } from 'es-toolkit';
import { setGlobalOptions } from 'firebase-functions';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { createHandlers } from './create-handlers.js';
import { publishAll } from './packs/publish-all.js';
import { REGION } from './region.js';

export function createFunctions(services) {
    setGlobalOptions({ region: REGION });

    return {
        ...mapValues(createHandlers(services), (handler) =>
            onRequest({ memory: '512MiB' }, handler),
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
