import Button from '../../../components/Button.jsx';
import Spinner from '../../../components/Spinner.jsx';
import { DEVICES_TEXT } from '../../../constants/messages.js';
import { useConnectionNotice } from '../../../hooks/useConnectionNotice.js';
import { useConnectionState } from '../../../hooks/useConnectionState.js';
import { useDeviceStatus } from '../../../hooks/useDeviceStatus.js';

export default function TurnOnButton({ device, onPress }) {
    const isOffline = useDeviceStatus(device.id) === 'offline';
    const isSelected = useConnectionState().deviceId === device.id;
    if (useConnectionNotice() === 'waking' && isSelected) return <Spinner />;
    if (!isOffline || !device.supportsPowerOn) return null;
    return (
        <Button
            label={DEVICES_TEXT.turnOn}
            aria-label={DEVICES_TEXT.formatTurnOn(device.name)}
            isSmall
            onPress={onPress}
        />
    );
}
