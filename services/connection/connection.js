import { createStore } from 'zustand/vanilla';
import { MAX_CONSECUTIVE_FAILURE_COUNT } from '../../constants/limits.js';
import {
    COMMAND_GRACE_PERIOD_MS,
    DENIED_PROBE_INTERVAL_MS,
    PROBE_INTERVAL_MS,
    RECONNECT_SSDP_DELAY_MS,
} from '../../constants/timeouts.js';
import { isConnectionActive } from '../../utils/connectionStatus.js';
import { DeniedError, UnreachableError } from '../../utils/errors.js';
import { isSameAddress } from '../../utils/ipv4.js';
import { createTaskController, scheduleCallback } from '../../utils/timers.js';

/**
 * The state machine of the selected device. `lastError` is an error code. `commandGate` tells the command queue to
 * send ('open'), to wait for the running probe ('waiting') or to discard ('closed').
 */
export function createConnection({ prober, startSearch, scanner, devices, settings, environment, analytics }) {
    const store = createStore(() => ({ status: 'idle', deviceId: null, lastError: null, commandGate: 'closed' }));
    const { getState, setState } = store;
    const probeTask = createTaskController();
    const searchTask = createTaskController();
    // Older OS versions pass the probe while rejecting keys, so a denial lasts until a key is accepted.
    const deniedIds = new Set();
    let isProbeDenied = false;
    let failureCount = 0;
    let shouldBecomeDefault = false;

    const getDeviceId = () => getState().deviceId;
    const getDevice = () => devices.getDevice(getDeviceId());
    const isActive = () => isConnectionActive(getState().status);
    const isMonitored = () => probeTask.isRunning();
    const getInactiveStatus = () => (scanner.store.getState().isScanning ? 'scanning' : 'idle');

    function abortTasks() {
        probeTask.abort();
        searchTask.abort();
    }

    /** Selects a device, or none, without contacting it. */
    function selectDevice(deviceId) {
        abortTasks();
        setState({ status: getInactiveStatus(), deviceId, lastError: null, commandGate: 'closed' });
    }

    function connectDevice(fields, { isUserChoice = true } = {}) {
        scanner.stopScan();
        if (!devices.getDevice(fields.id)) deniedIds.delete(fields.id);
        devices.rememberDevice(fields);
        shouldBecomeDefault = isUserChoice;
        setState({ status: 'connecting', deviceId: fields.id, lastError: null, commandGate: 'waiting' });
        verifyAddress();
    }

    /** Confirms the serial number at the device's address, or finds its new address, before more is sent. */
    function verifyAddress() {
        abortTasks();
        if (!environment.isForeground()) return setState({ commandGate: 'closed' });
        if (!environment.hasWifi()) return markUnverified('noWifi');
        if (getState().status !== 'unreachable') setState({ commandGate: 'waiting' });
        searchDevice();
    }

    function searchDevice() {
        startSearch({
            getKnownDevices: () => [getDevice()],
            onProbeError: (target, error) => target.id === getDeviceId() && handleProbeError(error),
            ssdpDelayMs: RECONNECT_SSDP_DELAY_MS,
            signal: searchTask.restart(),
        });
    }

    /** `lastError` 'denied' means that even GET / was refused, so the serial number at the address is unknown. */
    function markUnverified(lastError) {
        probeTask.abort();
        prober.invalidateAddress(getDeviceId());
        if (!searchTask.isRunning() && environment.canUseNetwork()) searchDevice();
        setState({ status: lastError === 'denied' ? 'denied' : 'unreachable', lastError, commandGate: 'closed' });
    }

    function markVerified() {
        const isDenied = deniedIds.has(getDeviceId());
        searchTask.abort();
        failureCount = 0;
        scheduleProbe();
        setState({
            status: isDenied ? 'denied' : 'connected',
            lastError: isDenied ? 'denied' : null,
            commandGate: 'open',
        });
    }

    function scheduleProbe() {
        const signal = probeTask.restart();
        const delayMs = deniedIds.has(getDeviceId()) ? DENIED_PROBE_INTERVAL_MS : PROBE_INTERVAL_MS;
        scheduleCallback(() => probeDevice(signal), delayMs, signal);
    }

    async function probeDevice(signal = probeTask.restart()) {
        const { error } = await prober.probeAddress(getDevice(), { signal });
        if (error && !signal.aborted) handleProbeError(error);
    }

    function handleProbeResult({ fields, isDenied }) {
        if (!isActive() || !environment.canUseNetwork()) return;
        if (fields.id === getDeviceId()) {
            if (shouldBecomeDefault) settings.setDefaultDevice(fields.id, { isExplicit: false });
            shouldBecomeDefault = false;
            isProbeDenied = isDenied;
            if (isDenied) deniedIds.add(fields.id);
            markVerified();
        } else if (isSameAddress(fields, getDevice())) {
            markUnverified('unreachable');
        }
    }

    function handleProbeError(error) {
        const isConclusive = error instanceof DeniedError || getState().commandGate !== 'open';
        if (isConclusive || ++failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) markUnverified(error.code);
        else scheduleProbe();
    }

    function handleCommandAccepted(deviceId, { isKey }) {
        if (deviceId !== getDeviceId() || !isMonitored()) return;
        failureCount = 0;
        if (isKey && !isProbeDenied && deniedIds.delete(deviceId)) markVerified();
    }

    function handleCommandError(deviceId, error) {
        if (deviceId !== getDeviceId() || !isMonitored()) return;
        if (error instanceof DeniedError && !deniedIds.has(deviceId)) {
            deniedIds.add(deviceId);
            markVerified();
        } else if (error instanceof UnreachableError) {
            // The command is the first failure and the probe, if it fails too, the second.
            failureCount = MAX_CONSECUTIVE_FAILURE_COUNT - 1;
            const signal = probeTask.restart();
            probeDevice(signal);
            if (!error.isTimeout) return;
            setState({ commandGate: 'waiting' });
            scheduleCallback(() => setState({ commandGate: 'closed' }), COMMAND_GRACE_PERIOD_MS, signal);
        }
    }

    prober.onResult(handleProbeResult);
    environment.onChange(() => {
        if (getState().status === 'unreachable' && environment.canUseNetwork()) {
            setState({ status: 'connecting', lastError: null });
        }
        if (isActive()) verifyAddress();
    });
    scanner.store.subscribe(() => isActive() || setState({ status: getInactiveStatus() }));
    store.subscribe(({ status }, previous) => {
        if (status !== previous.status && isActive()) analytics.track('connection_changed', { status });
    });

    return {
        store,
        getDevice,
        getDeviceId,
        selectDevice,
        connectDevice,
        verifyAddress,
        markUnverified,
        isActive,
        reconnectDevice: () => connectDevice(getDevice(), { isUserChoice: shouldBecomeDefault }),
        requestProbe: () => getState().commandGate === 'open' && probeDevice(),
        handleCommandAccepted,
        handleCommandError,
        onDeviceChange: (listener) =>
            store.subscribe(({ deviceId }, previous) => deviceId !== previous.deviceId && listener(deviceId)),
    };
}
