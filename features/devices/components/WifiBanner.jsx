import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText.jsx';
import Banner from '../../../components/Banner.jsx';
import Spinner from '../../../components/Spinner.jsx';
import { DEVICES_TEXT } from '../../../constants/messages.js';
import { SPACING } from '../../../constants/theme.js';
import { useServices } from '../../../hooks/useServices.js';
import { getErrorMessage } from '../../../utils/errorMessages.js';
import { useNetworkErrorCode } from '../hooks/useNetworkErrorCode.js';

export default function WifiBanner() {
    const errorCode = useNetworkErrorCode();
    const isScanning = useStore(useServices().scanner.store, (state) => state.isScanning);
    if (errorCode) return <Banner tone="error" icon={WifiOff} message={getErrorMessage(errorCode)} />;
    return (
        <Banner tone="success" icon={Wifi} message={DEVICES_TEXT.onWifi}>
            {isScanning && (
                <View style={styles.progress}>
                    <Spinner />
                    <AppText variant="control" color="secondaryText">
                        {DEVICES_TEXT.scanning}
                    </AppText>
                </View>
            )}
        </Banner>
    );
}

const styles = StyleSheet.create({
    progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
