import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DeviceRow from '../../../components/DeviceRow.jsx';
import Icon from '../../../components/Icon.jsx';
import { DEVICES_TEXT } from '../../../constants/messages.js';
import { useDeviceStatus } from '../../../hooks/useDeviceStatus.js';

export default function FoundDeviceRow({ device, onPress }) {
    const status = useDeviceStatus(device.id) === 'denied' ? { tone: 'warning', label: DEVICES_TEXT.needsSetup } : null;
    return (
        <DeviceRow
            device={device}
            status={status}
            onPress={onPress}
            accessory={<Icon glyph={ChevronRight} color="secondaryText" />}
        />
    );
}
