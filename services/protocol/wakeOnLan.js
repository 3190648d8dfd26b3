export function isMacAddress(text) {
    return /^([0-9a-f]{2}:){5}[0-9a-f]{2}$/i.test(text);
}

/** Returns the magic packet: six 0xFF bytes, then `macAddress` 16 times. */
export function createMagicPacket(macAddress) {
    const macBytes = macAddress.split(':').map((byte) => parseInt(byte, 16));
    return Uint8Array.from([...Array(6).fill(0xff), ...Array(16).fill(macBytes).flat()]);
}
