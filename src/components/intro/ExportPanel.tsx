import moshedImage from '@assets/images/melt.jpg';
import { Canvas, Image, ImageShader, RoundedRect, useImage } from '@shopify/react-native-skia';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDerivedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { COLORS, MAX_FONT_SCALE, MOTION_DURATION_MS, tw } from '@/constants/theme';
import { ASPECTS } from '@/domain/exportSettings';
import type { Size } from '@/domain/geometry';
import type { ExportAspect } from '@/domain/project';

import { IntroPanel, type PanelProps } from './IntroPanel';

const ASPECT_INTERVAL_MS = 1500;
const WORDMARK_HEIGHT = 44;
const CAPTION_HEIGHT = 180;

const NEXT_ASPECTS: Record<ExportAspect, ExportAspect> = {
    portrait: 'square',
    square: 'landscape',
    landscape: 'portrait',
};

/** A dimmed picture, with a bright frame of constant area that animates to `aspectRatio`. */
function CropArtwork({ size, aspectRatio }: { size: Size; aspectRatio: number }): ReactElement {
    const image = useImage(moshedImage);
    const imageRect = { x: 0, y: 0, ...size };
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const top = useSafeAreaInsets().top + WORDMARK_HEIGHT;
    const freeHeight = size.height - top - CAPTION_HEIGHT * fontScale;
    const squareEdge = Math.min(size.width * 0.66, freeHeight * 0.72);
    const scale = useDerivedValue(() =>
        withTiming(Math.sqrt(aspectRatio), { duration: MOTION_DURATION_MS }),
    );
    const frame = useDerivedValue(() => {
        const width = squareEdge * scale.get();
        const height = squareEdge / scale.get();
        const rect = {
            x: (size.width - width) / 2,
            y: top + (freeHeight - height) / 2,
            width,
            height,
        };
        return { rect, rx: 18, ry: 18 };
    });
    return (
        <Canvas style={size}>
            <Image image={image} rect={imageRect} fit="cover" opacity={0.3} />
            <RoundedRect rect={frame}>
                <ImageShader image={image} rect={imageRect} fit="cover" />
            </RoundedRect>
            <RoundedRect rect={frame} style="stroke" strokeWidth={2} color={COLORS.text} />
        </Canvas>
    );
}

export function ExportPanel({ size, isAnimated }: PanelProps): ReactElement {
    const [aspect, setAspect] = useState<ExportAspect>('portrait');

    useEffect(() => {
        if (!isAnimated) return;
        const timer = setInterval(
            () => setAspect((current) => NEXT_ASPECTS[current]),
            ASPECT_INTERVAL_MS,
        );
        return () => clearInterval(timer);
    }, [isAnimated]);

    return (
        <IntroPanel
            size={size}
            artwork={<CropArtwork size={size} aspectRatio={ASPECTS[aspect].ratio} />}
            title={'Export it in\nany shape'}
            message="Made on your phone, with no account and no connection.">
            {Object.entries(ASPECTS).map(([name, { ratioLabel }]) => (
                <View
                    key={name}
                    style={tw.style(
                        'rounded-full px-3 py-1',
                        name === aspect ? 'bg-text' : 'bg-surfaceRaised',
                    )}>
                    <AppText
                        variant="monoSmall"
                        color={name === aspect ? 'background' : 'textMuted'}>
                        {ratioLabel}
                    </AppText>
                </View>
            ))}
        </IntroPanel>
    );
}
