import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme.js';

/** Buttons that share a row, and wrap when large text needs the width. */
export default function ButtonRow({ children }) {
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => (
                <View style={styles.cell}>{child}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
    cell: { flexGrow: 1, maxWidth: '100%' },
});
