import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import Icon from './Icon.jsx';

/** Decoration, so it yields its width to large text. */
export default function IconCircle({ icon, size = 40 }) {
    if (useLayout().isLargeText) return null;
    return (
        <View style={[styles.circle, { width: size, height: size }]}>
            <Icon glyph={icon} size={size / 2} color="accentText" />
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill, backgroundColor: COLORS.fill },
});
