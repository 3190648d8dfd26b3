import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import { lifecycleMonitor } from './lifecycleMonitor.js';

// Android's large-screen breakpoint. It includes the iPad mini.
const MIN_ROTATABLE_SHORT_SIDE = 600;

/** Locks phones to portrait and lets tablets rotate. */
export function restrictOrientation() {
    const { width, height } = Dimensions.get('screen');
    if (Math.min(width, height) >= MIN_ROTATABLE_SHORT_SIDE) return;
    lockAsync(OrientationLock.PORTRAIT_UP);
    // Android drops the lock when it recreates the activity, for example after a font size change.
    lifecycleMonitor.subscribe(({ isForeground }) => isForeground && lockAsync(OrientationLock.PORTRAIT_UP));
}
