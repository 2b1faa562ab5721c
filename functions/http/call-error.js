const STATUS_BY_CODE = {
    invalid: 400,
    unauthenticated: 401,
    forbidden: 403,
    'not-found': 404,
    'wrong-method': 405,
    'too-large': 413,
    'too-soon': 429,
    internal: 500,
};

export class CallError extends Error {
    constructor(code, message) {
        super(message);

        this.code = code;
        this.name = 'CallError';
        this.status = STATUS_BY_CODE[code];
    }
}
