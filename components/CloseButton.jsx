import X from 'lucide-react-native/icons/x';
import { COMMON_TEXT } from '../constants/messages.js';
import IconButton from './IconButton.jsx';
import { closeScreen } from './navigation.js';

export default function CloseButton({ onPress = () => closeScreen('/') }) {
    return <IconButton label={COMMON_TEXT.close} icon={X} isFilled onPress={onPress} />;
}
