import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.jsx';
import ButtonRow from '../../../components/ButtonRow.jsx';
import ConnectionBanner from '../../../components/ConnectionBanner.jsx';
import { COMMON_TEXT, DEVICES_TEXT } from '../../../constants/messages.js';
import { SPACING } from '../../../constants/theme.js';
import { useConnectionNotice } from '../../../hooks/useConnectionNotice.js';
import { useServices } from '../../../hooks/useServices.js';
import { useNetworkErrorCode } from '../hooks/useNetworkErrorCode.js';
import AddressPrompt from './AddressPrompt.jsx';

export default function PickerActions({ onSelect }) {
    const { scanner } = useServices();
    const [isEnteringAddress, setIsEnteringAddress] = useState(false);
    const hasWifi = useNetworkErrorCode() !== 'noWifi';
    const notice = useConnectionNotice();
    return (
        <View style={styles.actions}>
            {hasWifi && notice !== 'idle' && <ConnectionBanner action={null} detail={null} />}
            <Button
                label={DEVICES_TEXT.rescan}
                icon={RefreshCw}
                isPrimary
                disabled={!hasWifi}
                onPress={() => scanner.startScan({ isRescan: true })}
            />
            <ButtonRow>
                <Button label={DEVICES_TEXT.enterIp} onPress={() => setIsEnteringAddress(true)} />
                <Button label={COMMON_TEXT.help} onPress={() => router.navigate('/help')} />
            </ButtonRow>
            {isEnteringAddress && <AddressPrompt onFound={onSelect} onClose={() => setIsEnteringAddress(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { gap: SPACING.small },
});
