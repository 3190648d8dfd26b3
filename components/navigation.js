import { router } from 'expo-router';

/** Closes the screens above the tabs, if any, and shows the tab at `path`. */
export function openTab(path) {
    if (router.canDismiss()) router.dismissTo(path);
    else router.replace(path);
}

/** Returns to the previous screen, or shows `fallbackPath` if there is none. */
export function closeScreen(fallbackPath) {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackPath);
}
