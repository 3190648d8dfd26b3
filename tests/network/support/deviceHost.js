// The process in the devices' namespace. It puts fake devices on real TCP and UDP sockets, controlled over IPC.
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { DEVICE_PORT, SSDP_ADDRESS, SSDP_PORT, WAKE_ON_LAN_PORT } from '../../../constants/protocol.js';
import { createFakeDevice } from '../../../dev/fakeDevice/createFakeDevice.js';
import { startDeviceServer } from '../../../dev/fakeDevice/httpServer.js';
import { scheduleCallback } from '../../../utils/timers.js';
import { prepareIsolatedNamespace, runIpCommand } from './ipCommand.js';

const LINK_NAME = 'devices0';
const hosts = [];

async function bindSocket(port, ip) {
    const socket = createSocket({ type: 'udp4', reuseAddr: true });
    await once(socket.bind(port, ip), 'listening');
    return socket;
}

/** Gives `device` its address and sockets, and resolves to the function that removes them. */
async function attachDevice(device) {
    const { ip } = device.getState();
    // A /32 address, because deleting the first address of a subnet would delete the others too.
    runIpCommand(`address add ${ip}/32 broadcast 192.168.1.255 dev ${LINK_NAME}`);
    runIpCommand(`route replace default dev ${LINK_NAME}`);
    const server = await startDeviceServer(device, { host: ip, port: DEVICE_PORT });
    const sockets = await Promise.all([bindSocket(SSDP_PORT), bindSocket(WAKE_ON_LAN_PORT), bindSocket(0, ip)]);
    const [ssdpSocket, wakeSocket, responseSocket] = sockets;
    const controller = new AbortController();
    ssdpSocket.addMembership(SSDP_ADDRESS, ip);
    wakeSocket.on('message', device.handleDatagram);
    ssdpSocket.on('message', (message, { address, port }) => {
        const response = device.handleDatagram(message);
        const sendResponse = () => responseSocket.send(response, port, address);
        if (!response) return;
        if (device.getState().hasSsdpJitter) {
            scheduleCallback(sendResponse, Math.random() * 1000 * /MX: (\d+)/i.exec(message)[1], controller.signal);
        } else sendResponse();
    });

    return async function detachDevice() {
        controller.abort();
        sockets.forEach((socket) => socket.close());
        await server.close();
        runIpCommand(`address del ${ip}/32 dev ${LINK_NAME}`);
    };
}

const operations = {
    async addDevice(profile) {
        runIpCommand(`link set ${LINK_NAME} up`);
        const device = createFakeDevice(profile);
        hosts.push({ device, detachDevice: await attachDevice(device) });
    },
    async setAddresses(ips) {
        for (const host of hosts) await host.detachDevice();
        for (const [index, host] of hosts.entries()) {
            host.device.setState({ ip: ips[index] });
            host.detachDevice = await attachDevice(host.device);
        }
    },
    setState: (index, changes) => hosts[index].device.setState(changes),
    getState: (index) => hosts[index].device.getState(),
    getCommandLog: (index) => hosts[index].device.getCommandLog(),
};

prepareIsolatedNamespace();
process.on('message', async ([name, ...parameters]) => process.send({ value: await operations[name](...parameters) }));
process.on('disconnect', () => process.exit());
process.send({});
