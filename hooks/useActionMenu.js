import { useActionSheet } from '@expo/react-native-action-sheet';
import { COMMON_TEXT } from '../constants/messages.js';
import { COLORS, FONTS, RADII, SIZES, SPACING } from '../constants/theme.js';
import { useLayout } from './useLayout.js';

/** Returns `showActionMenu({ title, message, actions })`, where an action is `{ label, onSelect, isDestructive }`. */
export function useActionMenu() {
    const { showActionSheetWithOptions } = useActionSheet();
    const { insets } = useLayout();

    return function showActionMenu({ title, message, actions }) {
        const options = {
            title,
            message,
            options: [...actions.map(({ label }) => label), COMMON_TEXT.cancel],
            cancelButtonIndex: actions.length,
            destructiveButtonIndex: actions.findIndex(({ isDestructive }) => isDestructive),
            userInterfaceStyle: 'dark',
            destructiveColor: COLORS.errorText,
            textStyle: { color: COLORS.text, fontFamily: FONTS.regular },
            titleTextStyle: { color: COLORS.text, fontFamily: FONTS.semibold, maxWidth: '100%' },
            messageTextStyle: { color: COLORS.secondaryText, fontFamily: FONTS.regular },
            containerStyle: {
                alignSelf: 'center',
                width: '100%',
                maxWidth: SIZES.contentWidth,
                backgroundColor: COLORS.raisedSurface,
                borderTopLeftRadius: RADII.sheet,
                borderTopRightRadius: RADII.sheet,
                paddingHorizontal: SPACING.small,
                paddingBottom: insets.bottom + SPACING.small,
            },
        };
        showActionSheetWithOptions(options, (index) => actions[index]?.onSelect());
    };
}
