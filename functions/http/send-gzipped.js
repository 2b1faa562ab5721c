import { gunzipSync } from 'node:zlib';

/** Sends JSON that was gzipped ahead of time; Cloud Functions compresses nothing itself. */
export function sendGzipped({ request, response }, bytes) {
    response.type('json').vary('Accept-Encoding');

    if (request.acceptsEncodings('gzip')) {
        response.set('Content-Encoding', 'gzip').end(bytes);
    } else {
        response.end(gunzipSync(bytes));
    }
}
