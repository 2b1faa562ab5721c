import { z } from 'zod';
import { CallError } from '../http/call-error.js';
import { sendGzipped } from '../http/send-gzipped.js';
import { countrySchema } from '../shared/countries.js';
import { countryDocument } from './country-documents.js';
import { readBytes } from './stored-bytes.js';

export function createGetPack({ db }) {
    async function handle(exchange) {
        const { country } = exchange.input;
        const record = countryDocument(db, country);
        const pack = (await record.get()).get('pack');

        if (!pack)
            throw new CallError(
                'not-found',
                `No pack has been published for ${country}.`,
            );

        sendGzipped(
            exchange,
            await readBytes(record.collection('builds').doc(pack.buildId)),
        );
    }

    return {
        handle,
        method: 'GET',
        schema: z.object({ country: countrySchema }),
    };
}
