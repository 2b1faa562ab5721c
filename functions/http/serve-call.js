import { logger } from 'firebase-functions';
import { explainIssues } from '../shared/explain-issues.js';
import { SECOND_MS } from '../shared/time.js';
import { CallError } from './call-error.js';
import { identifyCaller } from './identify-caller.js';

// The longest feedback fits even with every character escaped.
const MAX_BODY_BYTES = 16 * 1024;

function readInput(request, schema) {
    if (
        (request.rawBody?.length ?? request.get('Content-Length')) >
        MAX_BODY_BYTES
    ) {
        throw new CallError(
            'too-large',
            `The body is over ${MAX_BODY_BYTES} bytes.`,
        );
    }

    const parsed = schema.safeParse(
        request.method === 'GET' ? request.query : request.body || {},
    );

    if (!parsed.success) {
        throw new CallError('invalid', explainIssues(parsed.error));
    }

    return parsed.data;
}

function sendError(response, { code, message, retryAfterMs, status }) {
    if (retryAfterMs) {
        response.set(
            'Retry-After',
            String(Math.ceil(retryAfterMs / SECOND_MS)),
        );
    }

    response.status(status).json({ error: { code, message } });
}

/**
 * Turns a call, `{method, schema, needsAccount?, handle}`, into an HTTP handler.
 * `handle({input, uid, request, response})` gives the JSON reply, or answers through `response` itself.
 */
export function serveCall(
    { handle, method, needsAccount = false, schema },
    { auth },
) {
    return async (request, response) => {
        try {
            if (request.method !== method) {
                throw new CallError('wrong-method', `Use ${method}.`);
            }

            const uid = await identifyCaller(request, auth);

            if (needsAccount && !uid) {
                throw new CallError('unauthenticated', 'Sign in first.');
            }

            const reply = await handle({
                input: readInput(request, schema),
                request,
                response,
                uid,
            });

            if (!response.headersSent) response.json(reply ?? {});
        } catch (error) {
            if (error instanceof CallError) return sendError(response, error);

            logger.error(error);
            sendError(
                response,
                new CallError(
                    'internal',
                    'The server failed. Try again later.',
                ),
            );
        }
    };
}
