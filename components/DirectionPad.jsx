import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { KEY_LABELS } from '../constants/messages.js';
import { COLORS, RADII } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import KeyButton from './KeyButton.jsx';
import KeyGradient from './KeyGradient.jsx';

// Four squares, rotated together by 45 degrees, make each direction's target its whole quadrant.
const QUADRANTS = [
    { deviceKey: 'Up', icon: ChevronUp, position: { top: 0, left: 0 } },
    { deviceKey: 'Right', icon: ChevronRight, position: { top: 0, right: 0 } },
    { deviceKey: 'Down', icon: ChevronDown, position: { bottom: 0, right: 0 } },
    { deviceKey: 'Left', icon: ChevronLeft, position: { bottom: 0, left: 0 } },
];

export default function DirectionPad({ size }) {
    return (
        <View style={[styles.disc, { width: size, height: size }]}>
            <KeyGradient />
            <View style={[StyleSheet.absoluteFill, styles.rotated]}>
                {QUADRANTS.map(({ deviceKey, icon, position }) => (
                    <KeyButton key={deviceKey} deviceKey={deviceKey} style={[styles.quadrant, position]}>
                        <View style={styles.upright}>
                            <Icon glyph={icon} size={28} />
                        </View>
                    </KeyButton>
                ))}
            </View>
            <KeyButton deviceKey="Select" style={styles.center}>
                <AppText variant="keyLabel">{KEY_LABELS.Select}</AppText>
            </KeyButton>
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADII.pill },
    rotated: { transform: [{ rotate: '45deg' }] },
    upright: { transform: [{ rotate: '-45deg' }] },
    quadrant: { position: 'absolute', width: '50%', height: '50%' },
    center: { width: '40%', height: '40%', borderRadius: RADII.pill, backgroundColor: COLORS.okKey },
});
