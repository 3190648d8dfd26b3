import { useStore } from 'zustand';
import { useServices } from '../../../hooks/useServices.js';
import { getNetworkErrorCode } from '../../../utils/network.js';

export function useNetworkErrorCode() {
    return useStore(useServices().environment.store, ({ network }) => getNetworkErrorCode(network));
}
