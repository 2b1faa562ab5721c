import { CallError } from './call-error.js';

// Any other failure is ours or Google's, and must not look like a sign-in that has ended.
const TOKEN_FAULTS = [
    'auth/argument-error',
    'auth/id-token-expired',
    'auth/id-token-revoked',
    'auth/invalid-id-token',
    'auth/user-disabled',
    'auth/user-not-found',
];

/** The caller's uid, or null if they sent no token. */
export async function identifyCaller(request, auth) {
    const header = request.get('Authorization');

    if (header === undefined) return null;

    try {
        return (await auth.verifyIdToken(header.replace(/^Bearer /i, ''), true))
            .uid;
    } catch (error) {
        if (!TOKEN_FAULTS.includes(error.code)) throw error;

        throw new CallError(
            'unauthenticated',
            'The ID token is not valid. Sign in again.',
        );
    }
}

/** What limits a caller who has no account. */
export function networkOf(request) {
    // Google's front end adds the address that it saw; the caller may have written any before it.
    const address =
        request.get('X-Forwarded-For')?.split(',').at(-1).trim() ??
        request.socket.remoteAddress ??
        '';

    // One IPv6 subscriber holds a whole /64.
    return address.includes('.')
        ? address
        : address.split('::')[0].split(':', 4).join(':');
}
