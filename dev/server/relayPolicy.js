import { SSDP_ADDRESS, SSDP_PORT, WAKE_ON_LAN_PORT } from '../../constants/protocol.js';
import { isPrivateIpv4 } from '../../utils/ipv4.js';

const PATH_PATTERNS = new Map([
    ['get', /^\/(query\/(device-info|active-app|apps|tv-channels|icon\/[^/]+))?$/],
    ['post', /^\/((keypress|keydown|keyup|launch)\/[^/]+|search\/browse)$/],
]);

/** Rejects requests from other websites (Origin) and DNS rebinding (Host). */
export function isLocalRequest({ headers: { host, origin }, socket }) {
    const isLocalHost = [`127.0.0.1:${socket.localPort}`, `localhost:${socket.localPort}`].includes(host);
    return isLocalHost && (origin === undefined || origin === `http://${host}`);
}

export function assertDeviceRequest({ method, url }) {
    const { protocol, hostname, pathname, username, password } = new URL(url);
    if (protocol !== 'http:' || username || password || !isPrivateIpv4(hostname)) {
        throw new Error('Relay refused: the target is not a private IPv4 address');
    }
    if (!PATH_PATTERNS.get(method)?.test(pathname)) throw new Error('Relay refused: not a device protocol request');
}

export function assertDeviceDatagram({ packet, port, ip }) {
    const isSearch =
        ip === SSDP_ADDRESS && port === SSDP_PORT && packet.toString().startsWith('M-SEARCH * HTTP/1.1\r\n');
    const isMagicPacket = /^f{12}([0-9a-f]{12})\1{15}$/.test(packet.toString('hex'));
    const isWakeOnLan = isMagicPacket && port === WAKE_ON_LAN_PORT && (isPrivateIpv4(ip) || ip === '255.255.255.255');
    if (!isSearch && !isWakeOnLan) throw new Error('Relay refused: not an SSDP search or a local Wake-on-LAN packet');
}
