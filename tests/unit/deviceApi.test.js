import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { inspect } from 'node:util';
import { LOOPBACK_ADDRESS, startListening } from '../../dev/network/listen.js';
import { sendNodeRequest } from '../../dev/network/nodeSockets.js';
import { createDeviceApi } from '../../services/protocol/deviceApi.js';

const deviceApi = createDeviceApi(sendNodeRequest);
let listener;

async function startServer(handleRequest) {
    listener = await startListening(createServer(handleRequest));
    return { ip: LOOPBACK_ADDRESS, port: listener.port };
}

afterEach(() => listener.close());

function* generateEndlessBody() {
    while (true) yield ' '.repeat(65536);
}

test.each([
    ['enforces', deviceApi],
    ['ignores', createDeviceApi((config) => sendNodeRequest({ ...config, maxContentLength: -1 }))],
])('an endless response is refused with an adapter that %s maxContentLength', async (_, api) => {
    const address = await startServer((_request, response) => Readable.from(generateEndlessBody()).pipe(response));
    await expect(api.getApps(address)).rejects.toMatchObject({ code: 'responseTooLarge' });
});

test('the timeout is a deadline, also while bytes keep arriving', async () => {
    const address = await startServer((_request, response) => {
        const timer = setInterval(() => response.write(' '), 10);
        response.on('close', () => clearInterval(timer));
    });
    await expect(deviceApi.getDeviceInfo(address, { timeoutMs: 100 })).rejects.toMatchObject({ isTimeout: true });
});

test('a command is one POST with an empty body, and its error holds no URL', async () => {
    const requests = [];
    const address = await startServer(({ method, headers, socket }) => {
        requests.push([method, headers['content-length']]);
        socket.destroy();
    });
    const error = await deviceApi.sendCommand(address, '/keypress/Lit_x').catch((reason) => reason);
    expect([requests, error.code]).toEqual([[['POST', '0']], 'unreachable']);
    expect(inspect(error, { depth: null })).not.toMatch(/Lit_|127\.0\.0\.1/);
});
