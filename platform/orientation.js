import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

// Android's large-screen breakpoint. It includes the iPad mini.
const MIN_ROTATABLE_SHORT_SIDE = 600;

/** Locks phones to portrait and lets tablets rotate. */
export async function restrictOrientation() {
    const { width, height } = Dimensions.get('screen');
    if (Math.min(width, height) < MIN_ROTATABLE_SHORT_SIDE) await lockAsync(OrientationLock.PORTRAIT_UP);
}
