import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING, TONES } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useIsFocused } from 'expo-router';
import { useLayout } from '../hooks/useLayout.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Spinner from './Spinner.jsx';
import Tappable from './Tappable.jsx';

/** A status chip. The 'info' tone means progress. `action` is `{ label, onPress }`; `children` end the first row. */
export default function Banner({ tone = 'warning', icon = TriangleAlert, message, detail, action, children }) {
    const { isCompact, isLargeText } = useLayout();
    useAnnouncement(useIsFocused() && message);
    return (
        <View style={[styles.banner, TONES[tone].chip]} aria-live="polite">
            <View style={styles.row}>
                {tone === 'info' ? (
                    <Spinner />
                ) : (
                    !isCompact && !isLargeText && <Icon glyph={icon} size={18} color={tone} />
                )}
                <AppText variant="control" style={styles.message}>
                    {message}
                </AppText>
                {children}
                {action && (
                    <Tappable onPress={action.onPress} style={styles.action}>
                        <AppText variant="control" color="link">
                            {action.label}
                        </AppText>
                    </Tappable>
                )}
            </View>
            {detail && (
                <AppText variant="caption" color="secondaryText" style={styles.detail}>
                    {detail}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { paddingHorizontal: SPACING.medium, borderRadius: RADII.banner, borderWidth: 1 },
    row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.small, minHeight: SIZES.target },

    message: { flex: 1, paddingVertical: SPACING.tiny },
    action: { alignItems: 'center', justifyContent: 'center' },
    detail: { paddingBottom: SPACING.small },
});
