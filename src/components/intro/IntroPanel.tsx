import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { COLORS, tw } from '@/constants/theme';
import type { Size } from '@/domain/geometry';

// Gradients that darken the artwork behind text. The suffixes are hex alpha values.
const WORDMARK_SCRIM = [`${COLORS.background}D9`, `${COLORS.background}00`] as const;
const CAPTION_SCRIM = [
    `${COLORS.background}00`,
    `${COLORS.background}8C`,
    `${COLORS.background}F2`,
    COLORS.background,
] as const;

export interface PanelProps {
    size: Size;
    /** True while the panel is the current page and motion is not reduced. */
    isAnimated: boolean;
}

interface IntroPanelProps {
    size: Size;
    /** Fills the panel. */
    artwork: ReactNode;
    title: string;
    message: string;
    /** Shown above the title. */
    children?: ReactNode;
}

export function IntroPanel({
    size,
    artwork,
    title,
    message,
    children,
}: IntroPanelProps): ReactElement {
    return (
        <View style={[tw`justify-end overflow-hidden`, size]}>
            <View aria-hidden style={tw`absolute inset-0 bottom-1`}>
                {artwork}
            </View>
            <LinearGradient colors={WORDMARK_SCRIM} style={tw`absolute inset-x-0 top-0 h-1/4`} />
            <LinearGradient colors={CAPTION_SCRIM} style={tw`gap-3 px-6 pb-1 pt-16`}>
                <View aria-hidden style={tw`flex-row items-center gap-2`}>
                    {children}
                </View>
                <AppText role="heading" variant="display" maxFontSizeMultiplier={1.1}>
                    {title}
                </AppText>
                <AppText variant="large" color="textMuted">
                    {message}
                </AppText>
            </LinearGradient>
        </View>
    );
}
