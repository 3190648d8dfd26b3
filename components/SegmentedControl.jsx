import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import AppText from './AppText.jsx';
import Tappable from './Tappable.jsx';

/** `labels` maps each value to its label. */
export default function SegmentedControl({ labels, value, onChange }) {
    const { isLargeText } = useLayout();
    return (
        <View style={styles.track}>
            {Object.entries(labels).map(([option, label]) => (
                <Tappable
                    key={option}
                    isSelected={option === value}
                    onPress={() => onChange(option)}
                    style={[styles.segment, !isLargeText && styles.equalWidth, option === value && styles.selected]}
                >
                    <AppText variant="control" color={option === value ? 'text' : 'secondaryText'}>
                        {label}
                    </AppText>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', padding: 2, borderRadius: RADII.pill, backgroundColor: COLORS.fill },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACING.tiny,
        borderRadius: RADII.pill,
    },
    equalWidth: { flexBasis: 0 },
    selected: { backgroundColor: COLORS.activeFill },
});
