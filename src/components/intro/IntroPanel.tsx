import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { COLORS, tw } from '@/constants/theme';
import type { Size } from '@/domain/geometry';

/** Darkens the artwork behind the wordmark and the text. The suffixes are hex alpha values. */
const SCRIM_COLORS = [
    `${COLORS.background}D9`,
    `${COLORS.background}00`,
    `${COLORS.background}00`,
    `${COLORS.background}C0`,
    COLORS.background,
] as const;
const SCRIM_LOCATIONS = [0, 0.28, 0.48, 0.76, 0.9] as const;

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
            <LinearGradient
                colors={SCRIM_COLORS}
                locations={SCRIM_LOCATIONS}
                style={tw`absolute inset-0`}
            />
            <View style={tw`gap-3 px-6 pb-1`}>
                <View aria-hidden style={tw`flex-row items-center gap-2`}>
                    {children}
                </View>
                <AppText role="heading" variant="display" maxFontSizeMultiplier={1.1}>
                    {title}
                </AppText>
                <AppText variant="large" color="textMuted">
                    {message}
                </AppText>
            </View>
        </View>
    );
}
