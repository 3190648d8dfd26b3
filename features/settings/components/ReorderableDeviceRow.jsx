import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import Icon from '../../../components/Icon.jsx';
import RememberedDeviceRow from '../../../components/RememberedDeviceRow.jsx';
import { DEVICES_TEXT } from '../../../constants/messages.js';
import { SIZES, SPACING } from '../../../constants/theme.js';
import { useServices } from '../../../hooks/useServices.js';

export default function ReorderableDeviceRow({ device, index, deviceCount }) {
    const { devices, settings, toasts } = useServices();
    const startDrag = useReorderableDrag();

    function moveDevice(targetIndex) {
        devices.moveDevice(device.id, targetIndex);
        toasts.showToast(DEVICES_TEXT.formatMoved(device.name, targetIndex + 1, deviceCount));
    }

    // The move actions do the drag handle's job for screen readers.
    const extraActions = [
        { label: DEVICES_TEXT.setDefault, onSelect: () => settings.setDefaultDevice(device.id, { isExplicit: true }) },
        index > 0 && { label: DEVICES_TEXT.moveUp, onSelect: () => moveDevice(index - 1) },
        index < deviceCount - 1 && { label: DEVICES_TEXT.moveDown, onSelect: () => moveDevice(index + 1) },
    ].filter(Boolean);

    return (
        <View style={styles.row}>
            <RememberedDeviceRow device={device} extraActions={extraActions}>
                {deviceCount > 1 && (
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        testID="drag-handle"
                        delayPressIn={0}
                        onPressIn={startDrag}
                        style={styles.handle}
                    >
                        <Icon glyph={GripVertical} color="secondaryText" />
                    </Pressable>
                )}
            </RememberedDeviceRow>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingBottom: SPACING.small },
    handle: {
        alignItems: 'center',
        justifyContent: 'center',
        width: SIZES.target,
        height: SIZES.target,
        touchAction: 'none',
    },
});
