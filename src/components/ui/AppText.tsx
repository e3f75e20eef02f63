import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, COLORS, MAX_FONT_SCALE, tw } from '@/constants/theme';

export const TEXT_STYLES = {
    display: tw.style('font-heading text-display', { letterSpacing: -0.7 }),
    title: tw.style('font-heading text-title', { letterSpacing: -0.2 }),
    headline: tw`font-strong text-large`,
    large: tw`font-regular text-large`,
    body: tw`font-regular text-body`,
    bodyStrong: tw`font-strong text-body`,
    small: tw`font-regular text-small`,
    smallStrong: tw`font-strong text-small`,
    caption: tw`font-regular text-caption`,
    captionStrong: tw`font-strong text-caption`,
    mono: tw`font-mono text-body`,
    monoSmall: tw`font-mono text-small`,
    monoCaption: tw`font-mono text-caption`,
};

interface AppTextProps extends TextProps {
    variant?: keyof typeof TEXT_STYLES;
    color?: ColorName;
}

export function AppText({
    variant = 'body',
    color = 'text',
    style,
    ...textProps
}: AppTextProps): ReactElement {
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[TEXT_STYLES[variant], { color: COLORS[color] }, style]}
            {...textProps}
        />
    );
}
