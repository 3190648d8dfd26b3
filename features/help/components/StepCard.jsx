import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import { CARD_STYLE, COLORS, RADII, SELECTED_CARD_STYLE, SPACING } from '../../../constants/theme.js';

export default function StepCard({ number, title, body, isHighlighted, children }) {
    return (
        <View style={[styles.card, isHighlighted && SELECTED_CARD_STYLE]}>
            <View style={styles.header}>
                <View style={styles.number}>
                    <AppText variant="iconLabel" color="accentText">
                        {number}
                    </AppText>
                </View>
                <AppText variant="strong" role="heading" aria-level={3} style={styles.title}>
                    {title}
                </AppText>
            </View>
            <AppText color={isHighlighted ? 'text' : 'secondaryText'}>{body}</AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { ...CARD_STYLE, gap: SPACING.small, padding: SPACING.medium },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
    number: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 28,
        height: 28,
        borderRadius: RADII.pill,
        backgroundColor: COLORS.selectedFill,
    },
    title: { flex: 1 },
});
