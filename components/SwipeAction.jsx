import { useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from '../constants/theme.js';

const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 30;
const DRAG_RESISTANCE = 0.5;

/** Calls `onSwipe` after a horizontal swipe in either direction. `children` is a function of `{ isSwiping }`. */
export default function SwipeAction({ onSwipe, children }) {
    const offset = useSharedValue(0);
    const [isSwiping, setIsSwiping] = useState(false);
    const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
    const gesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => setIsSwiping(true))
        .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RESISTANCE))
        .onEnd(({ translationX }, isSuccess) => isSuccess && Math.abs(translationX) >= TRIGGER_DISTANCE && onSwipe())
        .onFinalize(() => {
            offset.set(withTiming(0, { duration: MOTION.fadeDurationMs }));
            // A browser sends a click right after a mouse drag ends.
            setTimeout(() => setIsSwiping(false));
        });
    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <Animated.View style={animatedStyle}>{children({ isSwiping })}</Animated.View>
        </GestureDetector>
    );
}
