/**
 * Opens a UDP socket that closes when `signal` aborts, and returns `sendDatagram(message, port, ip)`, which resolves
 * to whether the datagram was sent. UDP is optional (a missing module or entitlement), so nothing here rejects.
 */
export function openUdpSession({ createUdpSocket, onMessage = () => {}, signal }) {
    const socketPromise = createUdpSocket({ onMessage });
    // Both outcomes are terminal: a socket that failed to open has nothing to close.
    socketPromise.then(
        (socket) => (signal.aborted ? socket.close() : signal.addEventListener('abort', () => socket.close())),
        () => null,
    );

    return async function sendDatagram(message, port, ip) {
        try {
            const socket = await socketPromise;
            if (!signal.aborted) await socket.send(message, port, ip);
            return !signal.aborted;
        } catch {
            return false;
        }
    };
}
