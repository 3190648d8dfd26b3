import { createStore } from 'zustand/vanilla';
import { MAX_DEVICE_NAME_LENGTH, MAX_RECENT_APP_COUNT } from '../../constants/limits.js';
import { LAST_SEEN_PRECISION_MS } from '../../constants/timeouts.js';
import { encodeIdentifier, parseTextInput } from '../../utils/text.js';
import { DEVICE_DEFAULTS, parseStoredDevice } from './schemas.js';

const RECORD_PREFIX = 'device:';
const getRecordName = (deviceId) => RECORD_PREFIX + encodeIdentifier(deviceId);

/** The remembered devices, keyed by serial number and ordered by `sortOrder`. */
export function createDevices({ recordStorage }) {
    const store = createStore(() => ({ devices: [] }));
    const getDevices = () => store.getState().devices;
    const getDevice = (deviceId) => getDevices().find(({ id }) => id === deviceId);
    const getOtherDevices = (deviceId) => getDevices().filter(({ id }) => id !== deviceId);
    const setDevices = (devices) => store.setState({ devices: devices.sort((a, b) => a.sortOrder - b.sortOrder) });

    function saveDevice(device) {
        setDevices([...getOtherDevices(device.id), device]);
        recordStorage.writeRecord(getRecordName(device.id), device);
    }

    /** Has no effect on a device that is not remembered, so a late response cannot restore a forgotten one. */
    function updateDevice(deviceId, changes) {
        const device = getDevice(deviceId);
        const updatedDevice = { ...device, ...changes };
        if (device && JSON.stringify(updatedDevice) !== JSON.stringify(device)) saveDevice(updatedDevice);
    }

    function rememberDevice(fields) {
        if (getDevice(fields.id)) return;
        const sortOrder = (getDevices().at(-1)?.sortOrder ?? -1) + 1;
        const lastSeen = new Date().toISOString();
        saveDevice({ ...DEVICE_DEFAULTS, ...fields, name: fields.friendlyName, sortOrder, lastSeen });
    }

    function applyProbeResult({ fields, isPartial }) {
        const device = getDevice(fields.id);
        if (!device) return;
        // A partial result has a less precise name and model than the stored ones.
        const changes = isPartial ? { ip: fields.ip, port: fields.port } : { ...fields };
        if (!isPartial && device.name === device.friendlyName) changes.name = fields.friendlyName;
        // A coarse lastSeen avoids a write and a render on every probe.
        const isLastSeenCurrent = Math.abs(Date.now() - Date.parse(device.lastSeen)) < LAST_SEEN_PRECISION_MS;
        if (!isLastSeenCurrent) changes.lastSeen = new Date().toISOString();
        updateDevice(device.id, changes);
    }

    function renameDevice(deviceId, text) {
        updateDevice(deviceId, { name: parseTextInput(text, { field: 'name', maxLength: MAX_DEVICE_NAME_LENGTH }) });
    }

    function moveDevice(deviceId, targetIndex) {
        const deviceIds = getOtherDevices(deviceId).map(({ id }) => id);
        deviceIds.splice(targetIndex, 0, deviceId);
        deviceIds.forEach((id, sortOrder) => updateDevice(id, { sortOrder }));
    }

    function addRecentApp(deviceId, appId) {
        const recentAppIds = [...new Set([appId, ...(getDevice(deviceId)?.recentAppIds ?? [])])];
        updateDevice(deviceId, { recentAppIds: recentAppIds.slice(0, MAX_RECENT_APP_COUNT) });
    }

    function removeDevice(deviceId) {
        setDevices(getOtherDevices(deviceId));
        return recordStorage.deleteRecord(getRecordName(deviceId));
    }

    return {
        store,
        getDevice,
        getDevices,
        loadDevices: async () => setDevices(await recordStorage.readRecords(RECORD_PREFIX, parseStoredDevice)),
        rememberDevice,
        updateDevice,
        applyProbeResult,
        renameDevice,
        moveDevice,
        addRecentApp,
        removeDevice,
        resetState: () => setDevices([]),
    };
}
