import { AxiosError, CanceledError } from 'axios';
import { createStore } from 'zustand/vanilla';
import { SSDP_ADDRESS } from '../../constants/protocol.js';
import { getBroadcastAddress } from '../../utils/ipv4.js';

const RECENT_COMMAND_COUNT = 3;

export function rejectOnAbort(signal) {
    return new Promise((_, reject) => {
        if (signal.aborted) reject(new CanceledError());
        signal.addEventListener('abort', () => reject(new CanceledError()));
    });
}

/**
 * A home network of fake devices. `deliverRequest(device, config)` carries a request to the device that has the target
 * address. A request to any other address stays pending until it is aborted, and datagrams never touch a socket.
 */
export function createVirtualNetwork({ devices, deliverRequest }) {
    const { getState, setState, subscribe } = createStore(() => ({
        isWifi: true,
        ipAddress: '192.168.1.10',
        subnetMask: '255.255.255.0',
        isMulticastBlocked: false,
    }));
    const getReachableDevices = () => (getState().isWifi ? devices : []);

    async function routeRequest(config) {
        const { hostname, port } = new URL(config.url);
        const device = getReachableDevices().find((candidate) => candidate.getState().ip === hostname);
        if (!device) return rejectOnAbort(config.signal);
        if (Number(port) !== device.getState().port) throw new AxiosError('Connection refused', 'ECONNREFUSED');
        return deliverRequest(device, config);
    }

    function isRecipient(device, targetIp) {
        if (targetIp === SSDP_ADDRESS) return !getState().isMulticastBlocked;
        return targetIp === device.getState().ip || targetIp === getBroadcastAddress(getState());
    }

    async function createUdpSocket({ onMessage }) {
        async function sendDatagram(message, _port, targetIp) {
            for (const device of getReachableDevices().filter((candidate) => isRecipient(candidate, targetIp))) {
                const response = device.handleDatagram(message);
                if (response) onMessage(response, device.getState().ip);
            }
        }
        return { send: sendDatagram, close: () => {} };
    }

    function getDeviceSnapshot(device) {
        const { apps, channels, ...state } = device.getState();
        const activeAppName = apps.find(({ id }) => id === state.activeAppId)?.name ?? 'Home';
        return { ...state, activeAppName, recentCommands: device.getCommandLog().slice(-RECENT_COMMAND_COUNT) };
    }

    function getPhoneNetwork() {
        const { isMulticastBlocked, ...phoneNetwork } = getState();
        return phoneNetwork;
    }

    const getSimulationState = () => ({ ...getState(), devices: devices.map(getDeviceSnapshot) });

    devices.forEach((device) => device.subscribe(() => setState({})));

    return {
        devices,
        httpAdapter: routeRequest,
        createUdpSocket,
        getState,
        setState,
        getPhoneNetwork,
        getSimulationState,
        subscribe,
    };
}
