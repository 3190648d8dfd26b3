import { DEVICE_PORT } from '../../constants/protocol.js';
import { isPrivateIpv4 } from '../../utils/ipv4.js';
import { isMacAddress } from '../protocol/wakeOnLan.js';

export const DEVICE_DEFAULTS = {
    id: '',
    name: '',
    friendlyName: '',
    model: '',
    ip: '',
    port: DEVICE_PORT,
    isTv: false,
    lastSeen: '',
    sortOrder: 0,
    powerMode: 'unknown',
    supportsPowerOn: false,
    softwareVersion: '',
    macAddresses: [],
    supportsFindRemote: false,
    supportsVolume: true,
    hasShownVolumeHint: false,
    recentAppIds: [],
};

export const SETTINGS_DEFAULTS = {
    autoConnect: true,
    haptics: true,
    remoteMode: 'buttons',
    analytics: true,
    defaultDeviceId: null,
    hasExplicitDefault: false,
};

/** Returns the fields of `defaults`, each from `data` if it has the default's type. A null default is a string. */
function applyDefaults(data, defaults) {
    const getType = (value) => Object.prototype.toString.call(value);
    return Object.fromEntries(
        Object.entries(defaults).map(([field, defaultValue]) => [
            field,
            getType(data[field]) === getType(defaultValue ?? '') ? data[field] : defaultValue,
        ]),
    );
}

function createListParser(requiredField, optionalFields) {
    const defaults = Object.fromEntries([requiredField, ...optionalFields].map((field) => [field, '']));
    return (data) => data.map((entry) => applyDefaults(entry ?? {}, defaults)).filter((entry) => entry[requiredField]);
}

export function parseStoredDevice(data) {
    const device = applyDefaults(data, DEVICE_DEFAULTS);
    if (!device.id || !device.name || !isPrivateIpv4(device.ip)) {
        throw new Error('A device record requires id, name and a private ip');
    }
    return { ...device, macAddresses: device.macAddresses.filter(isMacAddress) };
}

export const parseStoredSettings = (data) => applyDefaults(data, SETTINGS_DEFAULTS);
export const parseStoredApps = createListParser('appId', ['deviceId', 'name', 'type', 'version', 'fetchedAt']);
export const parseStoredChannels = createListParser('number', ['deviceId', 'name', 'fetchedAt']);
export const parseStoredSearches = createListParser('text', ['id', 'createdAt']);
