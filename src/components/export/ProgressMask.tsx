import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, tw } from '@/constants/theme';

/** How far each column is ahead of the progress at 50%, as a fraction of the height. */
const COLUMN_OFFSETS = [
    -0.03, 0.03, -0.01, 0.11, 0.05, -0.07, 0.01, 0.09, -0.05, -0.01, 0.07, 0.01, -0.09, -0.02,
];

function MaskColumn({ coveredFraction }: { coveredFraction: number }): ReactElement {
    const scaleStyle = useAnimatedStyle(() => ({
        transform: [{ scaleY: withTiming(coveredFraction, { duration: MOTION_DURATION_MS }) }],
    }));
    return (
        <Animated.View
            style={[tw`-mr-px flex-1 bg-surface`, { transformOrigin: 'bottom' }, scaleStyle]}
        />
    );
}

/** Covers a picture with columns that uncover it from the top as `progress` goes from 0 to 1. */
export function ProgressMask({ progress }: { progress: number }): ReactElement {
    const offsetScale = Math.sin(progress * Math.PI);
    return (
        <View needsOffscreenAlphaCompositing style={tw`absolute inset-0 flex-row opacity-90`}>
            {COLUMN_OFFSETS.map((offset, index) => (
                <MaskColumn key={index} coveredFraction={1 - progress - offset * offsetScale} />
            ))}
        </View>
    );
}
