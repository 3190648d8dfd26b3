import { useStore } from 'zustand';
import { useServices } from './useServices.js';

/** Returns the selected device's record, or undefined. */
export function useSelectedDevice() {
    const { connection, devices } = useServices();
    const deviceId = useStore(connection.store, (state) => state.deviceId);
    return useStore(devices.store, (state) => state.devices.find(({ id }) => id === deviceId));
}
