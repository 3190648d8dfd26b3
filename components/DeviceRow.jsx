import Cast from 'lucide-react-native/icons/cast';
import Tv from 'lucide-react-native/icons/tv';
import { StyleSheet, View } from 'react-native';
import { DEVICES_TEXT } from '../constants/messages.js';
import { CARD_STYLE, COLORS, RADII, SELECTED_CARD_STYLE, SIZES, SPACING } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import AppText from './AppText.jsx';
import IconCircle from './IconCircle.jsx';
import StatusLine from './StatusLine.jsx';
import Tappable from './Tappable.jsx';

/** `status` holds StatusLine's props, `accessory` ends the button, and `children` are other buttons. */
export default function DeviceRow({ device, status, isSelected, onPress, accessory, children }) {
    const { isCompact, isLargeText } = useLayout();
    const { name = device.friendlyName, model, ip, isTv } = device;
    const label = [name, model, ip, status?.label, status?.detail].filter(Boolean).join(', ');
    return (
        <View style={[styles.card, isSelected && SELECTED_CARD_STYLE]}>
            <Tappable aria-label={label} onPress={onPress} style={[styles.button, isLargeText && styles.fullWidth]}>
                {!isCompact && <IconCircle icon={isTv ? Tv : Cast} size={SIZES.target} />}
                <View style={styles.texts}>
                    <View style={styles.nameRow}>
                        <AppText variant="strong" numberOfLines={2} style={styles.name}>
                            {name}
                        </AppText>
                        {isTv && (
                            <AppText variant="iconLabel" color="accentText" style={styles.badge}>
                                {DEVICES_TEXT.tvBadge}
                            </AppText>
                        )}
                    </View>
                    <AppText variant="caption" color="secondaryText" numberOfLines={2}>
                        {[model, ip].filter(Boolean).join(' · ')}
                    </AppText>
                    {status && <StatusLine {...status} numberOfLines={2} />}
                </View>
                {accessory}
            </Tappable>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { ...CARD_STYLE, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
    button: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.medium,
        padding: SPACING.medium,
        paddingRight: SPACING.small,
    },
    fullWidth: { minWidth: '100%' },
    texts: { flex: 1, gap: 2 },
    nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    name: { flexShrink: 1 },
    badge: {
        flexShrink: 0,
        paddingHorizontal: 6,
        overflow: 'hidden',
        borderRadius: RADII.badge,
        backgroundColor: COLORS.selectedFill,
    },
});
