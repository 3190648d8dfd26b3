import { useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KEY_LABELS } from '../constants/messages.js';
import { COLORS, SIZES } from '../constants/theme.js';
import { useServices } from '../hooks/useServices.js';

const MAX_PRESS_DURATION_MS = 10 * 60 * 1000;
const MAX_PRESS_DISTANCE = 60;

// The gesture handler treats Enter and Space as a touch, so the click that they cause would double the key.
function preventKeyboardClick(event) {
    if (event.key === 'Enter' || event.key === ' ') event.preventDefault();
}

/** Screen readers activate a control without a touch, and each platform reports that differently. */
const getActivationProps = Platform.select({
    ios: (onActivate) => ({ onAccessibilityTap: onActivate }),
    android: (onActivate) => ({ accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: onActivate }),
    web: (onActivate) => ({
        onClick: ({ detail }) => detail === 0 && onActivate(),
        onKeyDown: preventKeyboardClick,
        onKeyUp: preventKeyboardClick,
    }),
});

/** A remote key. It uses a gesture handler because Pressable ignores a second finger, which would lose a key. */
export default function KeyButton({ deviceKey, style, children }) {
    const { keyInput } = useServices();
    const [isPressed, setIsPressed] = useState(false);

    const gesture = useMemo(
        () =>
            Gesture.Tap()
                .runOnJS(true)
                .maxDuration(MAX_PRESS_DURATION_MS)
                .maxDistance(MAX_PRESS_DISTANCE)
                .shouldCancelWhenOutside(false)
                .onBegin(() => {
                    keyInput.beginPress(deviceKey);
                    setIsPressed(true);
                })
                .onFinalize((_, isSuccess) => {
                    keyInput.endPress(deviceKey, { isCancelled: !isSuccess });
                    setIsPressed(false);
                }),
        [keyInput, deviceKey],
    );

    useEffect(() => () => keyInput.endPress(deviceKey, { isCancelled: true }), [keyInput, deviceKey]);

    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                role="button"
                aria-label={KEY_LABELS[deviceKey]}
                style={[styles.key, style]}
                {...getActivationProps(() => keyInput.pressKey(deviceKey))}
            >
                {children}
                <View style={[StyleSheet.absoluteFill, styles.overlay, isPressed && styles.pressed]} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    key: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: SIZES.target,
        minHeight: SIZES.target,
        overflow: 'hidden',
        cursor: 'pointer',
    },
    // Always mounted, so that a press changes a color and causes no layout.
    overlay: { pointerEvents: 'none' },
    pressed: { backgroundColor: COLORS.pressedFill },
});
