import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices.js';

const PHASE_PATHS = { manual: '/devices', offline: '/devices?isLaunch=true', denied: '/access' };

/** Remote shows while the launch probe runs. This leaves it, once, if the launch does not end connected. */
export function useLaunchNavigation() {
    const { store, finishLaunch } = useServices().launchFlow;
    const { phase } = useStore(store);
    const pathname = usePathname();

    useEffect(() => {
        if (phase === 'finished' || phase === 'connecting' || pathname === '/') return;
        finishLaunch();
        if (pathname === '/remote' && PHASE_PATHS[phase]) router.replace(PHASE_PATHS[phase]);
    }, [phase, pathname, finishLaunch]);
}
