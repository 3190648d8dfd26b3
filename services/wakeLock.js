import { KEEP_AWAKE_IDLE_TIMEOUT_MS } from '../constants/timeouts.js';

/** Keeps the phone's screen awake while Remote is visible and has been used within the idle timeout. */
export function createWakeLock({ keepAwake, environment }) {
    let isRemoteVisible = false;
    let isEnabled = false;
    let idleTimer;

    function setEnabled(shouldEnable) {
        if (shouldEnable !== isEnabled) keepAwake.setEnabled(shouldEnable);
        isEnabled = shouldEnable;
    }

    function resetIdleTimer() {
        clearTimeout(idleTimer);
        setEnabled(isRemoteVisible && environment.isForeground());
        if (isEnabled) idleTimer = setTimeout(() => setEnabled(false), KEEP_AWAKE_IDLE_TIMEOUT_MS);
    }

    function setRemoteVisible(isVisible) {
        isRemoteVisible = isVisible;
        resetIdleTimer();
    }

    /** Marks Remote as visible until the returned function is called. */
    function acquireLock() {
        setRemoteVisible(true);
        return () => setRemoteVisible(false);
    }

    environment.onChange(resetIdleTimer);

    return { acquireLock, resetIdleTimer };
}
