import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useConnectionState } from '../hooks/useConnectionState.js';
import { useLaunchNavigation } from '../hooks/useLaunchNavigation.js';
import { describeConnection, isConnectionActive } from '../utils/connectionStatus.js';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices.js';

/** App-wide effects. They live in a leaf, so that their subscriptions do not re-render the navigator. */
export default function AppEffects() {
    const { keyInput } = useServices();
    const { status } = useConnectionState();
    const pathname = usePathname();
    useLaunchNavigation();
    useAnnouncement(isConnectionActive(status) && describeConnection(status).label);
    // Navigation releases every held key.
    useEffect(() => keyInput.cancelPresses, [keyInput, pathname]);
    return null;
}
