import { useStore } from 'zustand';
import AppText from '../../../components/AppText.jsx';
import Banner from '../../../components/Banner.jsx';
import Button from '../../../components/Button.jsx';
import ConnectionBanner from '../../../components/ConnectionBanner.jsx';
import { COMMON_TEXT, KEYBOARD_TEXT } from '../../../constants/messages.js';
import { useServices } from '../../../hooks/useServices.js';
import { getErrorMessage } from '../../../utils/errorMessages.js';

export default function SendStatus({ onRetype }) {
    const { textSync } = useServices();
    const progress = useStore(textSync.store, (state) => state.progress);
    const isInterrupted = useStore(textSync.store, ({ errorCode }) => errorCode === 'textInterrupted');
    return (
        <>
            {progress !== null && (
                <Banner
                    tone="info"
                    message={KEYBOARD_TEXT.sending}
                    action={{ label: COMMON_TEXT.cancel, onPress: textSync.stopSending }}
                >
                    <AppText variant="control" color="secondaryText" aria-live="off">
                        {Math.round(progress * 100)}%
                    </AppText>
                </Banner>
            )}
            {isInterrupted && <Banner tone="error" message={getErrorMessage('textInterrupted')} />}
            {isInterrupted && <Button label={KEYBOARD_TEXT.retype} isPrimary onPress={onRetype} />}
            <ConnectionBanner />
            <AppText variant="caption" color="secondaryText">
                {KEYBOARD_TEXT.hint}
            </AppText>
        </>
    );
}
