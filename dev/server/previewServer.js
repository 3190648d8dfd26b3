import { createServer } from 'node:http';
import { WebSocketServer } from 'ws';
import { LOOPBACK_ADDRESS, startListening } from '../network/listen.js';
import { attachRelay } from './relay.js';
import { isLocalRequest } from './relayPolicy.js';

/** Serves `site` (`{ handleRequest, handleUpgrade? }`) and the relay at `/relay`, on loopback only. */
export async function startPreviewServer({ network, site, port }) {
    const relayServer = new WebSocketServer({ noServer: true });
    const server = createServer((request, response) => {
        if (isLocalRequest(request)) site.handleRequest(request, response);
        else response.writeHead(403).end('Foreign Host or Origin header');
    });

    server.on('upgrade', (request, socket, head) => {
        socket.on('error', () => socket.destroy());
        if (!isLocalRequest(request)) socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
        else if (request.url === '/relay') {
            relayServer.handleUpgrade(request, socket, head, (client) => attachRelay(client, network));
        } else if (site.handleUpgrade) site.handleUpgrade(request, socket, head);
        else socket.end('HTTP/1.1 404 Not Found\r\n\r\n');
    });

    const listener = await startListening(server, { port });
    return {
        url: `http://${LOOPBACK_ADDRESS}:${listener.port}/`,
        close() {
            relayServer.clients.forEach((client) => client.terminate());
            return listener.close();
        },
    };
}
