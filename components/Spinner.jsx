import Hourglass from 'lucide-react-native/icons/hourglass';
import { ActivityIndicator } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { COLORS } from '../constants/theme.js';
import Icon from './Icon.jsx';

/** Always accompanies a text that says what is in progress. */
export default function Spinner() {
    if (useReducedMotion()) return <Icon glyph={Hourglass} color="accentText" />;
    return <ActivityIndicator color={COLORS.accentText} aria-hidden />;
}
