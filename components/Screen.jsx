import { useIsFocused } from 'expo-router';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { COLORS, SIZES } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import HeaderGlow from './HeaderGlow.jsx';

export default function Screen({ maxWidth = SIZES.contentWidth, children, ...props }) {
    const { isTablet, topInset } = useLayout();
    const isFocused = useIsFocused();
    return (
        <View style={[styles.screen, !isFocused && styles.unfocused]} {...props}>
            {!isTablet && <HeaderGlow />}
            {/* Scroll views adjust to the keyboard by themselves on iOS only. */}
            <KeyboardAvoidingView
                behavior="padding"
                enabled={Platform.OS === 'android'}
                style={[styles.content, { maxWidth, paddingTop: topInset }]}
            >
                {children}
            </KeyboardAvoidingView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', backgroundColor: COLORS.background },
    // Browsers keep inactive tabs in the focus order. Phones detach them and ignore this property.
    unfocused: { visibility: 'hidden' },
    content: { flex: 1, width: '100%' },
});
