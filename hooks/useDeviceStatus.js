import { useStore } from 'zustand';
import { useConnectionState } from './useConnectionState.js';
import { useServices } from './useServices.js';

const CONNECTION_STATUSES = { connecting: 'connecting', connected: 'online', denied: 'denied', unreachable: 'offline' };

/** Returns 'online', 'denied', 'offline', 'connecting', 'checking' or 'unknown'. */
export function useDeviceStatus(deviceId) {
    const { prober, scanner } = useServices();
    const connection = useConnectionState();
    const probeStatus = useStore(prober.store, ({ statuses }) => statuses.get(deviceId));
    const isScanning = useStore(scanner.store, (state) => state.isScanning);
    const connectionStatus = connection.deviceId === deviceId ? CONNECTION_STATUSES[connection.status] : undefined;
    return connectionStatus ?? probeStatus ?? (isScanning ? 'checking' : 'unknown');
}
