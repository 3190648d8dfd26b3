import Pointer from 'lucide-react-native/icons/pointer';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../../components/AppText.jsx';
import Icon from '../../../components/Icon.jsx';
import { KEY_LABELS, REMOTE_TEXT } from '../../../constants/messages.js';
import { COLORS, RADII, SPACING } from '../../../constants/theme.js';
import { useServices } from '../../../hooks/useServices.js';
import { createSwipeTracker } from '../utils/swipeTracker.js';

const ACCESSIBILITY_ACTIONS = ['Up', 'Down', 'Left', 'Right', 'Select'].map((name) => ({
    name,
    label: KEY_LABELS[name],
}));

function createTouchpadGesture(pressKey) {
    const tracker = createSwipeTracker(pressKey);
    const createTap = (key) =>
        Gesture.Tap()
            .runOnJS(true)
            .onStart(() => pressKey(key));
    return Gesture.Race(
        Gesture.Pan()
            .runOnJS(true)
            .maxPointers(1)
            .onBegin(tracker.beginSwipe)
            .onStart(tracker.updateSwipe)
            .onUpdate(tracker.updateSwipe),
        Gesture.LongPress()
            .runOnJS(true)
            .onStart(() => pressKey('Info')),
        // Without maxDelay(1), a one-finger tap waits 500 ms for the two-finger tap to fail.
        Gesture.Exclusive(createTap('Back').minPointers(2).maxDelay(1), createTap('Select')),
    );
}

export default function Touchpad({ minHeight }) {
    const { pressKey } = useServices().keyInput;
    const gesture = useMemo(() => createTouchpadGesture(pressKey), [pressKey]);
    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                role="group"
                aria-label={REMOTE_TEXT.touchSurface}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={({ nativeEvent }) => pressKey(nativeEvent.actionName)}
                style={[styles.surface, { minHeight }]}
            >
                <Icon glyph={Pointer} size={28} color="secondaryText" />
                <AppText variant="iconLabel" color="secondaryText" style={styles.hints}>
                    {REMOTE_TEXT.touchpadHints.join('\n')}
                </AppText>
            </View>
        </GestureDetector>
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
    },
    hints: { textAlign: 'center' },
});
