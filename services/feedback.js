// The connection banner gives the advice for these two, so the toast only reports the lost key.
const TOAST_ERROR_CODES = { unreachable: 'notSent', denied: 'notAllowed' };

/** Haptics, subject to the setting, and the report of a failed command. */
export function createFeedback({ haptics, settings, toasts }) {
    /** `style` is 'light', 'medium' or 'error'. */
    function playHaptic(style) {
        if (settings.store.getState().haptics) haptics.playFeedback(style);
    }

    /** Accepts a queue item's result: null for success, or an AppError. */
    function reportCommandResult(error) {
        if (!error || error.code === 'cancelled') return;
        playHaptic('error');
        toasts.showError(TOAST_ERROR_CODES[error.code] ?? error.code);
    }

    return { playHaptic, reportCommandResult };
}
