import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new `message` on phones, where `aria-live` is ignored (iOS) or lost to view flattening (Android). */
export function useAnnouncement(message) {
    useEffect(() => {
        if (message && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
