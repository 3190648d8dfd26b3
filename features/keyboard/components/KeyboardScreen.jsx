import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Delete from 'lucide-react-native/icons/delete';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import Button from '../../../components/Button.jsx';
import ButtonRow from '../../../components/ButtonRow.jsx';
import CloseButton from '../../../components/CloseButton.jsx';
import NoDeviceScreen from '../../../components/NoDeviceScreen.jsx';
import Screen from '../../../components/Screen.jsx';
import ScreenBody from '../../../components/ScreenBody.jsx';
import ScreenHeader from '../../../components/ScreenHeader.jsx';
import SwitchRow from '../../../components/SwitchRow.jsx';
import TextField from '../../../components/TextField.jsx';
import { KEYBOARD_TEXT } from '../../../constants/messages.js';
import { useSelectedDevice } from '../../../hooks/useSelectedDevice.js';
import { useServices } from '../../../hooks/useServices.js';
import SendStatus from './SendStatus.jsx';

export default function KeyboardScreen() {
    const { textSync, feedback } = useServices();
    const { text, isBuffered, errorCode } = useStore(
        textSync.store,
        useShallow(({ progress, ...state }) => state),
    );
    const [isHidden, setIsHidden] = useState(false);
    const inputRef = useRef(null);
    // This type stops Android keyboards from composing and learning words. secureTextEntry overwrites the same native
    // flags, so one field never gets both props.
    const isVisiblePassword = Platform.OS === 'android' && !isHidden;
    useEffect(() => textSync.resetField, [textSync]);

    function runAction(action, value) {
        action(value);
        feedback.playHaptic('light');
        inputRef.current.focus();
    }

    if (!useSelectedDevice()) return <NoDeviceScreen title={KEYBOARD_TEXT.title} />;
    return (
        <Screen>
            <ScreenHeader title={KEYBOARD_TEXT.title}>
                <CloseButton />
            </ScreenHeader>
            <ScreenBody keyboardShouldPersistTaps="always">
                <TextField
                    key={isVisiblePassword}
                    ref={inputRef}
                    autoFocus
                    label={KEYBOARD_TEXT.field}
                    placeholder={KEYBOARD_TEXT.placeholder}
                    value={text}
                    errorCode={errorCode === 'textTooLong' ? errorCode : null}
                    {...(isVisiblePassword ? { keyboardType: 'visible-password' } : { secureTextEntry: isHidden })}
                    smartInsertDelete={false}
                    enterKeyHint="send"
                    blurOnSubmit={false}
                    onChangeText={textSync.setText}
                    onKeyPress={({ nativeEvent }) =>
                        nativeEvent.key === 'Backspace' && text === '' && textSync.deleteCharacter()
                    }
                    onSubmitEditing={textSync.submitText}
                />
                <ButtonRow>
                    <Button
                        label={KEYBOARD_TEXT.backspace}
                        icon={Delete}
                        onPress={() => runAction(textSync.deleteCharacter)}
                    />
                    <Button
                        label={isBuffered ? KEYBOARD_TEXT.send : KEYBOARD_TEXT.enter}
                        icon={CornerDownLeft}
                        isPrimary
                        disabled={errorCode !== null}
                        onPress={() => runAction(textSync.submitText)}
                    />
                </ButtonRow>
                <SendStatus onRetype={() => runAction(textSync.retypeText)} />
                <SwitchRow
                    icon={EyeOff}
                    label={KEYBOARD_TEXT.hide}
                    hint={KEYBOARD_TEXT.hideHint}
                    value={isHidden}
                    onChange={(value) => runAction(setIsHidden, value)}
                />
                <SwitchRow
                    icon={Send}
                    label={KEYBOARD_TEXT.sendAll}
                    hint={KEYBOARD_TEXT.sendAllHint}
                    value={isBuffered}
                    onChange={(value) => runAction(textSync.setBuffered, value)}
                />
            </ScreenBody>
        </Screen>
    );
}
