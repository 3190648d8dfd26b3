import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import House from 'lucide-react-native/icons/house';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import DirectionPad from '../../../components/DirectionPad.jsx';
import RoundKey from '../../../components/RoundKey.jsx';
import { SEARCH_TEXT } from '../../../constants/messages.js';
import { SEARCH_WITHDRAWN_OS_VERSION } from '../../../constants/protocol.js';
import { CARD_STYLE, SIZES, SPACING } from '../../../constants/theme.js';
import { useConnectionNotice } from '../../../hooks/useConnectionNotice.js';

const PAD_SIZE = 156;

/** Never reports success, since a device answers 200 even if it ignores the search. */
export default function DeviceSearchGuide({ device, onType, onLayout }) {
    const mayIgnoreSearch = !(parseInt(device.softwareVersion, 10) < SEARCH_WITHDRAWN_OS_VERSION);
    if (useConnectionNotice()) return null;
    return (
        <View style={styles.card} aria-live="polite" collapsable={false} onLayout={onLayout}>
            <AppText variant="strong">{mayIgnoreSearch ? SEARCH_TEXT.fallbackTitle : SEARCH_TEXT.checkTv}</AppText>
            {mayIgnoreSearch && <AppText color="secondaryText">{SEARCH_TEXT.fallbackBody}</AppText>}
            <View style={styles.keys}>
                <RoundKey deviceKey="Back" icon={ArrowLeft} size={SIZES.target} hasCaption />
                <DirectionPad size={PAD_SIZE} />
                <RoundKey deviceKey="Home" icon={House} size={SIZES.target} hasCaption />
            </View>
            {mayIgnoreSearch && <Button label={SEARCH_TEXT.typeOnTv} icon={Keyboard} isPrimary onPress={onType} />}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { ...CARD_STYLE, gap: SPACING.medium, padding: SPACING.large },
    keys: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
});
