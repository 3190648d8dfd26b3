import { SWEEP_CONCURRENCY } from '../../constants/limits.js';
import { DEVICE_PORT } from '../../constants/protocol.js';
import { SCAN_DURATION_MS, SWEEP_REQUEST_TIMEOUT_MS, SWEEP_WORKER_STAGGER_MS } from '../../constants/timeouts.js';
import { isPrivateIpv4 } from '../../utils/ipv4.js';
import { createSerialExecutor } from '../../utils/serialExecutor.js';
import { createDeadline, waitForDelay } from '../../utils/timers.js';
import { listSweepAddresses } from './sweepAddresses.js';

/** Returns `sweepSubnet(signal)`. Sweeps run one after another, which keeps SWEEP_CONCURRENCY a global limit. */
export function createSubnetSweep({ prober, environment }) {
    const runSerially = createSerialExecutor();
    // One sweep cannot cover a wide subnet, so the next one resumes after the outer addresses already probed.
    let probedOuterCount = 0;

    function* generateTargets(network) {
        const { localAddresses, outerAddresses } = listSweepAddresses(network);
        const startIndex = probedOuterCount;
        for (const ip of localAddresses) yield { ip };
        for (const index of outerAddresses.keys()) {
            yield { ip: outerAddresses[(startIndex + index) % outerAddresses.length], isOuter: true };
        }
        for (const ip of localAddresses) yield { ip };
    }

    async function runWorker(workerIndex, targets, signal) {
        // Staggered workers do not time out together, which would block the JavaScript thread and delay keys.
        await waitForDelay(workerIndex * SWEEP_WORKER_STAGGER_MS, signal);
        for (const { ip, isOuter } of targets) {
            if (signal.aborted) return;
            await prober.probeAddress({ ip, port: DEVICE_PORT }, { signal, timeoutMs: SWEEP_REQUEST_TIMEOUT_MS });
            if (isOuter && !signal.aborted) probedOuterCount++;
        }
    }

    async function runSweep(signal) {
        const network = environment.getNetwork();
        if (signal.aborted || !isPrivateIpv4(network?.ipAddress)) return;
        const targets = generateTargets(network);
        const deadline = createDeadline(SCAN_DURATION_MS, signal);
        await Promise.all(
            Array.from({ length: SWEEP_CONCURRENCY }, (_, index) => runWorker(index, targets, deadline.signal)),
        );
        deadline.abort();
    }

    return function sweepSubnet(signal) {
        return runSerially(() => runSweep(signal));
    };
}
