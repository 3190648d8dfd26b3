import X from 'lucide-react-native/icons/x';
import { COMMON_TEXT } from '../constants/messages.js';
import { useAppNavigation } from '../hooks/useAppNavigation.js';
import IconButton from './IconButton.jsx';

export default function CloseButton({ onPress }) {
    const { closeScreen } = useAppNavigation();
    return <IconButton label={COMMON_TEXT.close} icon={X} isFilled onPress={onPress ?? closeScreen} />;
}
