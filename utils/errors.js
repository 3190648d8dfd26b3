/** Base of the app's errors. `code` selects the user text. Messages never hold a URL, since URLs carry typed text. */
export class AppError extends Error {
    constructor(code, message) {
        super(message);
        this.code = code;
    }
}

/** No HTTP response was received. */
export class UnreachableError extends AppError {
    constructor(message, { isTimeout = false } = {}) {
        super('unreachable', message);
        this.isTimeout = isTimeout;
    }
}

/** The device's network access setting rejects the request. */
export class DeniedError extends AppError {
    constructor(message) {
        super('denied', message);
    }
}

/** The device answered with an unusable status or body. */
export class ResponseError extends AppError {}

/** User input is invalid. */
export class ValidationError extends AppError {}

/** Resolves to `{ value }`, or to `{ error }` for an AppError. Programming errors still reject. */
export async function captureAppError(promise) {
    try {
        return { value: await promise };
    } catch (error) {
        if (error instanceof AppError) return { error };
        throw error;
    }
}
