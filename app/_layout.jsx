import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import AppEffects from '../components/AppEffects.jsx';
import LayoutProvider from '../components/LayoutProvider.jsx';
import Toast from '../components/Toast.jsx';
import { COLORS } from '../constants/theme.js';
import { useServices } from '../hooks/useServices.js';

export { default as ErrorBoundary } from '../components/ErrorScreen.jsx';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.background } };

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
    const [areFontsLoaded, fontError] = useFonts({ Sora_400Regular, Sora_600SemiBold, Sora_700Bold });
    const isStorageLoaded = useStore(useServices().launchFlow.store, ({ phase }) => phase !== 'loading');
    const isReady = (areFontsLoaded || fontError !== null) && isStorageLoaded;
    const isMotionReduced = useReducedMotion();

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    return (
        <LayoutProvider>
            <StatusBar style="light" />
            {isReady && (
                <ThemeProvider value={NAVIGATION_THEME}>
                    <ActionSheetProvider useNativeDriver={Platform.OS !== 'web'}>
                        <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
                            <Stack.Screen name="index" />
                            <Stack.Screen name="keyboard" options={{ presentation: 'fullScreenModal' }} />
                        </Stack>
                    </ActionSheetProvider>
                    <AppEffects />
                    <Toast />
                </ThemeProvider>
            )}
        </LayoutProvider>
    );
}
