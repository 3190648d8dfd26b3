import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { lifecycleMonitor } from './lifecycleMonitor.js';

const getKnownAddress = (address) => (address && address !== '0.0.0.0' && !address.includes(':') ? address : null);

export const networkMonitor = {
    subscribe(listener) {
        // By default netinfo polls a host on the internet, which this app never contacts.
        configure({ reachabilityShouldRun: () => false });
        // iOS sends no event for a switch between two Wi-Fi networks in the background.
        lifecycleMonitor.subscribe(({ isForeground }) => isForeground && refresh());
        addEventListener(({ type, details }) => {
            if (type === 'unknown') return;
            listener({
                isWifi: type === 'wifi' || type === 'ethernet',
                ipAddress: getKnownAddress(details?.ipAddress),
                subnetMask: getKnownAddress(details?.subnet),
            });
        });
    },
};
