import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Icon from '../../../components/Icon.jsx';
import KeyButton from '../../../components/KeyButton.jsx';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme.js';

const HEIGHT_RATIO = 0.8;

/** Two stacked keys, `<keyPrefix>Up` and `<keyPrefix>Down`. */
export default function Rocker({ keyPrefix, label, upIcon, downIcon, metrics }) {
    return (
        <View style={[styles.rocker, { width: metrics.rockerWidth, height: metrics.padSize * HEIGHT_RATIO }]}>
            <AppText variant="iconLabel" color="secondaryText" aria-hidden style={styles.label}>
                {label}
            </AppText>
            <KeyButton deviceKey={`${keyPrefix}Up`} style={styles.upKey}>
                <Icon glyph={upIcon} size={SIZES.keyIcon} />
            </KeyButton>
            <KeyButton deviceKey={`${keyPrefix}Down`} style={styles.downKey}>
                <Icon glyph={downIcon} size={SIZES.keyIcon} />
            </KeyButton>
        </View>
    );
}

const styles = StyleSheet.create({
    rocker: { justifyContent: 'center', overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: COLORS.fill },
    label: { position: 'absolute', alignSelf: 'center' },
    upKey: { flex: 1, paddingBottom: SPACING.large },
    downKey: { flex: 1, paddingTop: SPACING.large },
});
