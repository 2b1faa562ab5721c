import { z } from 'zod';
import { CallError } from '../http/call-error.js';
import { sendGzipped } from '../http/send-gzipped.js';
import { countrySchema } from '../shared/countries.js';
import { countryDocument, replyDocument } from './country-documents.js';
import { againIfOvertaken } from './overtaken.js';
import { readBytes } from './stored-bytes.js';

const schema = z.object({
    country: countrySchema,
    since: z.coerce.number().int().min(0).optional(),
});

export function createGetPack({ db }) {
    // A build never changes, so an instance reads each of its replies once.
    const cacheByCountry = new Map();

    async function readReply(country, buildId, since) {
        if (cacheByCountry.get(country)?.buildId !== buildId) {
            cacheByCountry.set(country, { buildId, replies: new Map() });
        }

        const { replies } = cacheByCountry.get(country);

        if (!replies.has(since)) {
            replies.set(
                since,
                await readBytes(replyDocument(db, country, buildId, since)),
            );
        }

        return replies.get(since);
    }

    async function findReply({ country, since }) {
        const build = (await countryDocument(db, country).get()).get('pack');

        if (!build) {
            throw new CallError(
                'not-found',
                `No pack has been published for ${country}.`,
            );
        }

        return readReply(
            country,
            build.buildId,
            build.sinceVersions.includes(since) ? since : null,
        );
    }

    async function handle(exchange) {
        sendGzipped(
            exchange,
            await againIfOvertaken(() => findReply(exchange.input)),
        );
    }

    return { handle, method: 'GET', schema };
}
