import { createStore } from 'zustand/vanilla';
import { captureAppError } from '../../utils/errors.js';
import { encodeIdentifier } from '../../utils/text.js';
import { createTaskController } from '../../utils/timers.js';

const INITIAL_STATE = { entries: null, errorCode: null };

/** One list of the selected device, shown from storage before it is refreshed. `entries` is null until either loads. */
export function createListCache(
    { recordStorage, connection, environment },
    { name, fetchEntries, parseStoredEntries, onRefreshed },
) {
    const store = createStore(() => INITIAL_STATE);
    const loadTask = createTaskController();
    const refreshTask = createTaskController();
    const getRecordName = (deviceId) => `${name}:${encodeIdentifier(deviceId)}`;

    async function loadEntries(deviceId) {
        const signal = loadTask.restart();
        refreshTask.abort();
        store.setState(INITIAL_STATE);
        if (deviceId === null) return;
        const entries = await recordStorage.readRecord(getRecordName(deviceId), parseStoredEntries);
        if (entries && !signal.aborted && store.getState().entries === null) store.setState({ entries });
    }

    /** Replaces the whole list. A failure keeps the cache. */
    async function refreshEntries() {
        const device = connection.getDevice();
        if (connection.store.getState().commandGate !== 'open') return;
        const signal = refreshTask.restart();
        const wasDenied = store.getState().errorCode === 'denied';
        store.setState({ errorCode: null });
        const { value, error } = await captureAppError(fetchEntries(device, { signal }));
        if (signal.aborted) return;
        if (error) {
            store.setState({ errorCode: error.code });
            // Reported once, or a device that accepts keys but refuses this list would alternate between two states.
            if (error.code === 'denied' && !wasDenied) connection.handleCommandError(device.id, error);
            else connection.requestProbe();
            return;
        }
        const fetchedAt = new Date().toISOString();
        const entries = value.map((entry) => ({ deviceId: device.id, ...entry, fetchedAt }));
        store.setState({ entries });
        recordStorage.writeRecord(getRecordName(device.id), entries);
        onRefreshed?.(entries);
    }

    connection.onDeviceChange(loadEntries);
    environment.onChange(refreshTask.abort);

    return { store, refreshEntries, deleteEntries: (deviceId) => recordStorage.deleteRecord(getRecordName(deviceId)) };
}
