import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createEmitter } from '../utils/emitter.js';

/** The phone's state. `network` is `{ isWifi, ipAddress, subnetMask }`, or null until the first report. */
export function createEnvironment({ networkMonitor, lifecycleMonitor }) {
    const store = createStore(() => ({ isForeground: true, network: null }));
    const changes = createEmitter();
    let foregroundController = new AbortController();

    function handleNetwork(network) {
        const previousNetwork = store.getState().network;
        if (shallow(network, previousNetwork)) return;
        store.setState({ network });
        // Wi-Fi is assumed until the first report, so that the launch probe does not wait for it.
        if (previousNetwork !== null || !network.isWifi) changes.emit();
    }

    // A repeated foreground report counts as a change: iOS sends one when its permission prompt closes.
    function handleLifecycle({ isForeground }) {
        if (!isForeground) foregroundController.abort();
        else if (foregroundController.signal.aborted) foregroundController = new AbortController();
        store.setState({ isForeground });
        changes.emit();
    }

    function startMonitoring() {
        networkMonitor.subscribe(handleNetwork);
        lifecycleMonitor.subscribe(handleLifecycle);
    }

    const isForeground = () => store.getState().isForeground;
    const getNetwork = () => store.getState().network;
    const hasWifi = () => getNetwork()?.isWifi !== false;

    return {
        store,
        startMonitoring,
        onChange: changes.subscribe,
        isForeground,
        getNetwork,
        hasWifi,
        getForegroundSignal: () => foregroundController.signal,
        canUseNetwork: () => isForeground() && hasWifi(),
    };
}
