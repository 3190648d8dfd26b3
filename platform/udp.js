import { UDP_TIMEOUT_MS } from '../constants/timeouts.js';

/** Wraps a callback operation with a timeout, because react-native-udp can drop callbacks. */
function runWithTimeout(operationName, startOperation) {
    let timer;
    return new Promise((resolve, reject) => {
        timer = setTimeout(
            () => reject(new Error(`UDP ${operationName} exceeded ${UDP_TIMEOUT_MS} ms`)),
            UDP_TIMEOUT_MS,
        );
        startOperation((error) => (error ? reject(error) : resolve()));
    }).finally(() => clearTimeout(timer));
}

/** Resolves to `{ send(message, port, ip), close() }` once the socket is bound. Calls `onMessage(text, senderIp)`. */
export async function createUdpSocket({ onMessage }) {
    // Loaded on first use, so that a broken native module costs only SSDP and Wake-on-LAN.
    const socket = require('react-native-udp').createSocket({ type: 'udp4' });
    try {
        await runWithTimeout('bind', (onResult) => {
            // The listener stays attached: an 'error' event without one would throw.
            socket.on('error', onResult);
            socket.once('listening', onResult);
            socket.bind(0);
        });
    } catch (error) {
        socket.close();
        throw error;
    }
    socket.on('message', (message, sender) => onMessage(message.toString(), sender.address));
    socket.setBroadcast(true);
    return {
        send: (message, port, ip) =>
            runWithTimeout('send', (onResult) => socket.send(message, undefined, undefined, port, ip, onResult)),
        close: () => socket.close(),
    };
}
