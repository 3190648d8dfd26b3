import { once } from 'node:events';
import { get } from 'node:http';
import { WebSocket } from 'ws';
import { startPreviewServer } from '../../dev/server/previewServer.js';
import { SSDP_SEARCH_MESSAGE } from '../../services/protocol/ssdp.js';
import { createMagicPacket } from '../../services/protocol/wakeOnLan.js';

const SEARCH_BYTES = [...new TextEncoder().encode(SSDP_SEARCH_MESSAGE)];
const MAGIC_BYTES = [...createMagicPacket('02:00:00:00:01:01')];
// Stands for both kinds of socket, so that no test here can send anything.
const sendToNetwork = jest.fn(async () => ({ status: 200, headers: {}, data: '' }));
let server;

beforeEach(async () => {
    sendToNetwork.mockClear();
    const network = {
        httpAdapter: sendToNetwork,
        createUdpSocket: async () => ({ send: sendToNetwork, close() {} }),
        getPhoneNetwork: () => ({}),
        subscribe: () => () => {},
    };
    server = await startPreviewServer({ network, site: { handleRequest: (_, response) => response.end() }, port: 0 });
});
afterEach(() => server.close());

/** Sends each `[operation, parameters]` in turn and resolves to the last response. */
async function callRelay(...calls) {
    const webSocket = new WebSocket(`${server.url}relay`, { origin: new URL(server.url).origin });
    let [response] = await once(webSocket, 'message');
    for (const [callId, [operation, parameters]] of calls.entries()) {
        webSocket.send(JSON.stringify({ callId, operation, parameters }));
        [response] = await once(webSocket, 'message');
    }
    return JSON.parse(response);
}

test.each([
    [{ Origin: 'https://example.com' }],
    [{ Origin: 'null' }],
    [{ Origin: 'http://127.0.0.1:1' }],
    [{ Host: 'example.com' }],
])('refuses the header %j', async (headers) => {
    const [response] = await once(get(server.url, { headers }), 'response');
    const [error] = await once(new WebSocket(`${server.url}relay`, { headers }), 'error');
    expect([response.statusCode, error.message]).toEqual([403, 'Unexpected server response: 403']);
});

test.each([
    ['get', 'http://192.168.1.20:8060/query/device-info', true],
    ['post', 'http://10.0.0.5:8060/keypress/Lit_%2F', true],
    ['get', 'http://203.0.113.7:8060/query/apps', false],
    ['get', 'http://127.0.0.1:8060/', false],
    ['get', 'http://example.com:8060/', false],
    ['get', 'http://192.168.1.20@203.0.113.7/', false],
    ['get', 'http://192.168.1.1/admin', false],
    ['post', 'http://192.168.1.1/launch/../admin', false],
    ['delete', 'http://192.168.1.20:8060/', false],
])('%s %s is relayed: %s', async (method, url, isRelayed) => {
    const { error } = await callRelay(['sendRequest', { method, url }]);
    expect([/^Relay refused/.test(error?.message), sendToNetwork.mock.calls.length]).toEqual([
        !isRelayed,
        Number(isRelayed),
    ]);
});

test.each([
    ['239.255.255.250', 1900, true, SEARCH_BYTES],
    ['192.168.1.255', 9, true, MAGIC_BYTES],
    ['203.0.113.7', 9, false, MAGIC_BYTES],
    ['192.168.1.20', 53, false, MAGIC_BYTES],
    ['192.168.1.20', 9, false, [1, 2, 3]],
])('a datagram to %s:%i is relayed: %s', async (ip, port, isRelayed, bytes) => {
    await callRelay(['openSocket'], ['sendDatagram', { socketId: 0, bytes, port, ip }]);
    expect(sendToNetwork).toHaveBeenCalledTimes(Number(isRelayed));
});
