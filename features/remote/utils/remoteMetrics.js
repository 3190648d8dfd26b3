import { SIZES, SPACING, TEXT_VARIANTS } from '../../../constants/theme.js';

export const SHORTCUTS_HEIGHT = 62;
const TOGGLE_HEIGHT = 48;
const CAPTION_HEIGHT = 22;
const MAX_PAD_SIZE = 320;
const KEY_ROW_COUNT = 3;
const GAP_COUNT = 5;
// The longest banner message and its action at the default text size, and the banner's padding.
const BANNER = { textWidth: 440, actionWidth: 36, horizontalPadding: 40, verticalPadding: 10 };

// From the tallest layout to the shortest: the shortcuts go first, then the captions.
const TIERS = [
    { keySize: 68, hasShortcuts: true, hasCaptions: true, minPadSize: 290 },
    { keySize: 56, hasShortcuts: true, hasCaptions: true, minPadSize: 190 },
    { keySize: 48, hasShortcuts: true, hasCaptions: true, minPadSize: 175 },
    { keySize: 48, hasShortcuts: false, hasCaptions: true, minPadSize: 175 },
    { keySize: 48, hasShortcuts: false, hasCaptions: false, minPadSize: 175 },
    { keySize: SIZES.target, hasShortcuts: false, hasCaptions: false, minPadSize: 150 },
];

/** Returns the largest sizes at which Remote fits `layout` without scrolling. */
export function computeRemoteMetrics({ height, tabWidth, gutter, topInset, tabBottomInset, fontScale }) {
    const getLineHeight = ({ lineHeight, maxScale }) => lineHeight * Math.min(fontScale, maxScale);
    const titleHeight = getLineHeight(TEXT_VARIANTS.caption) + getLineHeight(TEXT_VARIANTS.title);
    const width = Math.min(tabWidth, SIZES.remoteWidth) - 2 * gutter;

    const bannerTextWidth = width - BANNER.horizontalPadding - BANNER.actionWidth * fontScale;
    const bannerLineCount = Math.ceil((BANNER.textWidth * fontScale) / bannerTextWidth);
    const bannerHeight = bannerLineCount * getLineHeight(TEXT_VARIANTS.control) + BANNER.verticalPadding;

    const candidates = TIERS.map((tier) => {
        const rockerWidth = Math.max(SIZES.target, tier.keySize - 4);
        const controlsHeight = TOGGLE_HEIGHT + (tier.hasShortcuts ? SPACING.small + SHORTCUTS_HEIGHT : 0);
        const toolbarHeight = Math.max(controlsHeight, bannerHeight);
        const keyRowsHeight = KEY_ROW_COUNT * (tier.keySize + (tier.hasCaptions ? CAPTION_HEIGHT : 0));
        const fixedHeight =
            Math.max(titleHeight, tier.keySize) + toolbarHeight + keyRowsHeight + GAP_COUNT * SPACING.small;
        const freeHeight = height - topInset - tabBottomInset - fixedHeight;
        const padSize = Math.floor(Math.min(freeHeight, width - 2 * (rockerWidth + SPACING.medium), MAX_PAD_SIZE));
        return { ...tier, rockerWidth, toolbarHeight, padSize };
    });
    const metrics = candidates.find(({ padSize, minPadSize }) => padSize >= minPadSize) ?? candidates.at(-1);
    return { ...metrics, padSize: Math.max(metrics.padSize, metrics.minPadSize) };
}
