import { REMOTE_TEXT } from '../../constants/messages.js';
import { HOLD_THRESHOLD_MS, KEY_REPEAT_INTERVAL_MS, LONG_TOAST_DURATION_MS } from '../../constants/timeouts.js';

const HOLDABLE_KEYS = new Set(['Up', 'Down', 'Left', 'Right', 'Select', 'Rev', 'Fwd']);
const REPEATING_KEYS = new Set(['VolumeUp', 'VolumeDown']);
const isSentOnRelease = (key) => HOLDABLE_KEYS.has(key) || key === 'Power';

/** Turns touch-down and release of a button into key presses, holds and repeats. */
export function createKeyInput({
    commands,
    commandQueue,
    holdKey,
    power,
    connection,
    devices,
    environment,
    feedback,
    toasts,
    wakeLock,
}) {
    const presses = new Map();

    function showVolumeHintOnce() {
        const device = connection.getDevice();
        if (connection.store.getState().status !== 'connected' || device.supportsVolume || device.hasShownVolumeHint) {
            return;
        }
        devices.updateDevice(device.id, { hasShownVolumeHint: true });
        toasts.showToast(REMOTE_TEXT.volumeHint, { durationMs: LONG_TOAST_DURATION_MS });
    }

    function sendKey(key) {
        if (key === 'Power') return power.togglePower();
        commands.sendKey(key);
        if (key.startsWith('Volume')) showVolumeHintOnce();
    }

    function repeatKey(key, press) {
        // Repeating only into an empty queue stops the volume as soon as the finger lifts.
        if (commandQueue.isIdle() && connection.store.getState().status === 'connected') sendKey(key);
        press.timer = setTimeout(() => repeatKey(key, press), KEY_REPEAT_INTERVAL_MS);
    }

    function beginPress(key) {
        if (presses.has(key) || !environment.isForeground()) return;
        const press = {};
        presses.set(key, press);
        if (!isSentOnRelease(key)) sendKey(key);
        if (REPEATING_KEYS.has(key)) press.timer = setTimeout(() => repeatKey(key, press), HOLD_THRESHOLD_MS);
        if (HOLDABLE_KEYS.has(key)) {
            press.timer = setTimeout(() => (press.releaseKey = holdKey(key)), HOLD_THRESHOLD_MS);
        }
        feedback.playHaptic(key === 'Select' ? 'medium' : 'light');
        wakeLock.resetIdleTimer();
    }

    function endPress(key, { isCancelled = false } = {}) {
        const press = presses.get(key);
        if (!press) return;
        presses.delete(key);
        clearTimeout(press.timer);
        if (press.releaseKey) press.releaseKey();
        else if (isSentOnRelease(key) && !isCancelled) sendKey(key);
    }

    function pressKey(key) {
        beginPress(key);
        endPress(key);
    }

    function cancelPresses() {
        [...presses.keys()].forEach((key) => endPress(key, { isCancelled: true }));
    }

    connection.onDeviceChange(cancelPresses);
    environment.onChange(() => environment.isForeground() || cancelPresses());

    return { beginPress, endPress, pressKey, cancelPresses };
}
