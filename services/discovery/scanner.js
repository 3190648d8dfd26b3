import { createStore } from 'zustand/vanilla';
import { MAX_SCAN_DEVICE_COUNT } from '../../constants/limits.js';
import { UNNAMED_DEVICE } from '../../constants/messages.js';
import { OFFLINE_DISPLAY_DELAY_MS, SCAN_DURATION_MS } from '../../constants/timeouts.js';
import { DeniedError } from '../../utils/errors.js';
import { createTaskController, scheduleCallback } from '../../utils/timers.js';

/** The user-visible scan. `foundDevices` keeps the order in which devices first answered. */
export function createScanner({ startSearch, prober, devices, environment, analytics }) {
    const store = createStore(() => ({ isScanning: false, hasScanned: false, foundDevices: [] }));
    const scanTask = createTaskController();
    const answeredIds = new Set();
    let requesterCount = 0;

    function addFoundDevice(fields) {
        answeredIds.add(fields.id);
        const foundDevices = [...store.getState().foundDevices];
        const index = foundDevices.findIndex(({ id }) => id === fields.id);
        foundDevices[index === -1 ? foundDevices.length : index] = fields;
        store.setState({ foundDevices: foundDevices.slice(0, MAX_SCAN_DEVICE_COUNT) });
    }

    // A device that refuses even GET / is identified only by the serial number in its SSDP response.
    function handleProbeError({ id, ip, port }, error) {
        if (error instanceof DeniedError && id) addFoundDevice({ id, ip, port, friendlyName: UNNAMED_DEVICE });
    }

    const getUnansweredDevices = () => devices.getDevices().filter(({ id }) => !answeredIds.has(id));

    function stopScan() {
        if (!scanTask.isRunning()) return;
        scanTask.abort();
        store.setState({ isScanning: false, hasScanned: true });
    }

    function finishScan() {
        const foundDevices = store.getState().foundDevices.filter(({ id }) => answeredIds.has(id));
        store.setState({ foundDevices });
        stopScan();
        analytics.track('scan_finished', { hasResults: foundDevices.length > 0 });
    }

    function startScan({ isRescan = false } = {}) {
        if (!environment.canUseNetwork()) return stopScan();
        const signal = scanTask.restart();
        answeredIds.clear();
        store.setState({ isScanning: true, hasScanned: false });
        startSearch({
            getKnownDevices: getUnansweredDevices,
            shouldSweep: ({ hasSsdpResult }) => isRescan || !hasSsdpResult,
            onProbeError: handleProbeError,
            sweepDelayMs: isRescan ? 0 : undefined,
            signal,
        });
        const markUnansweredOffline = () => getUnansweredDevices().forEach(({ id }) => prober.markOffline(id));
        scheduleCallback(markUnansweredOffline, OFFLINE_DISPLAY_DELAY_MS, signal);
        scheduleCallback(finishScan, SCAN_DURATION_MS, signal);
    }

    /** Scans now and after each environment change, until the returned function is called. */
    function requestScans() {
        requesterCount++;
        startScan();
        return () => {
            if (--requesterCount === 0) stopScan();
        };
    }

    prober.onResult(({ fields }) => {
        if (scanTask.isRunning()) addFoundDevice(fields);
    });

    environment.onChange(() => {
        if (!environment.hasWifi()) store.setState({ foundDevices: [] });
        if (requesterCount > 0) startScan();
        else stopScan();
    });

    return { store, requestScans, startScan, stopScan };
}
