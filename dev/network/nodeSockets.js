import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { Agent } from 'node:http';
import { promisify } from 'node:util';
import { getAdapter } from 'axios';

// One connection per request, as on the phone.
const httpAgent = new Agent({ keepAlive: false });

/** The `httpAdapter` for Node. It uses no proxy and follows no redirect, so a request reaches only its target. */
export function sendNodeRequest(config) {
    return getAdapter('http')({ ...config, httpAgent, proxy: false, maxRedirects: 0 });
}

/** The `createUdpSocket` adapter for Node, bound to the interface that has `ipAddress`. */
export async function createNodeUdpSocket({ onMessage }, ipAddress) {
    const socket = createSocket('udp4');
    await once(socket.bind(0, ipAddress), 'listening');
    socket.on('message', (message, sender) => onMessage(message.toString(), sender.address));
    socket.setBroadcast(true);
    socket.setMulticastInterface(ipAddress);
    return { send: promisify(socket.send.bind(socket)), close: () => socket.close() };
}
