import { createStore } from 'zustand/vanilla';
import { PROBE_TIMEOUT_MS } from '../../constants/timeouts.js';
import { createEmitter } from '../../utils/emitter.js';
import { AppError, captureAppError, DeniedError, ResponseError } from '../../utils/errors.js';
import { isSameAddress, parseAddressInput } from '../../utils/ipv4.js';
import { createDeadline } from '../../utils/timers.js';

/**
 * Identifies the device at an address. Every probe in the app goes through here, so one result updates the stored
 * record, the Picker and the connection, whichever of them asked.
 *
 * `statuses` maps a serial number to 'online', 'denied' or 'offline'.
 */
export function createProber({ deviceApi, devices, environment }) {
    const store = createStore(() => ({ statuses: new Map() }));
    const verifiedAddresses = new Map();
    const results = createEmitter();

    function setStatus(deviceId, status) {
        const { statuses } = store.getState();
        if (statuses.get(deviceId) !== status) store.setState({ statuses: new Map(statuses).set(deviceId, status) });
    }

    function invalidateAddress(deviceId) {
        verifiedAddresses.delete(deviceId);
        setStatus(deviceId, 'offline');
    }

    async function identifyDevice(address, { signal = environment.getForegroundSignal(), timeoutMs } = {}) {
        const deadline = createDeadline(PROBE_TIMEOUT_MS, signal);
        try {
            return await deviceApi.getDeviceInfo(address, { signal: deadline.signal, timeoutMs });
        } catch (error) {
            if (!(error instanceof DeniedError)) throw error;
            const fields = await deviceApi.getDeviceDescription(address, { signal: deadline.signal });
            return { fields, isDenied: true, isPartial: true };
        } finally {
            deadline.clear();
        }
    }

    /** Resolves to `{ result: { fields, isDenied, isPartial } }` or `{ error }`. */
    async function probeAddress({ ip, port }, options) {
        const address = { ip, port };
        const { value, error } = await captureAppError(identifyDevice(address, options));
        if (error) return { error };
        const result = { ...value, fields: { ...value.fields, ...address } };
        for (const [deviceId, verifiedAddress] of verifiedAddresses) {
            if (deviceId !== result.fields.id && isSameAddress(verifiedAddress, address)) invalidateAddress(deviceId);
        }
        verifiedAddresses.set(result.fields.id, address);
        setStatus(result.fields.id, result.isDenied ? 'denied' : 'online');
        devices.applyProbeResult(result);
        results.emit(result);
        return { result };
    }

    /** Resolves to the next probe result that satisfies `isMatch`, or to null once `signal` aborts. */
    function waitForResult(isMatch, signal) {
        return new Promise((resolve) => {
            if (signal.aborted) return resolve(null);
            const unsubscribe = results.subscribe((result) => isMatch(result) && resolve(result));
            signal.addEventListener('abort', () => {
                unsubscribe();
                resolve(null);
            });
        });
    }

    /** Resolves to the fields of the device at a typed address. Rejects with an AppError. */
    async function probeAddressInput(text) {
        const address = parseAddressInput(text);
        if (!environment.hasWifi()) throw new AppError('noWifi', 'The phone is not on Wi-Fi');
        const { result, error } = await probeAddress(address);
        if (error instanceof ResponseError && error.code !== 'busy') throw new AppError('notDevice', error.message);
        if (error) throw error;
        return result.fields;
    }

    // Addresses may have been reassigned. They stay valid on backgrounding, so that held keys can be released.
    environment.onChange(() => {
        if (!environment.isForeground()) return;
        verifiedAddresses.clear();
        store.setState({ statuses: new Map() });
    });

    return {
        store,
        probeAddress,
        probeAddressInput,
        waitForResult,
        invalidateAddress,
        markOffline: (deviceId) => setStatus(deviceId, 'offline'),
        onResult: results.subscribe,
        getVerifiedAddress: (deviceId) => verifiedAddresses.get(deviceId),
    };
}
