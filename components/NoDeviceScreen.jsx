import { router } from 'expo-router';
import Tv from 'lucide-react-native/icons/tv';
import { COMMON_TEXT } from '../constants/messages.js';
import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import Screen from './Screen.jsx';
import ScreenBody from './ScreenBody.jsx';
import ScreenHeader from './ScreenHeader.jsx';

/** Replaces a screen that needs a selected device. */
export default function NoDeviceScreen({ title }) {
    return (
        <Screen>
            <ScreenHeader title={title} />
            <ScreenBody isTab>
                <EmptyState icon={Tv} message={COMMON_TEXT.noDevice}>
                    <Button label={COMMON_TEXT.chooseDevice} isPrimary onPress={() => router.navigate('/devices')} />
                </EmptyState>
            </ScreenBody>
        </Screen>
    );
}
