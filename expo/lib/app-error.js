/** A failure that the driver is told about; its code selects the sentence. */
export class AppError extends Error {
    constructor(code, { cause, status = null } = {}) {
        super(code, { cause });

        this.code = code;
        this.name = 'AppError';
        this.status = status;
    }
}
