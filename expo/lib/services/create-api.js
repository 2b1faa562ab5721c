import axios from 'axios';
import { AppError } from '../app-error.js';

const TIMEOUT_MS = 20_000;

function toAppError(cause) {
    const { response } = cause;

    if (!response) return new AppError('offline', { cause });

    // Only our own functions answer with a named code; anything else came from a proxy or an outage.
    const code = response.data?.error?.code;
    const isOurs = response.status < 500 && typeof code === 'string';

    return new AppError(isOurs ? code : 'server', {
        cause,
        status: response.status,
    });
}

function ifTokenRefused(tryAgain) {
    return (error) => {
        if (error.code !== 'unauthenticated') throw error;

        return tryAgain();
    };
}

/**
 * Calls to the functions. Failures are AppErrors: `offline`, `server`, or the function's own code.
 *
 * With the option `uid` a call goes out under that account or not at all, and with a null one under none.
 * Without it, it carries the token of whoever is signed in, and does without if that token is of no use.
 */
export function createApi({ functionsUrl, getIdToken }) {
    const client = axios.create({ baseURL: functionsUrl });

    async function send(request, token) {
        const headers = token ? { Authorization: `Bearer ${token}` } : {};

        try {
            return (await client.request({ ...request, headers })).data;
        } catch (error) {
            throw toAppError(error);
        }
    }

    async function tokenFor(uid, isForced) {
        if (uid === null) return null;
        if (uid === undefined) {
            return getIdToken({ isForced }).catch(() => null);
        }

        const token = await getIdToken({ isForced, uid });

        if (!token) throw new AppError('unauthenticated');

        return token;
    }

    function call(parts, { timeoutMs = TIMEOUT_MS, uid } = {}) {
        const request = { ...parts, timeout: timeoutMs };
        const attempt = async (isForced) =>
            send(request, await tokenFor(uid, isForced));
        const reply = attempt(false).catch(ifTokenRefused(() => attempt(true)));

        return uid === undefined
            ? reply.catch(ifTokenRefused(() => send(request, null)))
            : reply;
    }

    return {
        get: (name, params, options) =>
            call({ method: 'GET', params, url: name }, options),
        post: (name, data, options) =>
            call({ data, method: 'POST', url: name }, options),
    };
}
