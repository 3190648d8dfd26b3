import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.jsx';
import Banner from '../../../components/Banner.jsx';
import Icon from '../../../components/Icon.jsx';
import Spinner from '../../../components/Spinner.jsx';
import { HELP_TEXT } from '../../../constants/helpMessages.js';
import { CARD_STYLE, SPACING } from '../../../constants/theme.js';
import { getErrorMessage } from '../../../utils/errorMessages.js';

const RESULT_ICONS = {
    passed: <Icon glyph={CircleCheck} color="success" />,
    failed: <Icon glyph={CircleX} color="errorText" />,
    running: <Spinner />,
    skipped: <Icon glyph={CircleDashed} color="secondaryText" />,
};

export default function DiagnosisResults({ isRunning, passedCount, errorCode, deviceName }) {
    function getResult(checkIndex) {
        if (checkIndex !== passedCount) return checkIndex < passedCount ? 'passed' : 'skipped';
        return isRunning ? 'running' : 'failed';
    }

    if (!isRunning && !errorCode && passedCount === 0) return null;
    return (
        <>
            <View role="list" style={styles.card}>
                {HELP_TEXT.checks.map((label, index) => (
                    <View key={label} accessible role="listitem" style={styles.row}>
                        {RESULT_ICONS[getResult(index)]}
                        <AppText style={styles.label}>{label}</AppText>
                        <AppText variant="caption" color="secondaryText">
                            {HELP_TEXT.checkResults[getResult(index)]}
                        </AppText>
                    </View>
                ))}
            </View>
            {errorCode && <Banner tone="error" message={getErrorMessage(errorCode)} />}
            {!errorCode && !isRunning && (
                <Banner tone="success" icon={CircleCheck} message={HELP_TEXT.formatSuccess(deviceName)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    card: { ...CARD_STYLE, gap: SPACING.medium, padding: SPACING.medium },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: SPACING.small,
    },
    label: { flexGrow: 1 },
});
