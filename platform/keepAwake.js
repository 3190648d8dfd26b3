import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const LOCK_TAG = 'remote';

export const keepAwake = {
    // Both calls reject while Android has no current activity, when there is no screen to keep awake.
    setEnabled: (isEnabled) =>
        Promise.allSettled([isEnabled ? activateKeepAwakeAsync(LOCK_TAG) : deactivateKeepAwake(LOCK_TAG)]),
};
