import AsyncStorage from '@react-native-async-storage/async-storage';
import { keepAwake } from '../../platform/keepAwake.js';
import { lifecycleMonitor } from '../../platform/lifecycleMonitor.js';
import { browserFileStorage } from './browserFileStorage.js';
import { createFakeAnalytics } from './fakeAnalytics.js';
import { createRelayAdapters } from './relayAdapters.js';

const DEFAULT_FONT_SIZE = 16;

export function createDevAdapters(relay) {
    return {
        ...createRelayAdapters(relay),
        lifecycleMonitor,
        keyValueStorage: AsyncStorage,
        fileStorage: browserFileStorage,
        haptics: { playFeedback: () => {} },
        keepAwake,
        // The browser's font size setting stands in for the phone's text size.
        getFontScale: () => parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
        analytics: createFakeAnalytics(),
    };
}
