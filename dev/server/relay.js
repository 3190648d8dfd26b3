import { Buffer } from 'node:buffer';
import { Axios } from 'axios';
import { MAX_RESPONSE_BYTES } from '../../constants/limits.js';
import { assertDeviceDatagram, assertDeviceRequest } from './relayPolicy.js';

const SNAPSHOT_INTERVAL_MS = 50;

/** Serves one page's WebSocket: relays its requests and datagrams to `network` and pushes the network's state. */
export function attachRelay(webSocket, network) {
    const client = new Axios({ adapter: network.httpAdapter, maxContentLength: MAX_RESPONSE_BYTES });
    // Pending requests and open UDP sockets, by the id of the call that created them.
    const resources = new Map();
    const sendMessage = (message) => webSocket.send(JSON.stringify(message));
    let snapshotTimer = null;

    const operations = {
        async sendRequest({ method, url }, callId) {
            assertDeviceRequest({ method, url });
            const controller = new AbortController();
            resources.set(callId, { close: () => controller.abort() });
            const { status, headers, data } = await client
                .request({ method, url, responseType: 'arraybuffer', signal: controller.signal })
                .finally(() => resources.delete(callId));
            return { status, contentType: headers.get('content-type'), body: data.toString('base64') };
        },
        async openSocket(_, socketId) {
            const onMessage = (text, senderIp) => sendMessage({ datagram: { socketId, text, senderIp } });
            resources.set(socketId, await network.createUdpSocket({ onMessage }));
        },
        async sendDatagram({ socketId, bytes, port, ip }) {
            const packet = Buffer.from(bytes);
            assertDeviceDatagram({ packet, port, ip });
            await resources.get(socketId).send(packet, port, ip);
        },
        closeResource({ resourceId }) {
            resources.get(resourceId)?.close();
            resources.delete(resourceId);
        },
        setSwitches({ deviceIndex, changes }) {
            (deviceIndex === undefined ? network : network.devices[deviceIndex]).setState(changes);
        },
    };

    function sendSnapshot() {
        snapshotTimer = null;
        sendMessage({ snapshot: { phone: network.getPhoneNetwork(), simulation: network.getSimulationState?.() } });
    }

    const unsubscribe = network.subscribe(() => (snapshotTimer ??= setTimeout(sendSnapshot, SNAPSHOT_INTERVAL_MS)));
    sendSnapshot();

    webSocket.on('message', async (data) => {
        let call;
        try {
            call = JSON.parse(data);
            sendMessage({ callId: call.callId, value: await operations[call.operation](call.parameters, call.callId) });
        } catch ({ message, code }) {
            sendMessage({ callId: call?.callId, error: { message, code } });
        }
    });
    webSocket.on('error', () => webSocket.terminate());
    webSocket.on('close', () => {
        unsubscribe();
        clearTimeout(snapshotTimer);
        resources.forEach((resource) => resource.close());
    });
}
