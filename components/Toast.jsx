import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { COLORS, MOTION, RADII, SIZES, SPACING } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useLayout } from '../hooks/useLayout.js';
import { useServices } from '../hooks/useServices.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

export default function Toast() {
    const { message, tone } = useStore(useServices().toasts.store);
    const { topInset, gutter } = useLayout();
    useAnnouncement(message);
    return (
        <View
            style={[styles.region, { top: topInset, left: gutter, right: gutter }]}
            aria-live={Platform.OS === 'web' ? 'assertive' : 'off'}
        >
            {message && (
                <Animated.View entering={FadeIn.duration(MOTION.fadeDurationMs)} style={styles.toast} role="alert">
                    {tone === 'error' ? (
                        <Icon glyph={TriangleAlert} color="errorText" />
                    ) : (
                        <Icon glyph={Info} color="accentText" />
                    )}
                    <AppText variant="control" style={styles.message}>
                        {message}
                    </AppText>
                </Animated.View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    region: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.medium,
        width: '100%',
        maxWidth: SIZES.dialogWidth,
        minHeight: 56,
        paddingHorizontal: SPACING.large,
        paddingVertical: SPACING.small,
        borderRadius: RADII.sheet,
        borderWidth: 1,
        borderColor: COLORS.selectedBorder,
        backgroundColor: COLORS.raisedSurface,
    },
    message: { flexShrink: 1 },
});
