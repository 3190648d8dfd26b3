import { StyleSheet } from 'react-native';
import { COLORS, OPACITY, RADII, SIZES, SPACING } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';

export default function Button({ label, icon, isPrimary, isSmall, color = 'text', style, ...props }) {
    return (
        <Tappable
            aria-label={label}
            style={[
                styles.button,
                isSmall && styles.small,
                isPrimary && styles.primary,
                props.disabled && styles.disabled,
                style,
            ]}
            {...props}
        >
            {icon && <Icon glyph={icon} size={18} color={color} />}
            <AppText variant={isSmall ? 'control' : 'strong'} color={color} style={styles.label}>
                {label}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.small,
        maxWidth: '100%',
        minHeight: 50,
        paddingHorizontal: SPACING.large,
        paddingVertical: SPACING.tiny,
        borderRadius: RADII.pill,
        backgroundColor: COLORS.fill,
    },
    small: { minHeight: SIZES.target, paddingHorizontal: SPACING.medium },
    primary: { backgroundColor: COLORS.accent },
    disabled: { opacity: OPACITY.disabled },
    label: { flexShrink: 1, textAlign: 'center' },
});
