import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { STATUS_REFRESH_DELAY_MS } from '../../constants/timeouts.js';
import { captureAppError } from '../../utils/errors.js';
import { createTaskController, scheduleCallback } from '../../utils/timers.js';

/** The selected device's foreground app or input: `{ appId, name }`, or null if unknown. */
export function createActiveApp({ deviceApi, prober, connection, environment }) {
    const store = createStore(() => ({ app: null }));
    const requestTask = createTaskController();
    const timerTask = createTaskController();

    async function refreshActiveApp() {
        if (connection.store.getState().commandGate !== 'open') return;
        const signal = requestTask.restart();
        const { value: app = null } = await captureAppError(deviceApi.getActiveApp(connection.getDevice(), { signal }));
        if (!signal.aborted && !shallow(app, store.getState().app)) store.setState({ app });
    }

    /** A device accepts a command before the switch is complete, so the state is read again after a delay. */
    function scheduleRefresh() {
        if (environment.isForeground()) {
            scheduleCallback(refreshActiveApp, STATUS_REFRESH_DELAY_MS, timerTask.restart());
        }
    }

    function abortTasks() {
        requestTask.abort();
        timerTask.abort();
    }

    prober.onResult(({ fields, isDenied }) => {
        if (fields.id === connection.getDeviceId() && !isDenied) refreshActiveApp();
    });
    environment.onChange(abortTasks);
    connection.onDeviceChange(() => {
        abortTasks();
        store.setState({ app: null });
    });

    return { store, refreshActiveApp, scheduleRefresh };
}
