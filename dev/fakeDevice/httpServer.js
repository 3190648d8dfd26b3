import { createServer } from 'node:http';
import { startListening } from '../network/listen.js';

/** Serves `device` over HTTP, by default on an ephemeral loopback port. */
export function startDeviceServer(device, listenOptions) {
    const server = createServer(async (request, response) => {
        const result = await device.handleRequest({ method: request.method, path: request.url });
        if (result === 'reset') request.socket.resetAndDestroy();
        else if (result !== 'timeout') {
            response.writeHead(result.status, { 'Content-Type': result.contentType }).end(result.body);
        }
    });
    return startListening(server, listenOptions);
}
