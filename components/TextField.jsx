import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { COMMON_TEXT } from '../constants/messages.js';
import { CARD_STYLE, COLORS, RADII, SPACING } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useTextStyle } from '../hooks/useTextStyle.js';
import { getErrorMessage } from '../utils/errorMessages.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';

export default function TextField({ label, icon, isClearable, errorCode, ...inputProps }) {
    const [isFocused, setIsFocused] = useState(false);
    const { fontFamily, fontSize } = useTextStyle('input');
    const errorMessage = errorCode ? getErrorMessage(errorCode) : null;
    useAnnouncement(errorMessage);
    return (
        <View style={styles.container}>
            <View style={[styles.field, isFocused && styles.focused, errorMessage && styles.invalid]}>
                {icon && <Icon glyph={icon} size={18} color="secondaryText" />}
                <TextInput
                    aria-label={label}
                    allowFontScaling={false}
                    autoCapitalize="none"
                    autoComplete="off"
                    autoCorrect={false}
                    spellCheck={false}
                    // The default iOS keyboard turns quotes and dashes into typographic ones, which corrupts passwords.
                    keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
                    keyboardAppearance="dark"
                    placeholderTextColor={COLORS.secondaryText}
                    selectionColor={COLORS.accent}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={[styles.input, { fontFamily, fontSize }]}
                    {...inputProps}
                />
                {isClearable && inputProps.value !== '' && (
                    <IconButton label={COMMON_TEXT.clearText} icon={X} onPress={() => inputProps.onChangeText('')} />
                )}
            </View>
            {errorMessage && (
                <AppText variant="caption" color="errorText" role="alert" aria-live="polite">
                    {errorMessage}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: SPACING.small },
    field: {
        ...CARD_STYLE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.small,
        paddingLeft: SPACING.large,
        paddingRight: SPACING.tiny,
        borderRadius: RADII.sheet,
    },
    focused: { borderColor: COLORS.accentText },
    invalid: { borderColor: COLORS.errorText },
    // The field's border shows the focus, in place of the browser's outline.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        paddingVertical: SPACING.small,
        color: COLORS.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
