import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    type SharedValue,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS, tw } from '@/constants/theme';

/** How far each column is ahead of the progress at 50%, as a fraction of the height. */
const COLUMN_OFFSETS = [
    -0.03, 0.03, -0.01, 0.11, 0.05, -0.07, 0.01, 0.09, -0.05, -0.01, 0.07, 0.01, -0.09, -0.02,
];

interface MaskColumnProps {
    progress: SharedValue<number>;
    offset: number;
}

function MaskColumn({ progress, offset }: MaskColumnProps): ReactElement {
    const scaleStyle = useAnimatedStyle(() => ({
        transform: [{ scaleY: 1 - progress.get() - offset * Math.sin(progress.get() * Math.PI) }],
    }));
    return (
        <Animated.View
            style={[tw`-mr-px flex-1 bg-surface`, { transformOrigin: 'bottom' }, scaleStyle]}
        />
    );
}

/** Covers a picture with columns that uncover it from the top as `progress` goes from 0 to 1. */
export function ProgressMask({ progress }: { progress: number }): ReactElement {
    const animatedProgress = useSharedValue(0);

    useEffect(() => {
        animatedProgress.set(withTiming(progress, { duration: MOTION_DURATION_MS }));
    }, [animatedProgress, progress]);

    return (
        <View needsOffscreenAlphaCompositing style={tw`absolute inset-0 flex-row opacity-90`}>
            {COLUMN_OFFSETS.map((offset, index) => (
                <MaskColumn key={index} progress={animatedProgress} offset={offset} />
            ))}
        </View>
    );
}
