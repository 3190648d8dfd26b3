import { Text } from 'react-native';
import { COLORS } from '../constants/theme.js';
import { useTextStyle } from '../hooks/useTextStyle.js';

/** `variant` is a key of TEXT_VARIANTS and `color` a key of COLORS. */
export default function AppText({ variant = 'body', color = 'text', style, ...props }) {
    return (
        <Text allowFontScaling={false} style={[useTextStyle(variant), { color: COLORS[color] }, style]} {...props} />
    );
}
