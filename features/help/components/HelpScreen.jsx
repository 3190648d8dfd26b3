import Activity from 'lucide-react-native/icons/activity';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import Button from '../../../components/Button.jsx';
import CloseButton from '../../../components/CloseButton.jsx';
import Screen from '../../../components/Screen.jsx';
import ScreenBody from '../../../components/ScreenBody.jsx';
import ScreenHeader from '../../../components/ScreenHeader.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import { HELP_STEPS, HELP_TEXT } from '../../../constants/helpMessages.js';
import { useConnectionState } from '../../../hooks/useConnectionState.js';
import { useServices } from '../../../hooks/useServices.js';
import DiagnosisResults from './DiagnosisResults.jsx';
import HelpStep from './HelpStep.jsx';

export default function HelpScreen() {
    const { diagnosis } = useServices();
    const results = useStore(diagnosis.store);
    const { status } = useConnectionState();
    // A denial has one known cause, so its advice comes first without a test.
    const errorCode = results.errorCode ?? (status === 'denied' ? 'denied' : null);
    const suggestedStep = HELP_STEPS.find(({ errorCodes }) => errorCodes.includes(errorCode));
    useEffect(() => diagnosis.resetDiagnosis, [diagnosis]);

    return (
        <Screen>
            <ScreenHeader title={HELP_TEXT.title} subtitle={HELP_TEXT.subtitle}>
                <CloseButton />
            </ScreenHeader>
            <ScreenBody>
                <Button label={HELP_TEXT.testConnection} icon={Activity} isPrimary onPress={diagnosis.runDiagnosis} />
                <DiagnosisResults {...results} />
                {suggestedStep && <SectionTitle>{HELP_TEXT.suggestedStep}</SectionTitle>}
                {suggestedStep && <HelpStep step={suggestedStep} isHighlighted />}
                <SectionTitle>{HELP_TEXT.steps}</SectionTitle>
                {HELP_STEPS.filter((step) => step !== suggestedStep).map((step) => (
                    <HelpStep key={step.id} step={step} />
                ))}
            </ScreenBody>
        </Screen>
    );
}
