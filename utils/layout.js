import { SIZES, SPACING } from '../constants/theme.js';

const MAX_FONT_SCALE = 2;
const LARGE_TEXT_SCALE = 1.3;
const COMPACT_WIDTH = 360;
const COMPACT_HEIGHT = 640;
const COLUMN_BREAKPOINTS = [600, 1000];

/** Derives the values that adapt one set of screens to the window and the system text size. */
export function computeLayout({ width, height, insets, fontScale }) {
    const isTablet = Math.min(width, height) >= SIZES.tabletShortSide;
    const isCompact = width < COMPACT_WIDTH || height < COMPACT_HEIGHT;
    const edgeSpacing = isCompact ? SPACING.small : SPACING.gutter;
    const bottomInset = Math.max(insets.bottom, edgeSpacing);
    return {
        height,
        insets,
        isTablet,
        isCompact,
        fontScale: Math.min(fontScale, MAX_FONT_SCALE),
        isLargeText: fontScale > LARGE_TEXT_SCALE,
        gutter: isCompact ? SPACING.medium : SPACING.gutter,
        topInset: Math.max(insets.top + SPACING.tiny, edgeSpacing),
        bottomInset,
        tabWidth: width - (isTablet ? SIZES.sidebarWidth : 0),
        tabBottomInset: bottomInset + (isTablet ? 0 : SIZES.tabBarHeight + SPACING.small),
        columnCount: 2 + COLUMN_BREAKPOINTS.filter((breakpoint) => width >= breakpoint).length,
    };
}
