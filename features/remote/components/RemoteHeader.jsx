import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Power from 'lucide-react-native/icons/power';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText.jsx';
import ConnectionStatus from '../../../components/ConnectionStatus.jsx';
import Icon from '../../../components/Icon.jsx';
import RoundKey from '../../../components/RoundKey.jsx';
import Tappable from '../../../components/Tappable.jsx';
import { POWER_TEXT, REMOTE_TEXT } from '../../../constants/messages.js';
import { SIZES, SPACING, TONES } from '../../../constants/theme.js';
import { useConnectionState } from '../../../hooks/useConnectionState.js';
import { useServices } from '../../../hooks/useServices.js';

function describeContent(device, app) {
    if (device.powerMode === 'standby') return POWER_TEXT.standby;
    return app && (app.appId ? app.name : REMOTE_TEXT.homeScreen);
}

function ContentStatus({ device }) {
    const { app } = useStore(useServices().activeApp.store);
    const { status } = useConnectionState();
    return <ConnectionStatus detail={status === 'connected' && describeContent(device, app)} />;
}

export default function RemoteHeader({ device, keySize }) {
    return (
        <View style={styles.header}>
            <View style={styles.titles}>
                <ContentStatus device={device} />
                <Tappable
                    aria-label={REMOTE_TEXT.formatChangeDevice(device.name)}
                    onPress={() => router.navigate('/devices')}
                    style={styles.deviceButton}
                >
                    <AppText variant="title" numberOfLines={1} style={styles.name}>
                        {device.name}
                    </AppText>
                    <Icon glyph={ChevronDown} color="secondaryText" />
                </Tappable>
            </View>
            <RoundKey deviceKey="Power" size={keySize} style={styles.powerKey}>
                <Icon glyph={Power} size={SIZES.keyIcon} color="errorText" />
            </RoundKey>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
    titles: { flex: 1 },
    // The button extends over the status line to reach the minimum target height.
    deviceButton: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.tiny,
        marginTop: -SPACING.large,
        paddingTop: SPACING.large,
    },
    name: { flexShrink: 1 },
    powerKey: { ...TONES.error.chip, borderWidth: 1 },
});
