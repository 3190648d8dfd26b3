import { SPACING } from '../constants/theme.js';
import { useLayout } from './useLayout.js';

/** Props for a screen's scroll view or list: gutters, and content that ends above the tab bar or the home bar. */
export function useScrollProps({ isTab = false, gap = SPACING.medium } = {}) {
    const { gutter, bottomInset, tabBottomInset } = useLayout();
    const paddingBottom = isTab ? tabBottomInset : bottomInset;
    return {
        keyboardShouldPersistTaps: 'handled',
        automaticallyAdjustKeyboardInsets: true,
        contentContainerStyle: { flexGrow: 1, gap, paddingHorizontal: gutter, paddingBottom },
    };
}
