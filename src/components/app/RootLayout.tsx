import Ionicons from '@expo/vector-icons/Ionicons';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ToastHost } from '@/components/ui/ToastHost';
import { COLORS, FONTS, tw } from '@/constants/theme';
import { useApp } from '@/hooks/useApp';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useRecoveryToasts } from '@/hooks/useRecoveryToasts';

const FONT_ASSETS = {
    [FONTS.heading]: BricolageGrotesque_700Bold,
    [FONTS.regular]: Geist_400Regular,
    [FONTS.strong]: Geist_600SemiBold,
    [FONTS.mono]: GeistMono_500Medium,
    ...Ionicons.font,
};

const NAVIGATION_THEME = {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: COLORS.background },
};

/** For screens whose playhead or trim handle starts at the left edge. */
const NO_BACK_SWIPE = { gestureEnabled: false };
const FULL_SCREEN_TASK = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
    const { services, stores } = useApp();
    const introSeen = useStore(stores.settings, (settings) => settings.introSeen);
    const isInForeground = useIsInForeground();
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isReady = areFontsLoaded || fontError !== null;

    // Hardware encoders stop in the background.
    useEffect(() => {
        if (isInForeground) services.engine.resume();
        else services.engine.pause();
    }, [isInForeground, services]);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    useRecoveryToasts();

    if (!isReady) return null;
    return (
        <GestureHandlerRootView style={tw`flex-1 bg-background`}>
            <StatusBar style="light" />
            <ThemeProvider value={NAVIGATION_THEME}>
                {/* A swipe across the whole screen would compete with the sliders and trim handles. */}
                <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
                    <Stack.Protected guard={introSeen}>
                        <Stack.Screen name="index" />
                        <Stack.Screen name="project/[projectId]/index" options={NO_BACK_SWIPE} />
                        <Stack.Screen name="project/[projectId]/transition/[clipId]" />
                        <Stack.Screen
                            name="project/[projectId]/clip/[clipId]"
                            options={NO_BACK_SWIPE}
                        />
                        <Stack.Screen
                            name="project/[projectId]/export"
                            options={FULL_SCREEN_TASK}
                        />
                        <Stack.Screen
                            name="project/[projectId]/camera"
                            options={FULL_SCREEN_TASK}
                        />
                        <Stack.Screen name="settings/index" />
                        <Stack.Screen name="settings/licences" />
                    </Stack.Protected>
                    <Stack.Screen
                        name="intro"
                        options={{ animation: 'fade', gestureEnabled: false }}
                    />
                </Stack>
            </ThemeProvider>
            <ToastHost />
        </GestureHandlerRootView>
    );
}
