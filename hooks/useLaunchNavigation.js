import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices.js';

const PHASE_PATHS = { manual: '/devices', offline: '/devices?isLaunch=true', denied: '/access' };

/** Remote shows while the launch probe runs. This leaves it, once, if the launch does not end connected. */
export function useLaunchNavigation() {
    const { phase } = useStore(useServices().launchFlow.store);
    const pathname = usePathname();
    const isHandled = useRef(false);

    useEffect(() => {
        if (isHandled.current || phase === 'connecting' || pathname === '/') return;
        isHandled.current = true;
        if (pathname === '/remote' && PHASE_PATHS[phase]) router.replace(PHASE_PATHS[phase]);
    }, [phase, pathname]);
}
