import { StyleSheet, View } from 'react-native';
import { CARD_STYLE, COLORS, RADII, SPACING } from '../constants/theme.js';
import AppText from './AppText.jsx';
import IconCircle from './IconCircle.jsx';
import Tappable from './Tappable.jsx';

/** The whole row is the switch, because the platform's own is smaller than the minimum target size. */
export default function SwitchRow({ icon, label, hint, value, onChange }) {
    return (
        <Tappable
            role="switch"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={hint}
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            <IconCircle icon={icon} />
            <View style={styles.texts}>
                <AppText variant="strong">{label}</AppText>
                <AppText variant="caption" color="secondaryText">
                    {hint}
                </AppText>
            </View>
            <View style={[styles.track, value && styles.activeTrack]}>
                <View style={styles.thumb} />
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: { ...CARD_STYLE, flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, padding: SPACING.medium },
    texts: { flex: 1 },
    track: { width: 48, padding: 2, borderRadius: RADII.pill, backgroundColor: COLORS.inactive },
    activeTrack: { alignItems: 'flex-end', backgroundColor: COLORS.link },
    thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: COLORS.text },
});
