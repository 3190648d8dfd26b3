import { createStore } from 'zustand/vanilla';
import { DIAGNOSIS_SEARCH_TIMEOUT_MS, PROBE_TIMEOUT_MS } from '../../constants/timeouts.js';
import { isInSubnet } from '../../utils/ipv4.js';
import { getNetworkErrorCode } from '../../utils/network.js';
import { createDeadline, createTaskController } from '../../utils/timers.js';

const INITIAL_STATE = { isRunning: false, passedCount: 0, errorCode: null, deviceName: null };
const FAILED_CHECKS = ['wifi', 'address', 'response', 'control', 'none'];

/** "Test connection": Wi-Fi, address, device response and control, in that order, up to the first failure. */
export function createDiagnosis({ environment, prober, startSearch, devices, connection, checkAccess, analytics }) {
    const store = createStore(() => INITIAL_STATE);
    const task = createTaskController();

    /** Looks for the selected device, or for any device if none is selected. */
    async function findDevice(device, signal) {
        const deadline = createDeadline(device ? PROBE_TIMEOUT_MS : DIAGNOSIS_SEARCH_TIMEOUT_MS, signal);
        startSearch({ getKnownDevices: devices.getDevices, signal: deadline.signal });
        const result = await prober.waitForResult(({ fields }) => !device || fields.id === device.id, deadline.signal);
        deadline.abort();
        return result;
    }

    function explainMissingResponse(device) {
        const network = environment.getNetwork();
        const { status, commandGate } = connection.store.getState();
        // The device answers, but refuses even to identify itself.
        if (status === 'denied' && commandGate === 'closed') return { passedCount: 3, errorCode: 'denied' };
        if (!network?.ipAddress) return { passedCount: 1, errorCode: 'noAddress' };
        if (!device) return { passedCount: 2, errorCode: 'noDevices' };
        return { passedCount: 2, errorCode: isInSubnet(device.ip, network) ? 'unreachable' : 'otherNetwork' };
    }

    async function runChecks(signal) {
        const errorCode = getNetworkErrorCode(environment.getNetwork());
        if (errorCode) return { passedCount: errorCode === 'noWifi' ? 0 : 1, errorCode };
        const device = connection.getDevice();
        store.setState({ passedCount: 2 });
        const result = await findDevice(device, signal);
        if (!result) return explainMissingResponse(device);
        store.setState({ passedCount: 3, deviceName: device?.name ?? result.fields.friendlyName });
        const accessErrorCode = result.isDenied ? 'denied' : (await checkAccess(result.fields.id))?.code;
        return { passedCount: accessErrorCode ? 3 : 4, errorCode: accessErrorCode ?? null };
    }

    async function runDiagnosis() {
        const signal = task.restart();
        store.setState({ ...INITIAL_STATE, isRunning: true });
        const outcome = await runChecks(signal);
        if (signal.aborted) return;
        store.setState({ ...outcome, isRunning: false });
        analytics.track('diagnosis_finished', { failedCheck: FAILED_CHECKS[outcome.passedCount] });
    }

    function resetDiagnosis() {
        task.abort();
        store.setState(INITIAL_STATE);
    }

    environment.onChange(() => {
        if (!environment.canUseNetwork() && store.getState().isRunning) resetDiagnosis();
    });

    return { store, runDiagnosis, resetDiagnosis };
}
