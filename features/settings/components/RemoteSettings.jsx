import Vibrate from 'lucide-react-native/icons/vibrate';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import SegmentedControl from '../../../components/SegmentedControl.jsx';
import { REMOTE_TEXT, SETTINGS_TEXT } from '../../../constants/messages.js';
import { CARD_STYLE, SPACING } from '../../../constants/theme.js';
import { useSetting } from '../../../hooks/useSetting.js';
import SettingSwitch from './SettingSwitch.jsx';

/** The part of Settings above the device list. */
export default function RemoteSettings() {
    const [remoteMode, setRemoteMode] = useSetting('remoteMode');
    return (
        <View style={styles.section}>
            <SectionTitle>{SETTINGS_TEXT.remote}</SectionTitle>
            <SettingSwitch name="autoConnect" icon={Zap} />
            <SettingSwitch name="haptics" icon={Vibrate} />
            <View style={styles.card}>
                <AppText variant="strong">{SETTINGS_TEXT.remoteMode}</AppText>
                <SegmentedControl labels={REMOTE_TEXT.modes} value={remoteMode} onChange={setRemoteMode} />
            </View>
            <SectionTitle>{SETTINGS_TEXT.devices}</SectionTitle>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.small, paddingBottom: SPACING.small },
    card: { ...CARD_STYLE, gap: SPACING.small, padding: SPACING.medium },
});
