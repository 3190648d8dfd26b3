import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../constants/theme.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';

export default function IconButton({ label, icon, isFilled, onPress }) {
    return (
        <Tappable aria-label={label} onPress={onPress} style={[styles.button, isFilled && styles.filled]}>
            <Icon glyph={icon} color={isFilled ? 'text' : 'secondaryText'} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
    filled: { backgroundColor: COLORS.fill },
});
