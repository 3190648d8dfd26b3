import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { openTab } from '../../../components/navigation.js';
import { useServices } from '../../../hooks/useServices.js';

/** Connects to a device from the Picker, and leaves the Picker once that device answers. */
export function useDeviceSelection() {
    const { connection, wakeUp, feedback } = useServices();
    const { isLaunch } = useLocalSearchParams();
    const isFocused = useIsFocused();
    // What is awaiting a connection: 'launch', which any touch cancels, 'tap', or null.
    const pendingReason = useRef(isLaunch ? 'launch' : null);

    useEffect(() => {
        if (!isFocused) return undefined;
        function followConnection({ status }) {
            if (pendingReason.current === null || (status !== 'connected' && status !== 'denied')) return;
            pendingReason.current = null;
            if (status === 'connected') openTab('/remote');
            else router.push('/access');
        }
        followConnection(connection.store.getState());
        return connection.store.subscribe(followConnection);
    }, [connection, isFocused]);

    function selectDevice(device) {
        feedback.playHaptic('medium');
        connection.connectDevice(device);
        pendingReason.current = 'tap';
    }

    function turnOnDevice(device) {
        selectDevice(device);
        wakeUp.wakeDevice();
    }

    function cancelLaunchRedirect() {
        if (pendingReason.current === 'launch') pendingReason.current = null;
    }

    return { selectDevice, turnOnDevice, cancelLaunchRedirect };
}
