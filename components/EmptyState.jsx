import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/theme.js';
import AppText from './AppText.jsx';
import IconCircle from './IconCircle.jsx';
import Spinner from './Spinner.jsx';

/** Without an `icon` it is a loading state. `children` are its buttons. */
export default function EmptyState({ icon, message, children }) {
    return (
        <View style={styles.container} aria-live="polite" collapsable={false}>
            {icon ? <IconCircle icon={icon} size={64} /> : <Spinner />}
            <AppText color="secondaryText" style={styles.message}>
                {message}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.large,
        padding: SPACING.large,
    },
    message: { width: '100%', maxWidth: SIZES.dialogWidth, textAlign: 'center' },
});
