import { networkInterfaces } from 'node:os';
import { isPrivateIpv4 } from '../../utils/ipv4.js';
import { createNodeUdpSocket, sendNodeRequest } from './nodeSockets.js';

const INTERFACE_POLL_INTERVAL_MS = 2000;
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|virbr|vmnet|vboxnet|vEthernet|u?tun|tap|wg|zt)/;

/** Reports the computer's home network interface as the phone's: private before public, physical before virtual. */
function getPhoneNetwork() {
    const getRank = ({ name, address }) =>
        (isPrivateIpv4(address) ? 0 : 1) + (VIRTUAL_INTERFACE_PATTERN.test(name) ? 2 : 0);
    const [entry] = Object.entries(networkInterfaces())
        .flatMap(([name, addresses]) => addresses.map((address) => ({ name, ...address })))
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .sort((first, second) => getRank(first) - getRank(second));
    return { isWifi: entry !== undefined, ipAddress: entry?.address ?? null, subnetMask: entry?.netmask ?? null };
}

/** The computer's real network, with the interface of the virtual one. */
export function createLanNetwork() {
    return {
        httpAdapter: sendNodeRequest,
        createUdpSocket: (options) => createNodeUdpSocket(options, getPhoneNetwork().ipAddress),
        getPhoneNetwork,
        subscribe(listener) {
            const timer = setInterval(listener, INTERFACE_POLL_INTERVAL_MS).unref();
            return () => clearInterval(timer);
        },
    };
}
