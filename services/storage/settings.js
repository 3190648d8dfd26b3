import { createStore } from 'zustand/vanilla';
import { parseStoredSettings, SETTINGS_DEFAULTS } from './schemas.js';

const RECORD_NAME = 'settings';

export function createSettings({ recordStorage }) {
    const store = createStore(() => SETTINGS_DEFAULTS);

    async function loadSettings() {
        const storedSettings = await recordStorage.readRecord(RECORD_NAME, parseStoredSettings);
        // An unreadable record may hold an opt-out.
        store.setState(storedSettings ?? { analytics: storedSettings === undefined });
    }

    function updateSettings(changes) {
        store.setState(changes);
        return recordStorage.writeRecord(RECORD_NAME, store.getState());
    }

    /** An implicit choice (connecting to a device) never replaces an explicit one (made in Settings). */
    function setDefaultDevice(deviceId, { isExplicit }) {
        if (store.getState().hasExplicitDefault && !isExplicit) return;
        updateSettings({ defaultDeviceId: deviceId, hasExplicitDefault: isExplicit });
    }

    return {
        store,
        loadSettings,
        updateSettings,
        setDefaultDevice,
        resetState: () => store.setState(SETTINGS_DEFAULTS),
    };
}
