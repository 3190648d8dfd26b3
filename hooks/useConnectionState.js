import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from './useServices.js';

export function useConnectionState() {
    const selectState = useShallow(({ status, deviceId }) => ({ status, deviceId }));
    return useStore(useServices().connection.store, selectState);
}
