import { isPrivateIpv4 } from './ipv4.js';

/** Returns the error code for the phone's `network`, or null if it is usable or not yet known. */
export function getNetworkErrorCode(network) {
    if (network?.isWifi === false) return 'noWifi';
    if (network?.ipAddress && !isPrivateIpv4(network.ipAddress)) return 'publicNetwork';
    return null;
}
