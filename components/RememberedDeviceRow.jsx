import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { CONNECTION_TEXT, DEVICES_TEXT } from '../constants/messages.js';
import { useActionMenu } from '../hooks/useActionMenu.js';
import { useConnectionState } from '../hooks/useConnectionState.js';
import { useDeviceStatus } from '../hooks/useDeviceStatus.js';
import { useServices } from '../hooks/useServices.js';
import { useSetting } from '../hooks/useSetting.js';
import DeviceRow from './DeviceRow.jsx';
import IconButton from './IconButton.jsx';
import SwipeAction from './SwipeAction.jsx';
import TextPrompt from './TextPrompt.jsx';

const STATUS_LINES = {
    online: { tone: 'success', label: DEVICES_TEXT.online },
    denied: { tone: 'warning', label: DEVICES_TEXT.online },
    offline: { tone: 'inactive', label: DEVICES_TEXT.offline },
    connecting: { tone: 'warning', label: CONNECTION_TEXT.connecting },
    checking: { tone: 'inactive', label: DEVICES_TEXT.checking },
    unknown: { tone: 'inactive', label: CONNECTION_TEXT.notConnected },
};

/** A remembered device with its menu: `extraActions`, Rename and Forget. Without `onPress`, a tap opens the menu. */
export default function RememberedDeviceRow({ device, extraActions = [], onPress, children }) {
    const { devices, dataRemoval } = useServices();
    const [defaultDeviceId] = useSetting('defaultDeviceId');
    const [isRenaming, setIsRenaming] = useState(false);
    const isSelected = useConnectionState().deviceId === device.id;
    const status = useDeviceStatus(device.id);
    const showActionMenu = useActionMenu();
    const detail = [
        status === 'denied' && DEVICES_TEXT.needsSetup,
        device.id === defaultDeviceId && DEVICES_TEXT.isDefault,
    ]
        .filter(Boolean)
        .join(' · ');

    function openMenu() {
        const actions = [
            ...extraActions,
            { label: DEVICES_TEXT.rename, onSelect: () => setIsRenaming(true) },
            { label: DEVICES_TEXT.forget, isDestructive: true, onSelect: () => dataRemoval.forgetDevice(device.id) },
        ];
        showActionMenu({ title: device.name, actions });
    }

    async function renameDevice(text) {
        devices.renameDevice(device.id, text);
        setIsRenaming(false);
    }

    return (
        <>
            <SwipeAction onSwipe={openMenu}>
                {({ isSwiping }) => (
                    <DeviceRow
                        device={device}
                        status={{ ...STATUS_LINES[status], detail }}
                        isSelected={isSelected}
                        onPress={isSwiping ? undefined : (onPress ?? openMenu)}
                    >
                        {children}
                        <IconButton
                            label={DEVICES_TEXT.formatMoreOptions(device.name)}
                            icon={Ellipsis}
                            onPress={openMenu}
                        />
                    </DeviceRow>
                )}
            </SwipeAction>
            {isRenaming && (
                <TextPrompt
                    title={DEVICES_TEXT.rename}
                    label={DEVICES_TEXT.name}
                    initialText={device.name}
                    submitLabel={DEVICES_TEXT.save}
                    autoCapitalize="words"
                    keyboardType="default"
                    selectTextOnFocus
                    onSubmit={renameDevice}
                    onClose={() => setIsRenaming(false)}
                />
            )}
        </>
    );
}
