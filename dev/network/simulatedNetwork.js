import { createFakeDevice } from '../fakeDevice/createFakeDevice.js';
import { startDeviceServer } from '../fakeDevice/httpServer.js';
import { LOOPBACK_ADDRESS } from './listen.js';
import { sendNodeRequest } from './nodeSockets.js';
import { createVirtualNetwork } from './virtualNetwork.js';

/** Starts a virtual network whose devices are HTTP servers on loopback. */
export async function startSimulatedNetwork(profiles) {
    const devices = profiles.map(createFakeDevice);
    const servers = await Promise.all(devices.map((device) => startDeviceServer(device)));

    function deliverRequest(device, config) {
        const url = new URL(config.url);
        url.host = `${LOOPBACK_ADDRESS}:${servers[devices.indexOf(device)].port}`;
        return sendNodeRequest({ ...config, url: url.href });
    }

    return {
        ...createVirtualNetwork({ devices, deliverRequest }),
        close: () => Promise.all(servers.map((server) => server.close())),
    };
}
