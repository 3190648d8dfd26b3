import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const EFFECTS = {
    light: () => impactAsync(ImpactFeedbackStyle.Light),
    medium: () => impactAsync(ImpactFeedbackStyle.Medium),
    error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics = {
    // A tablet may have no vibration motor, and the key must work without one.
    playFeedback: (style) => Promise.allSettled([EFFECTS[style]()]),
};
