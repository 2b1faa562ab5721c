import axios from 'axios';
import { AppError } from '../app-error.js';

const TIMEOUT_MS = 20_000;

function toAppError(cause) {
    const { response } = cause;

    if (!response) return new AppError('offline', { cause });

    // Only our own functions answer with a code; anything else came from a proxy or an outage.
    const code = response.status < 500 ? response.data?.error?.code : null;

    return new AppError(code ?? 'server', { cause, status: response.status });
}

/** Calls to the functions. Failures are AppErrors: `offline`, `server`, or the function's own code. */
export function createApi({ functionsUrl, getIdToken }) {
    const client = axios.create({ baseURL: functionsUrl });

    async function call(request, { idToken, timeoutMs = TIMEOUT_MS } = {}) {
        const token = idToken === undefined ? await getIdToken() : idToken;
        const headers = token ? { Authorization: `Bearer ${token}` } : {};

        try {
            return (
                await client.request({
                    ...request,
                    headers,
                    timeout: timeoutMs,
                })
            ).data;
        } catch (error) {
            throw toAppError(error);
        }
    }

    return {
        get: (name, params, options) =>
            call({ method: 'GET', params, url: name }, options),
        post: (name, data, options) =>
            call({ data, method: 'POST', url: name }, options),
    };
}
