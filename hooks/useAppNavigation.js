import { router } from 'expo-router';

const navigation = {
    /** Closes the screens above the tabs, if any, and shows the tab at `path`. */
    openTab: (path) => (router.canDismiss() ? router.dismissTo(path) : router.replace(path)),
    closeScreen: () => (router.canGoBack() ? router.back() : router.replace('/')),
};

export function useAppNavigation() {
    return navigation;
}
