import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new `message` with VoiceOver, which ignores the `aria-live` that Android and browsers follow. */
export function useAnnouncement(message) {
    useEffect(() => {
        if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
