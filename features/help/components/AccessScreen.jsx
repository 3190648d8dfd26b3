import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import Banner from '../../../components/Banner.jsx';
import CloseButton from '../../../components/CloseButton.jsx';
import ConnectionBanner from '../../../components/ConnectionBanner.jsx';
import Screen from '../../../components/Screen.jsx';
import ScreenBody from '../../../components/ScreenBody.jsx';
import ScreenHeader from '../../../components/ScreenHeader.jsx';
import { ACCESS_TEXT } from '../../../constants/helpMessages.js';
import { openTab } from '../../../components/navigation.js';
import { useConnectionState } from '../../../hooks/useConnectionState.js';
import StepCard from './StepCard.jsx';

/** Guides the user through the device's network access setting, and opens Remote once keys are accepted. */
export default function AccessScreen() {
    const isConnected = useConnectionState().status === 'connected';

    useFocusEffect(
        useCallback(() => {
            if (isConnected) openTab('/remote');
        }, [isConnected]),
    );

    return (
        <Screen>
            <ScreenHeader title={ACCESS_TEXT.title}>
                <CloseButton />
            </ScreenHeader>
            <ScreenBody>
                <ConnectionBanner detail={null} />
                <StepCard number={1} title={ACCESS_TEXT.getRemote} body={ACCESS_TEXT.getRemoteHint} />
                <StepCard number={2} title={ACCESS_TEXT.openMenu} body={ACCESS_TEXT.menuPath} isHighlighted />
                <StepCard number={3} title={ACCESS_TEXT.chooseEnabled} body={ACCESS_TEXT.chooseEnabledHint} />
                <Banner tone="info" message={ACCESS_TEXT.waiting} />
            </ScreenBody>
        </Screen>
    );
}
