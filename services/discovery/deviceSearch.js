import { MAX_SCAN_DEVICE_COUNT } from '../../constants/limits.js';
import { ADDRESS_POLL_INTERVAL_MS, SWEEP_DELAY_MS, SWEEP_INTERVALS_MS } from '../../constants/timeouts.js';
import {
    createDeadline,
    getBackoffInterval,
    repeatCallback,
    scheduleCallback,
    waitForDelay,
} from '../../utils/timers.js';
import { runSsdpSearch } from './ssdpSearch.js';
import { createSubnetSweep } from './subnetSweep.js';

/**
 * Returns `startSearch(options)`, which polls known addresses, sends SSDP and sweeps until `options.signal` aborts.
 * Scans and reconnection share it; results arrive through `prober.onResult`.
 *
 * - `getKnownDevices()`: the devices whose last address is polled.
 * - `shouldSweep({ hasSsdpResult })`: evaluated when a sweep is due.
 * - `onProbeError(target, error)`: a probe of a known device or of an SSDP responder failed.
 */
export function createDeviceSearch({ prober, environment, createUdpSocket }) {
    const sweepSubnet = createSubnetSweep({ prober, environment });

    return function startSearch({
        getKnownDevices,
        shouldSweep = () => true,
        onProbeError = () => {},
        ssdpDelayMs = 0,
        sweepDelayMs = SWEEP_DELAY_MS,
        signal,
    }) {
        const sweepDelay = createDeadline(ssdpDelayMs + sweepDelayMs, signal);
        const responderKeys = new Set();
        let hasSsdpResult = false;

        async function probeTarget(target) {
            const { error } = await prober.probeAddress(target, { signal });
            if (error && !signal.aborted) onProbeError(target, error);
            return !error;
        }

        async function probeResponder(response) {
            const key = `${response.id}@${response.ip}`;
            if (responderKeys.has(key) || responderKeys.size >= MAX_SCAN_DEVICE_COUNT) return;
            responderKeys.add(key);
            if (await probeTarget(response)) hasSsdpResult = true;
            else responderKeys.delete(key);
        }

        async function repeatSweeps() {
            for (let attemptIndex = 0; !signal.aborted && shouldSweep({ hasSsdpResult }); attemptIndex++) {
                const intervalMs = getBackoffInterval(SWEEP_INTERVALS_MS, attemptIndex);
                await Promise.all([sweepSubnet(signal), waitForDelay(intervalMs, signal)]);
            }
        }

        // A failed SSDP send ends the sweep delay early.
        const ssdpOptions = { createUdpSocket, onResponse: probeResponder, onSendFailure: sweepDelay.abort, signal };
        sweepDelay.signal.addEventListener('abort', repeatSweeps);
        scheduleCallback(() => runSsdpSearch(ssdpOptions), ssdpDelayMs, signal);
        repeatCallback(() => getKnownDevices().forEach(probeTarget), ADDRESS_POLL_INTERVAL_MS, signal);
    };
}
