import { createStore } from 'zustand/vanilla';
import { POWER_TEXT } from '../../constants/messages.js';
import { WAKE_ON_LAN_PORT } from '../../constants/protocol.js';
import { WAKE_CONFIRMATION_TIMEOUT_MS, WAKE_INTERVAL_MS, WAKE_TIMEOUT_MS } from '../../constants/timeouts.js';
import { getBroadcastAddress } from '../../utils/ipv4.js';
import { createDeadline, createTaskController, repeatCallback, waitForDelay } from '../../utils/timers.js';
import { openUdpSession } from '../discovery/udpSession.js';
import { getKeyPath } from '../protocol/commandPaths.js';
import { createMagicPacket } from '../protocol/wakeOnLan.js';

/** Turns on the selected device when it does not answer. `status` is 'idle', 'waking' or 'failed'. */
export function createWakeUp({
    createUdpSocket,
    prober,
    connection,
    commandQueue,
    environment,
    toasts,
    feedback,
    analytics,
}) {
    const store = createStore(() => ({ status: 'idle' }));
    const task = createTaskController();
    const isWaking = () => store.getState().status === 'waking';

    function resetWakeUp() {
        task.abort();
        store.setState({ status: 'idle' });
    }

    /** Probes each second until a result satisfies `isMatch` or `deadline` ends; resolves to the result or null. */
    async function pollDevice(isMatch, deadline) {
        const { signal } = deadline;
        repeatCallback(() => prober.probeAddress(connection.getDevice(), { signal }), WAKE_INTERVAL_MS, signal);
        const result = await prober.waitForResult(({ fields }) => isMatch(fields), signal);
        deadline.abort();
        return result;
    }

    async function repeatMagicPackets(device, deadline) {
        const packets = device.supportsPowerOn ? device.macAddresses.map(createMagicPacket) : [];
        // An iPhone without the multicast entitlement cannot broadcast, so the last address is a target too.
        const targetIps = [getBroadcastAddress(environment.getNetwork() ?? {}), device.ip];
        const sendDatagram = openUdpSession({ createUdpSocket, signal: deadline.signal });
        while (!deadline.signal.aborted) {
            const sends = packets.flatMap((packet) =>
                targetIps.map((ip) => sendDatagram(packet, WAKE_ON_LAN_PORT, ip)),
            );
            if (!(await Promise.all(sends)).includes(true)) deadline.abort();
            await waitForDelay(WAKE_INTERVAL_MS, deadline.signal);
        }
    }

    async function sendPowerOn(device, signal) {
        const error = await commandQueue.submitItem({ paths: [getKeyPath('PowerOn')] });
        if (error) return feedback.reportCommandResult(error);
        const isOn = ({ id, powerMode }) => id === device.id && powerMode !== 'standby';
        const result = await pollDevice(isOn, createDeadline(WAKE_CONFIRMATION_TIMEOUT_MS, signal));
        if (result) toasts.showToast(POWER_TEXT.formatTurnedOn(device.name));
        else if (!signal.aborted) toasts.showError('stillInStandby');
    }

    async function wakeDevice() {
        if (isWaking()) return;
        if (!environment.hasWifi()) return toasts.showError('noWifi');
        const device = connection.getDevice();
        const signal = task.restart();
        const deadline = createDeadline(WAKE_TIMEOUT_MS, signal);
        store.setState({ status: 'waking' });
        // Restarts the search with its shortest sweep interval, in case the device wakes at a new address.
        connection.verifyAddress();
        repeatMagicPackets(device, deadline);
        const result = await pollDevice(({ id }) => id === device.id, deadline);
        if (result && !signal.aborted) await sendPowerOn(device, signal);
        if (signal.aborted) return;
        store.setState({ status: result ? 'idle' : 'failed' });
        analytics.track('wake_finished', { isSuccess: result !== null });
    }

    connection.onDeviceChange(resetWakeUp);
    environment.onChange(() => environment.canUseNetwork() || resetWakeUp());
    prober.onResult(({ fields }) => {
        if (store.getState().status === 'failed' && fields.id === connection.getDeviceId()) resetWakeUp();
    });

    return { store, isWaking, wakeDevice };
}
