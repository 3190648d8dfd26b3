import { ERROR_MESSAGES } from '../constants/messages.js';

/** The single mapping from an AppError code to user text. */
export function getErrorMessage(errorCode) {
    return ERROR_MESSAGES[errorCode] ?? ERROR_MESSAGES.unexpected;
}
