import { DEVICE_PORT } from '../constants/protocol.js';
import { ValidationError } from './errors.js';

const DEFAULT_SUBNET_MASK = '255.255.255.0';
const OCTET_PATTERN = '(25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const CANONICAL_IPV4_PATTERN = new RegExp(`^(${OCTET_PATTERN}\\.){3}${OCTET_PATTERN}$`);
const PRIVATE_PREFIX_PATTERN = /^(10|172\.(1[6-9]|2\d|3[01])|192\.168)\./;
const ADDRESS_INPUT_PATTERN = /^(?:https?:\/\/)?((?:\d{1,3}\.){3}\d{1,3})\.?(?::(\d{1,5}))?(?:\/\S*)?$/i;

export function isPrivateIpv4(ip) {
    return CANONICAL_IPV4_PATTERN.test(ip) && PRIVATE_PREFIX_PATTERN.test(ip);
}

export function convertIpv4ToInteger(ip) {
    return ip.split('.').reduce((value, octet) => value * 256 + Number(octet), 0);
}

export function formatIpv4(value) {
    return [24, 16, 8, 0].map((shift) => (value >>> shift) & 255).join('.');
}

/** Returns the network and broadcast addresses of a subnet as integers. */
export function getSubnetBounds(ip, subnetMask) {
    const mask = convertIpv4ToInteger(subnetMask ?? DEFAULT_SUBNET_MASK);
    const network = (convertIpv4ToInteger(ip) & mask) >>> 0;
    return { network, broadcast: (network | ~mask) >>> 0 };
}

export function getBroadcastAddress({ ipAddress, subnetMask }) {
    return isPrivateIpv4(ipAddress) ? formatIpv4(getSubnetBounds(ipAddress, subnetMask).broadcast) : '255.255.255.255';
}

export function isInSubnet(ip, { ipAddress, subnetMask }) {
    return getSubnetBounds(ip, subnetMask).network === getSubnetBounds(ipAddress, subnetMask).network;
}

export function isSameAddress(first, second) {
    return first.ip === second.ip && first.port === second.port;
}

/** Parses a typed or pasted address into `{ ip, port }`. Leading zeros are decimal, as on a TV's settings screen. */
export function parseAddressInput(text) {
    const normalizedText = text
        .normalize('NFKC')
        .split(/[.,。]/)
        .map((part) => part.trim())
        .join('.');
    const match = ADDRESS_INPUT_PATTERN.exec(normalizedText);
    if (!match) throw new ValidationError('addressFormat', 'Address is not four decimal octets');
    const ip = match[1].split('.').map(Number).join('.');
    const port = Number(match[2] ?? DEVICE_PORT);
    if (!CANONICAL_IPV4_PATTERN.test(ip)) throw new ValidationError('addressOctet', 'An octet exceeds 255');
    if (port < 1 || port > 65535) throw new ValidationError('addressPort', `Port ${port} is outside 1-65535`);
    if (!isPrivateIpv4(ip)) throw new ValidationError('addressNotPrivate', 'Address is outside the RFC 1918 ranges');
    return { ip, port };
}
