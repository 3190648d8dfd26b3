import { SSDP_ADDRESS, SSDP_PORT, SSDP_SEARCH_TARGET } from '../../constants/protocol.js';
import { isPrivateIpv4 } from '../../utils/ipv4.js';

export const SSDP_SEARCH_MESSAGE = [
    'M-SEARCH * HTTP/1.1',
    `HOST: ${SSDP_ADDRESS}:${SSDP_PORT}`,
    'MAN: "ssdp:discover"',
    `ST: ${SSDP_SEARCH_TARGET}`,
    'MX: 1',
    '',
    '',
].join('\r\n');

/** Returns `{ id, ip, port }`, or null unless ST matches and the LOCATION host is private and equals `senderIp`. */
export function parseSsdpResponse(message, senderIp) {
    const getHeader = (name) => new RegExp(`^${name}[ \\t]*:(.*)$`, 'im').exec(message)?.[1].trim() ?? '';
    if (!/^HTTP\/1\.[01] 200\b/.test(message) || getHeader('ST').toLowerCase() !== SSDP_SEARCH_TARGET) return null;
    const [, ip, portText = '80'] = /^http:\/\/([\d.]+)(?::(\d{1,5}))?(?:\/|$)/i.exec(getHeader('LOCATION')) ?? [];
    const port = Number(portText);
    if (ip !== senderIp || !isPrivateIpv4(ip) || port < 1 || port > 65535) return null;
    return { id: /^uuid:roku:ecp:([^\s:]+)/i.exec(getHeader('USN'))?.[1] ?? null, ip, port };
}
