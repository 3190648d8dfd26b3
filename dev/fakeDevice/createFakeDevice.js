import { Buffer } from 'node:buffer';
import { createStore } from 'zustand/vanilla';
import { DEVICE_PORT } from '../../constants/protocol.js';
import { waitForDelay } from '../../utils/timers.js';
import { renderSsdpResponse } from './documents.js';
import { routeRequest } from './routes.js';

const FAULT_DELAY_MS = 3500;

const DEFAULT_STATE = {
    port: DEVICE_PORT,
    softwareVersion: '15.3.4',
    supportsFindRemote: false,
    hasCecVolume: false,
    channels: [],
    isOn: true,
    volume: 20,
    isMuted: false,
    activeAppId: null,
    tunedChannel: null,
    text: '',
    submittedTexts: [],
    heldKeys: [],
    // 'enabled', 'limited' or 'disabled'.
    accessMode: 'enabled',
    // 'none', 'delay' (past 3 s), 'refuse', 'drop' (applies the request, then resets), 'forbid' (403) or 'unplug'.
    fault: 'none',
    latencyMs: 0,
    isDeepSleep: false,
    wakeDelayMs: 3000,
    ignoredMagicPacketCount: 0,
    isSsdpBlocked: false,
    lostSsdpCount: 0,
};

/**
 * A stateful device without a transport. `requestLog` lists what it received. `setInterceptor(callback)` lets a test
 * return `{ fault }`, `{ latencyMs }` or `{ response }` for single requests.
 */
export function createFakeDevice(profile) {
    const { getState, setState, subscribe } = createStore(() => ({ ...DEFAULT_STATE, ...profile }));
    const requestLog = [];
    let interceptRequest = null;
    let wakeTime = null;

    function isOnNetwork() {
        if (wakeTime !== null && Date.now() >= wakeTime) {
            wakeTime = null;
            setState({ isDeepSleep: false, isOn: false });
        }
        return getState().fault !== 'unplug' && !getState().isDeepSleep;
    }

    /** Resolves to a response, to 'reset' for a closed connection, or to 'timeout' if the device does not answer. */
    async function handleRequest(request, signal) {
        const { fault, latencyMs, response } = { ...getState(), ...interceptRequest?.(request) };
        if (!isOnNetwork() || fault === 'unplug') return 'timeout';
        if (fault === 'refuse') return 'reset';
        requestLog.push(request);
        const { changes, ...routedResponse } = response ?? routeRequest(getState(), request);
        setState({ ...changes });
        const delayMs = fault === 'delay' ? FAULT_DELAY_MS : latencyMs;
        if (delayMs > 0) await waitForDelay(delayMs, signal);
        return fault === 'drop' ? 'reset' : { contentType: 'text/plain', body: '', ...routedResponse };
    }

    function handleSearch() {
        const { isSsdpBlocked, lostSsdpCount } = getState();
        if (lostSsdpCount > 0) setState({ lostSsdpCount: lostSsdpCount - 1 });
        return isOnNetwork() && !isSsdpBlocked && lostSsdpCount === 0 ? renderSsdpResponse(getState()) : null;
    }

    function handleMagicPacket(packet) {
        const { macAddress = '', isDeepSleep, fault, ignoredMagicPacketCount, wakeDelayMs } = getState();
        const expectedHex = 'ff'.repeat(6) + macAddress.replaceAll(':', '').repeat(16);
        if (packet.toString('hex') !== expectedHex || !isDeepSleep || fault === 'unplug') return;
        if (ignoredMagicPacketCount > 0) setState({ ignoredMagicPacketCount: ignoredMagicPacketCount - 1 });
        else wakeTime ??= Date.now() + wakeDelayMs;
    }

    /** Returns the text of the response datagram, or null. */
    function handleDatagram(message) {
        const packet = Buffer.from(message);
        if (/^M-SEARCH .*\r\nST: roku:ecp\r\n(.*\r\n)?\r\n$/is.test(packet.toString())) return handleSearch();
        handleMagicPacket(packet);
        return null;
    }

    return {
        getState,
        setState,
        subscribe,
        requestLog,
        getCommandLog: () => requestLog.filter(({ method }) => method === 'POST').map(({ path }) => path),
        setInterceptor: (callback) => (interceptRequest = callback),
        handleRequest,
        handleDatagram,
    };
}
