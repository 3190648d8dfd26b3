import { AxiosError } from 'axios';
import { createFakeDevice } from '../../dev/fakeDevice/createFakeDevice.js';
import { STICK_PROFILE, TV_PROFILE } from '../../dev/fakeDevice/profiles.js';
import { createVirtualNetwork, rejectOnAbort } from '../../dev/network/virtualNetwork.js';
import { createServices } from '../../services/createServices.js';
import { createMemoryAdapters } from './memoryAdapters.js';

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function deliverInMemory(device, { method, url, signal }) {
    const { pathname, search } = new URL(url);
    const result = await device.handleRequest({ method: method.toUpperCase(), path: pathname + search }, signal);
    if (result === 'timeout') return rejectOnAbort(signal);
    if (result === 'reset') throw new AxiosError(`Connection reset: ${url}`, 'ECONNRESET');
    return { status: result.status, headers: { 'content-type': result.contentType }, data: result.body };
}

/** Wraps the network's adapters to record what the app sends and what it keeps open. */
function recordTraffic(network) {
    const traffic = {
        requests: [],
        openRequests: new Set(),
        datagrams: [],
        openSocketCount: 0,
        maxRequestCount: 0,
        maxCommandCount: 0,
    };

    async function sendRequest(config) {
        const request = { method: config.method, url: config.url, time: Date.now() };
        traffic.requests.push(request);
        const openRequests = [...traffic.openRequests.add(request)];
        traffic.maxRequestCount = Math.max(traffic.maxRequestCount, openRequests.length);
        traffic.maxCommandCount = Math.max(
            traffic.maxCommandCount,
            openRequests.filter(({ method }) => method === 'post').length,
        );
        return network.httpAdapter(config).finally(() => traffic.openRequests.delete(request));
    }

    async function createUdpSocket(options) {
        const socket = await network.createUdpSocket(options);
        traffic.openSocketCount++;
        return {
            send(message, port, ip) {
                traffic.datagrams.push({ message, port, ip, time: Date.now() });
                return socket.send(message, port, ip);
            },
            close: () => traffic.openSocketCount--,
        };
    }

    return { traffic, httpAdapter: sendRequest, createUdpSocket };
}

/** Starts the real services on a fake clock, against fake devices. The result includes every service. */
export async function startTestApp({
    profiles = [TV_PROFILE, STICK_PROFILE],
    network = createVirtualNetwork({ devices: profiles.map(createFakeDevice), deliverRequest: deliverInMemory }),
    networkState = {},
    ...adapterOverrides
} = {}) {
    jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask'] });
    network.setState(networkState);
    const { traffic, ...trafficAdapters } = recordTraffic(network);
    const adapters = { ...createMemoryAdapters(network), ...trafficAdapters, ...adapterOverrides };
    const services = createServices(adapters);
    const toastLog = [];
    const statusLog = [];
    services.toasts.store.subscribe(({ message }) => message && toastLog.push(message));
    services.connection.store.subscribe(({ status }, previous) => status !== previous.status && statusLog.push(status));
    await services.launchFlow.startApp();
    await advanceTime();

    async function setForeground(isForeground) {
        adapters.lifecycleMonitor.emit({ isForeground });
        await advanceTime();
    }

    async function connectTo(device) {
        const { serialNumber, name, ip, port } = device.getState();
        services.connection.connectDevice({ id: serialNumber, friendlyName: name, ip, port });
        await advanceTime();
    }

    async function restartApp() {
        await setForeground(false);
        return startTestApp({ network, keyValueStorage: adapters.keyValueStorage, fileStorage: adapters.fileStorage });
    }

    async function pressKeys(...keys) {
        keys.forEach((key) => services.keyInput.pressKey(key));
        await advanceTime();
    }

    const [tv, stick] = network.devices;
    const getStatus = () => services.connection.store.getState().status;
    return {
        ...services,
        adapters,
        network,
        tv,
        stick,
        traffic,
        toastLog,
        statusLog,
        getStatus,
        setForeground,
        connectTo,
        restartApp,
        pressKeys,
    };
}

/** Like `startTestApp`, connected to the first device. */
export async function startConnectedApp(options) {
    const app = await startTestApp(options);
    await app.connectTo(app.tv);
    return app;
}
