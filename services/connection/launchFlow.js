import { createStore } from 'zustand/vanilla';
import { OFFLINE_DISPLAY_DELAY_MS } from '../../constants/timeouts.js';
import { createDeadline } from '../../utils/timers.js';

/**
 * `phase` moves from 'loading' to 'manual', or through 'connecting' to 'connected', 'denied' or 'offline'. It is
 * 'finished' once the screens have acted on that outcome.
 */
export function createLaunchFlow({ environment, settings, devices, recentSearches, connection, analytics }) {
    const store = createStore(() => ({ phase: 'loading' }));

    function autoConnectDevice(device) {
        store.setState({ phase: 'connecting' });
        const hasAnswered = ({ status }) => status === 'connected' || status === 'denied';
        const deadline = createDeadline(OFFLINE_DISPLAY_DELAY_MS);
        const unsubscribe = connection.store.subscribe((state) => {
            if (hasAnswered(state) || state.lastError === 'noWifi') deadline.abort();
        });
        deadline.signal.addEventListener('abort', () => {
            const state = connection.store.getState();
            unsubscribe();
            if (state.status === 'connecting' && state.deviceId === device.id) connection.markUnverified('unreachable');
            store.setState({ phase: hasAnswered(state) ? state.status : 'offline' });
        });
        connection.connectDevice(device, { isUserChoice: false });
    }

    async function startApp() {
        environment.startMonitoring();
        await Promise.all([settings.loadSettings(), devices.loadDevices(), recentSearches.loadSearches()]);
        analytics.track('app_opened');
        const { autoConnect, defaultDeviceId } = settings.store.getState();
        const device = devices.getDevice(defaultDeviceId);
        if (device && autoConnect) return autoConnectDevice(device);
        connection.selectDevice(device?.id ?? null);
        store.setState({ phase: 'manual' });
    }

    return { store, startApp, finishLaunch: () => store.setState({ phase: 'finished' }) };
}
