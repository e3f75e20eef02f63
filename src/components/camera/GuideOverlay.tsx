import { Canvas, useImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tw } from '@/constants/theme';
import type { Clip } from '@/domain/project';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMediaUri } from '@/hooks/useMediaUri';

import { GuideDrawing, type GuideOptions } from './GuideDrawing';

/** Fills the viewfinder, and draws the last frame of `clip` over the part that the export keeps. */
export function GuideOverlay({ clip, ...options }: GuideOptions & { clip: Clip }): ReactElement {
    const [size, handleLayout] = useLayoutSize();
    const frame = useImage(useMediaUri(clip.lastFramePath));
    return (
        <View
            accessible
            role="img"
            aria-label={`${options.mode === 'ghost' ? 'Ghost' : 'Outline'} of clip ${clip.order + 1}`}
            onLayout={handleLayout}
            style={[tw`absolute inset-0`, { pointerEvents: 'none' }]}>
            {frame && (
                <Canvas style={tw`flex-1`}>
                    <GuideDrawing frame={frame} viewfinderSize={size} {...options} />
                </Canvas>
            )}
        </View>
    );
}
