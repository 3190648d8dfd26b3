import { useStore } from 'zustand';
import { canSendCommands, isConnectionActive } from '../utils/connectionStatus.js';
import { useServices } from './useServices.js';

function getNotice({ status, deviceId, lastError }, wakeStatus) {
    if (wakeStatus === 'waking') return 'waking';
    if (lastError === 'noWifi') return 'noWifi';
    if (wakeStatus === 'failed') return 'fullyOff';
    if (deviceId === null || canSendCommands(status)) return null;
    return isConnectionActive(status) ? status : 'idle';
}

/** Returns 'waking', 'noWifi', 'fullyOff', 'unreachable', 'denied', 'idle', or null if there is nothing to report. */
export function useConnectionNotice() {
    const { connection, wakeUp } = useServices();
    const wakeStatus = useStore(wakeUp.store, (state) => state.status);
    return useStore(connection.store, (state) => getNotice(state, wakeStatus));
}
