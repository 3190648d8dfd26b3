import { once } from 'node:events';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Starts an HTTP `server` and resolves to its port and a function that closes it with all its connections. */
export async function startListening(server, { host = LOOPBACK_ADDRESS, port = 0 } = {}) {
    await once(server.listen(port, host), 'listening');
    async function closeServer() {
        server.close();
        server.closeAllConnections();
        await once(server, 'close');
    }
    return { port: server.address().port, close: closeServer };
}
