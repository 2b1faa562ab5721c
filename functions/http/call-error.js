const STATUS_BY_CODE = {
    expired: 400,
    invalid: 400,
    uncovered: 400,
    'wrong-code': 400,
    unauthenticated: 401,
    'own-report': 403,
    'reports-off': 403,
    'not-found': 404,
    'wrong-method': 405,
    'already-voted': 409,
    'too-large': 413,
    'too-soon': 429,
    internal: 500,
};

export class CallError extends Error {
    constructor(code, message, { retryAfterMs } = {}) {
        super(message);

        this.code = code;
        this.name = 'CallError';
        this.retryAfterMs = retryAfterMs;
        this.status = STATUS_BY_CODE[code];
    }
}
