import { createStore } from 'zustand/vanilla';
import { TOAST_DURATION_MS } from '../constants/timeouts.js';
import { getErrorMessage } from '../utils/errorMessages.js';

/** One toast at a time. Repeating the visible message only extends it. */
export function createToasts({ environment }) {
    const store = createStore(() => ({ message: null, tone: 'info' }));
    let timer;

    function hideToast() {
        clearTimeout(timer);
        store.setState({ message: null });
    }

    function showToast(message, { tone = 'info', durationMs = TOAST_DURATION_MS } = {}) {
        if (!environment.isForeground()) return;
        clearTimeout(timer);
        timer = setTimeout(hideToast, durationMs);
        if (message !== store.getState().message) store.setState({ message, tone });
    }

    environment.onChange(() => {
        if (!environment.isForeground()) hideToast();
    });

    return {
        store,
        showToast,
        showError: (errorCode, options) => showToast(getErrorMessage(errorCode), { ...options, tone: 'error' }),
    };
}
