import AsyncStorage from '@react-native-async-storage/async-storage';
import { PixelRatio } from 'react-native';
import { fileStorage } from './fileStorage.js';
import { haptics } from './haptics.js';
import { sendHttpRequest } from './http.js';
import { keepAwake } from './keepAwake.js';
import { lifecycleMonitor } from './lifecycleMonitor.js';
import { networkMonitor } from './networkMonitor.js';
import { createUdpSocket } from './udp.js';

export function createNativeAdapters() {
    return {
        httpAdapter: sendHttpRequest,
        createUdpSocket,
        networkMonitor,
        lifecycleMonitor,
        keyValueStorage: AsyncStorage,
        fileStorage,
        haptics,
        keepAwake,
        getFontScale: () => PixelRatio.getFontScale(),
        // The release has no analytics backend.
        analytics: { track: () => {} },
    };
}
