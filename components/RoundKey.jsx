import { StyleSheet, View } from 'react-native';
import { KEY_CAPTIONS } from '../constants/messages.js';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import KeyButton from './KeyButton.jsx';
import Tappable from './Tappable.jsx';

const CAPTION_WIDTH = 92;

/** A round key that sends `deviceKey`, or, given `label` and `onPress` instead, opens something on the phone. */
export default function RoundKey({ deviceKey, label, onPress, icon, size, hasCaption, style, children }) {
    const circleStyle = [styles.circle, { width: size, height: size }, style];
    const content = children ?? <Icon glyph={icon} size={SIZES.keyIcon} />;
    return (
        <View style={[styles.container, { width: size }]}>
            {deviceKey ? (
                <KeyButton deviceKey={deviceKey} style={circleStyle}>
                    {content}
                </KeyButton>
            ) : (
                <Tappable aria-label={label} onPress={onPress} style={circleStyle}>
                    {content}
                </Tappable>
            )}
            {hasCaption && (
                <AppText
                    variant="iconLabel"
                    color="secondaryText"
                    aria-hidden
                    selectable={false}
                    style={styles.caption}
                >
                    {label ?? KEY_CAPTIONS[deviceKey]}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', gap: SPACING.tiny },
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill, backgroundColor: COLORS.fill },
    caption: { width: CAPTION_WIDTH, textAlign: 'center' },
});
