import { TEXT_VARIANTS } from '../constants/theme.js';
import { useLayout } from './useLayout.js';

/** Applies the system text size in JavaScript, so that the phone and the preview lay out large text alike. */
export function useTextStyle(variant) {
    const { fontFamily, fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
    const scale = Math.min(useLayout().fontScale, maxScale);
    return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
