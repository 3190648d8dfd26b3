import { AppState } from 'react-native';

export const lifecycleMonitor = {
    subscribe(listener) {
        // 'inactive' is a system overlay on iOS, such as the permission prompt: the app is still in the foreground.
        AppState.addEventListener('change', (state) => {
            if (state === 'active' || state === 'background') listener({ isForeground: state === 'active' });
        });
    },
};
