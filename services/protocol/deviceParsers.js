import { UNNAMED_DEVICE } from '../../constants/messages.js';
import { ResponseError } from '../../utils/errors.js';
import { isMacAddress } from './wakeOnLan.js';
import { getText, parseXmlRoot } from './xml.js';

const NAME_FIELDS = ['user-device-name', 'friendly-device-name', 'default-device-name', 'model-name'];

/** Parses `GET /query/device-info` into the reported Device fields and the access mode. */
export function parseDeviceInfo(xml) {
    const root = parseXmlRoot(xml, 'device-info');
    const getField = (name) => getText(root[name]);
    const getFlag = (name) => (getField(name) ? getField(name).toLowerCase() === 'true' : null);
    // OS 7 omits is-tv, even on TVs.
    const isTv = getFlag('is-tv') ?? getField('tuner-type') !== '';
    return {
        isDenied: ['limited', 'disabled'].includes(getField('ecp-setting-mode').toLowerCase()),
        fields: {
            id: requireSerialNumber(root['serial-number']),
            friendlyName: NAME_FIELDS.map(getField).find(Boolean) ?? UNNAMED_DEVICE,
            model: getField('model-name'),
            isTv,
            powerMode: parsePowerMode(getField('power-mode')),
            supportsPowerOn: getFlag('supports-power-on') ?? isTv,
            softwareVersion: getField('software-version'),
            macAddresses: ['wifi-mac', 'ethernet-mac'].map(getField).filter(isMacAddress),
            supportsFindRemote:
                getFlag('supports-find-remote') === true && getFlag('find-remote-is-possible') !== false,
            // Absence means unknown, which must not trigger the HDMI-CEC hint.
            supportsVolume:
                isTv ||
                (getFlag('supports-audio-volume-control') ?? getFlag('supports-cec-audio-volume-control') ?? true),
        },
    };
}

/** Parses `GET /`, the UPnP description, which a device serves in every access mode. */
export function parseDeviceDescription(xml) {
    const { device } = parseXmlRoot(xml, 'root');
    return {
        id: requireSerialNumber(device?.serialNumber),
        friendlyName: getText(device.friendlyName) || getText(device.modelName) || UNNAMED_DEVICE,
        model: getText(device.modelName),
    };
}

function requireSerialNumber(node) {
    const serialNumber = getText(node);
    if (!serialNumber) throw new ResponseError('invalidResponse', 'The response has no serial number');
    return serialNumber;
}

function parsePowerMode(value) {
    if (!value) return 'unknown';
    return value === 'PowerOn' ? 'on' : 'standby';
}
