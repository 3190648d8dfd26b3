import { useFocusEffect } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import CloseButton from '../../../components/CloseButton.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Screen from '../../../components/Screen.jsx';
import ScreenBody from '../../../components/ScreenBody.jsx';
import ScreenHeader from '../../../components/ScreenHeader.jsx';
import { DEVICES_TEXT, SETTINGS_TEXT } from '../../../constants/messages.js';
import { SPACING } from '../../../constants/theme.js';
import { closeScreen, openTab } from '../../../components/navigation.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useServices } from '../../../hooks/useServices.js';
import { useDeviceSelection } from '../hooks/useDeviceSelection.js';
import DeviceList from './DeviceList.jsx';
import PickerActions from './PickerActions.jsx';
import WifiBanner from './WifiBanner.jsx';

export default function DevicesScreen() {
    const { scanner, devices } = useServices();
    const { gutter, bottomInset, isLargeText } = useLayout();
    const { selectDevice, turnOnDevice, cancelLaunchRedirect } = useDeviceSelection();
    const hasRememberedDevices = useStore(devices.store, (state) => state.devices.length > 0);
    useFocusEffect(scanner.requestScans);

    const actions = <PickerActions onSelect={selectDevice} />;

    return (
        <Screen onStartShouldSetResponderCapture={cancelLaunchRedirect}>
            <ScreenHeader title={DEVICES_TEXT.title} subtitle={DEVICES_TEXT.subtitle}>
                <IconButton label={SETTINGS_TEXT.title} icon={Settings} isFilled onPress={() => openTab('/settings')} />
                {hasRememberedDevices && <CloseButton onPress={() => closeScreen('/remote')} />}
            </ScreenHeader>
            <ScreenBody>
                <WifiBanner />
                <DeviceList onSelect={selectDevice} onTurnOn={turnOnDevice} />
                {isLargeText && actions}
            </ScreenBody>
            {!isLargeText && (
                <View style={[styles.footer, { paddingHorizontal: gutter, paddingBottom: bottomInset }]}>
                    {actions}
                </View>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    footer: { paddingTop: SPACING.small },
});
