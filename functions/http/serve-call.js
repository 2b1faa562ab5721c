import { logger } from 'firebase-functions';
import { explainIssues } from '../shared/explain-issues.js';
import { CallError } from './call-error.js';

async function identifyCaller(request, auth) {
    const header = request.get('Authorization');

    if (header === undefined) return null;

    try {
        return (await auth.verifyIdToken(header.replace(/^Bearer /i, ''), true))
            .uid;
    } catch (error) {
        if (
            !error.code?.startsWith('auth/') ||
            error.code === 'auth/internal-error'
        )
            throw error;

        throw new CallError(
            'unauthenticated',
            'The ID token is not valid. Sign in again.',
        );
    }
}

/**
 * Turns a call, `{method, schema, handle}`, into an HTTP handler. `handle({input, uid, request, response})`
 * gives the JSON reply, or answers through `response` itself.
 */
export function serveCall({ handle, method, schema }, { auth }) {
    return async (request, response) => {
        try {
            if (request.method !== method)
                throw new CallError('wrong-method', `Use ${method}.`);

            const uid = await identifyCaller(request, auth);
            const parsed = schema.safeParse(
                method === 'GET' ? request.query : request.body,
            );

            if (!parsed.success)
                throw new CallError('invalid', explainIssues(parsed.error));

            const reply = await handle({
                input: parsed.data,
                request,
                response,
                uid,
            });

            if (!response.headersSent) response.json(reply ?? {});
        } catch (error) {
            if (!(error instanceof CallError)) logger.error(error);

            const { code, message, status } =
                error instanceof CallError
                    ? error
                    : new CallError(
                          'internal',
                          'The server failed. Try again later.',
                      );

            response.status(status).json({ error: { code, message } });
        }
    };
}
