import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import AppText from './AppText.jsx';

export default function SectionTitle({ children }) {
    return (
        <AppText variant="caption" color="secondaryText" role="heading" aria-level={2} style={styles.title}>
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    title: { marginTop: SPACING.small, letterSpacing: 0.6, textTransform: 'uppercase' },
});
