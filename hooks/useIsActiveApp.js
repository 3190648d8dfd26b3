import { useStore } from 'zustand';
import { useServices } from './useServices.js';

export function useIsActiveApp(appId) {
    return useStore(useServices().activeApp.store, ({ app }) => app?.appId === appId);
}
