import { Pressable, StyleSheet } from 'react-native';
import { OPACITY, SIZES } from '../constants/theme.js';

/** The base of all controls: a minimum target size and pressed feedback. `isSelected` marks a toggle button. */
export default function Tappable({ style, isSelected, ...props }) {
    return (
        <Pressable
            role="button"
            aria-pressed={isSelected}
            accessibilityState={{ selected: isSelected }}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: SIZES.target, minHeight: SIZES.target },
    pressed: { opacity: OPACITY.pressed },
});
