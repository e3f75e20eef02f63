import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { tw } from '@/constants/theme';
import { getCenterCrop } from '@/domain/geometry';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const SIDE_WIDTH = 68;

interface VideoStageProps {
    aspectRatio: number;
    /** Fills the picture's frame. */
    children: ReactNode;
    /** Shown to the left and to the right of the picture. */
    sides?: [ReactNode, ReactNode];
    /** Covers the whole stage, which can be wider than the picture. */
    overlay?: ReactNode;
    /** Limits the stage's height to that of a picture that fills its width. */
    hasPictureHeight?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** Centres the largest rounded frame of `aspectRatio` that fits. */
export function VideoStage({
    aspectRatio,
    children,
    sides,
    overlay,
    hasPictureHeight = false,
    style,
}: VideoStageProps): ReactElement {
    const [size, handleLayout] = useLayoutSize();
    const availableWidth = Math.max(0, size.width - (sides ? 2 * SIDE_WIDTH : 0));
    const { width, height } = getCenterCrop({ ...size, width: availableWidth }, aspectRatio);
    const sideStyle = { width: SIDE_WIDTH };
    return (
        <View
            onLayout={handleLayout}
            style={[
                tw`mx-4`,
                hasPictureHeight && { maxHeight: availableWidth / aspectRatio },
                style,
            ]}>
            <View style={tw`absolute inset-0 flex-row items-center justify-center`}>
                {sides && <View style={sideStyle}>{sides[0]}</View>}
                <View style={[tw`overflow-hidden rounded-panel bg-surface`, { width, height }]}>
                    {children}
                </View>
                {sides && <View style={sideStyle}>{sides[1]}</View>}
            </View>
            {overlay}
        </View>
    );
}
