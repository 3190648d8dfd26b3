import { Linking, Platform } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Button from '../../../components/Button.jsx';
import { HELP_STEPS, HELP_TEXT } from '../../../constants/helpMessages.js';
import StepCard from './StepCard.jsx';

export default function HelpStep({ step, isHighlighted }) {
    // No API reports iOS's Local Network permission, and a refusal looks like a device that does not answer.
    const mayLackPermission =
        Platform.OS === 'ios' && (step.id === 'network' || (step.id === 'reboot' && isHighlighted));
    return (
        <StepCard
            number={HELP_STEPS.indexOf(step) + 1}
            title={step.title}
            body={step.body}
            isHighlighted={isHighlighted}
        >
            {mayLackPermission && (
                <>
                    <AppText color="secondaryText">{HELP_TEXT.localNetworkPermission}</AppText>
                    <Button label={HELP_TEXT.openPhoneSettings} isSmall onPress={() => Linking.openSettings()} />
                </>
            )}
        </StepCard>
    );
}
