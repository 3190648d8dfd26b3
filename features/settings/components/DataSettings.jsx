import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import { COMMON_TEXT, SETTINGS_TEXT } from '../../../constants/messages.js';
import { SPACING } from '../../../constants/theme.js';
import { useActionMenu } from '../../../hooks/useActionMenu.js';
import { useServices } from '../../../hooks/useServices.js';
import SettingSwitch from './SettingSwitch.jsx';

/** The part of Settings below the device list. */
export default function DataSettings() {
    const { dataRemoval } = useServices();
    const showActionMenu = useActionMenu();

    async function clearAllData() {
        await dataRemoval.clearAllData();
        router.replace('/devices');
    }

    function confirmClearAllData() {
        showActionMenu({
            title: SETTINGS_TEXT.clearAllTitle,
            message: SETTINGS_TEXT.clearAllMessage,
            actions: [{ label: SETTINGS_TEXT.clearAllConfirm, isDestructive: true, onSelect: clearAllData }],
        });
    }

    return (
        <View style={styles.section}>
            <Button label={SETTINGS_TEXT.addDevice} icon={Plus} onPress={() => router.navigate('/devices')} />
            <SectionTitle>{SETTINGS_TEXT.privacy}</SectionTitle>
            <SettingSwitch name="analytics" icon={ChartColumn} />
            <Button label={SETTINGS_TEXT.clearAll} icon={Trash} color="errorText" onPress={confirmClearAllData} />
            <SectionTitle>{SETTINGS_TEXT.about}</SectionTitle>
            <Button label={COMMON_TEXT.help} icon={LifeBuoy} onPress={() => router.navigate('/help')} />
            <AppText variant="caption" color="secondaryText" style={styles.disclaimer}>
                {SETTINGS_TEXT.disclaimer}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.small },
    disclaimer: { paddingVertical: SPACING.small },
});
