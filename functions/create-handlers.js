import { mapValues } from 'es-toolkit';
import { serveCall } from './http/serve-call.js';
import { createGetPack } from './packs/get-pack.js';

const CALLS = { getPack: createGetPack };

/** Every call as a plain `(request, response)` handler. */
export function createHandlers(services) {
    return mapValues(CALLS, (createCall) =>
        serveCall(createCall(services), services),
    );
}
