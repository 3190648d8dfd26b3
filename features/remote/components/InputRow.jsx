import Antenna from 'lucide-react-native/icons/antenna';
import Cable from 'lucide-react-native/icons/cable';
import HdmiPort from 'lucide-react-native/icons/hdmi-port';
import { StyleSheet } from 'react-native';
import ActiveBadge from '../../../components/ActiveBadge.jsx';
import AppText from '../../../components/AppText.jsx';
import Icon from '../../../components/Icon.jsx';
import Tappable from '../../../components/Tappable.jsx';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';
import { useIsActiveApp } from '../../../hooks/useIsActiveApp.js';

const INPUT_ICONS = { InputTuner: Antenna, InputAV1: Cable };

/** Appends the TV's own label unless it only restates the input, as "HDMI 1" and "AV" do. */
function formatInputLabel(label, deviceLabel = '') {
    return label.startsWith(deviceLabel.replaceAll(' ', '')) ? label : `${label} · ${deviceLabel}`;
}

export default function InputRow({ input, deviceLabel, onPress }) {
    const isActive = useIsActiveApp(input.appId);
    const label = formatInputLabel(input.label, deviceLabel);
    return (
        <Tappable
            aria-label={label}
            isSelected={isActive}
            onPress={onPress}
            style={[styles.row, isActive && styles.active]}
        >
            <Icon glyph={INPUT_ICONS[input.key] ?? HdmiPort} color="accentText" />
            <AppText variant="strong" numberOfLines={2} style={styles.label}>
                {label}
            </AppText>
            {isActive && <ActiveBadge />}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.medium,
        minHeight: 52,
        paddingHorizontal: SPACING.large,
        borderRadius: RADII.button,
        backgroundColor: COLORS.fill,
    },
    active: { backgroundColor: COLORS.selectedFill },
    label: { flex: 1 },
});
