import { StyleSheet, View } from 'react-native';
import { COMMON_TEXT } from '../constants/messages.js';
import { COLORS, RADII, SPACING } from '../constants/theme.js';
import StatusLine from './StatusLine.jsx';

/** Marks the app or input that the device is showing. */
export default function ActiveBadge({ style }) {
    return (
        <View style={[styles.badge, style]}>
            <StatusLine tone="success" label={COMMON_TEXT.nowOn} />
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        paddingHorizontal: SPACING.small,
        paddingVertical: SPACING.tiny,
        borderRadius: RADII.pill,
        backgroundColor: COLORS.background,
    },
});
