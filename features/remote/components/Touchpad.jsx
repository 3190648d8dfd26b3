import Pointer from 'lucide-react-native/icons/pointer';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Icon from '../../../components/Icon.jsx';
import { KEY_LABELS, REMOTE_TEXT } from '../../../constants/messages.js';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';
import { useServices } from '../../../hooks/useServices.js';
import { createTouchpadRecognizer } from '../utils/touchpadRecognizer.js';

const ACCESSIBILITY_ACTIONS = ['Up', 'Down', 'Left', 'Right', 'Select'].map((name) => ({
    name,
    label: KEY_LABELS[name],
}));

/** Uses responder events: a gesture-handler pan omits the movement that leaves the view, which loses a key. */
export default function Touchpad({ minHeight }) {
    const { pressKey } = useServices().keyInput;
    const recognizer = useMemo(() => createTouchpadRecognizer(pressKey), [pressKey]);
    useEffect(() => recognizer.cancelTouch, [recognizer]);
    return (
        <View
            accessible
            role="group"
            aria-label={REMOTE_TEXT.touchSurface}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => pressKey(nativeEvent.actionName)}
            onStartShouldSetResponder={() => true}
            // Returning true stops an enclosing scroll view from taking the touch on Android.
            onResponderGrant={() => true}
            onResponderTerminationRequest={() => false}
            onResponderStart={({ nativeEvent }) => recognizer.beginTouch(nativeEvent.changedTouches)}
            onResponderMove={({ nativeEvent }) => recognizer.moveTouch(nativeEvent.changedTouches)}
            onResponderRelease={({ nativeEvent }) => recognizer.endTouch(nativeEvent.changedTouches)}
            onResponderTerminate={recognizer.cancelTouch}
            style={[styles.surface, { minHeight }]}
        >
            <Icon glyph={Pointer} size={28} color="secondaryText" />
            <AppText variant="iconLabel" color="secondaryText" style={styles.hints}>
                {REMOTE_TEXT.touchpadHints.join('\n')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    surface: {
        flex: 1,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.medium,
        marginHorizontal: SPACING.small,
        borderRadius: RADII.sheet,
        borderWidth: 1,
        borderColor: COLORS.strongBorder,
        backgroundColor: COLORS.fill,
        touchAction: 'none',
        userSelect: 'none',
    },
    hints: { textAlign: 'center' },
});
