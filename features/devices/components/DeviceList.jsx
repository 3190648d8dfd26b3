import Radar from 'lucide-react-native/icons/radar';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';
import EmptyState from '../../../components/EmptyState.jsx';
import RememberedDeviceRow from '../../../components/RememberedDeviceRow.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import { DEVICES_TEXT } from '../../../constants/messages.js';
import { useServices } from '../../../hooks/useServices.js';
import { getErrorMessage } from '../../../utils/errorMessages.js';
import { useNetworkErrorCode } from '../hooks/useNetworkErrorCode.js';
import FoundDeviceRow from './FoundDeviceRow.jsx';
import TurnOnButton from './TurnOnButton.jsx';

export default function DeviceList({ onSelect, onTurnOn }) {
    const services = useServices();
    const { devices } = useStore(services.devices.store);
    const { foundDevices, hasScanned } = useStore(services.scanner.store);
    const networkErrorCode = useNetworkErrorCode();
    const newDevices = foundDevices.filter((found) => !devices.some(({ id }) => id === found.id));

    function getEmptyState() {
        if (networkErrorCode === 'noWifi') return { icon: WifiOff, message: DEVICES_TEXT.wifiNeeded };
        if (hasScanned) return { icon: SearchX, message: getErrorMessage('noDevices') };
        return { icon: Radar, message: DEVICES_TEXT.searching };
    }

    return (
        <>
            {devices.length > 0 && <SectionTitle>{DEVICES_TEXT.remembered}</SectionTitle>}
            {devices.map((device) => (
                <RememberedDeviceRow key={device.id} device={device} onPress={() => onSelect(device)}>
                    <TurnOnButton device={device} onPress={() => onTurnOn(device)} />
                </RememberedDeviceRow>
            ))}
            {newDevices.length > 0 && <SectionTitle>{DEVICES_TEXT.found}</SectionTitle>}
            {newDevices.map((device) => (
                <FoundDeviceRow key={device.id} device={device} onPress={() => onSelect(device)} />
            ))}
            {foundDevices.length === 0 && <EmptyState {...getEmptyState()} />}
        </>
    );
}
