import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { sendGzipped } from '../http/send-gzipped.js';
import { countrySchema } from '../shared/countries.js';
import { isoTimeSchema } from '../shared/hazard.js';
import { createLiveCache } from './live-cache.js';

export function createRealtime(services) {
    const cacheOf = memoize((country) => createLiveCache(services, country));

    async function handle(exchange) {
        const { country, sinceIso } = exchange.input;
        const view = await cacheOf(country)();

        // A stored copy would tell the phone the wrong time.
        exchange.response.set('Cache-Control', 'no-store');
        await sendGzipped(
            exchange,
            view.replySince(sinceIso ? Date.parse(sinceIso) : -Infinity),
        );
    }

    return {
        handle,
        method: 'GET',
        schema: z.object({
            country: countrySchema,
            sinceIso: isoTimeSchema.optional(),
        }),
    };
}
