import { addEventListener, configure } from '@react-native-community/netinfo';

const getKnownAddress = (address) => (address && address !== '0.0.0.0' && !address.includes(':') ? address : null);

export const networkMonitor = {
    subscribe(listener) {
        // By default netinfo polls a host on the internet, which this app never contacts.
        configure({ reachabilityShouldRun: () => false });
        return addEventListener(({ type, details }) => {
            if (type === 'unknown') return;
            listener({
                isWifi: type === 'wifi' || type === 'ethernet',
                ipAddress: getKnownAddress(details?.ipAddress),
                subnetMask: getKnownAddress(details?.subnet),
            });
        });
    },
};
