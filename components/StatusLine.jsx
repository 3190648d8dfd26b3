import { StyleSheet, Text, View } from 'react-native';
import { RADII, TONES } from '../constants/theme.js';
import AppText from './AppText.jsx';

/** A status dot with its word, so that color is never the only signal. */
export default function StatusLine({ tone, label, detail, numberOfLines = 1, ...props }) {
    return (
        <View style={styles.line} {...props}>
            <View style={[styles.dot, { backgroundColor: TONES[tone].color }]} />
            <AppText variant="caption" color="secondaryText" numberOfLines={numberOfLines} style={styles.text}>
                <Text>{label}</Text>
                {detail ? ` · ${detail}` : null}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    dot: { width: 8, height: 8, borderRadius: RADII.pill },
    text: { flexShrink: 1 },
});
