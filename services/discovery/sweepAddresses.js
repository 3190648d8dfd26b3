import { convertIpv4ToInteger, formatIpv4, getSubnetBounds, isPrivateIpv4 } from '../../utils/ipv4.js';

// Bounds the list on very wide subnets: a /20 around the phone.
const MAX_ADDRESS_DISTANCE = 2048;

/**
 * Lists the private host addresses of the phone's subnet, split into its own /24 and the rest. Both lists start
 * nearest to the phone, because DHCP servers tend to assign adjacent addresses.
 */
export function listSweepAddresses({ ipAddress, subnetMask }) {
    const phoneValue = convertIpv4ToInteger(ipAddress);
    const { network, broadcast } = getSubnetBounds(ipAddress, subnetMask);
    const localAddresses = [];
    const outerAddresses = [];
    for (let distance = 1; distance <= Math.min(MAX_ADDRESS_DISTANCE, broadcast - network); distance++) {
        for (const value of [phoneValue - distance, phoneValue + distance]) {
            const ip = value > network && value < broadcast && formatIpv4(value);
            if (ip && isPrivateIpv4(ip)) (value >>> 8 === phoneValue >>> 8 ? localAddresses : outerAddresses).push(ip);
        }
    }
    return { localAddresses, outerAddresses };
}
