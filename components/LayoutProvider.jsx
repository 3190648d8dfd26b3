import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/theme.js';
import { LayoutContext } from '../hooks/useLayout.js';
import { useServices } from '../hooks/useServices.js';
import { computeLayout } from '../utils/layout.js';

/** The root view. It measures itself, since the app need not fill the window. */
export default function LayoutProvider({ children }) {
    const windowSize = useWindowDimensions();
    const [measuredSize, setMeasuredSize] = useState(null);
    const { width, height } = measuredSize ?? windowSize;
    const insets = useSafeAreaInsets();
    const fontScale = useServices().getFontScale();
    const layout = useMemo(
        () => computeLayout({ width, height, insets, fontScale }),
        [width, height, insets, fontScale],
    );
    return (
        <GestureHandlerRootView style={styles.root} onLayout={({ nativeEvent }) => setMeasuredSize(nativeEvent.layout)}>
            <LayoutContext value={layout}>{children}</LayoutContext>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: COLORS.background },
});
