import { StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../constants/theme.js';

/** A decorative Lucide icon. `color` is a key of COLORS. */
export default function Icon({ glyph: Glyph, size = SIZES.rowIcon, color = 'text' }) {
    return <Glyph size={size} color={COLORS[color]} style={styles.icon} aria-hidden />;
}

const styles = StyleSheet.create({
    icon: { flexShrink: 0, pointerEvents: 'none', position: 'relative' },
});
