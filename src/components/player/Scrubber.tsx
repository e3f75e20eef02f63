import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { getAdjustableProps } from '@/components/ui/adjustableProps';
import { tw } from '@/constants/theme';
import { formatTimecode } from '@/domain/format';
import type { TimeRange } from '@/domain/trim';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePlayhead } from '@/hooks/usePlayhead';
import type { PlaybackStore } from '@/stores/playbackStore';

const ACCESSIBILITY_STEP_MS = 1000;

interface ScrubberProps {
    playback: PlaybackStore;
    range: TimeRange;
    /** The track, which spans `range`. */
    children: ReactNode;
}

export function Scrubber({
    playback,
    range: { startMs, endMs },
    children,
}: ScrubberProps): ReactElement {
    const [{ width }, handleLayout] = useLayoutSize();
    const playheadMs = usePlayhead(playback);
    const elapsedText = useStore(playback, (state) =>
        formatTimecode(Math.max(0, state.positionMs - startMs)),
    );
    const { scrubTo, endScrub } = playback;

    const movePlayhead = ({ x }: { x: number }): void => {
        'worklet';
        const positionMs = startMs + clamp(x / width, 0, 1) * (endMs - startMs);
        playheadMs.set(positionMs);
        scheduleOnRN(scrubTo, positionMs);
    };

    const gesture = Gesture.Pan()
        .withTestId('scrubber')
        .minDistance(0)
        .onBegin(movePlayhead)
        .onUpdate(movePlayhead)
        .onFinalize(() => {
            'worklet';
            scheduleOnRN(endScrub);
        });

    const playheadStyle = useAnimatedStyle(() => {
        const fraction = clamp((playheadMs.get() - startMs) / (endMs - startMs), 0, 1);
        return { transform: [{ translateX: fraction * width }] };
    });

    function stepPosition(direction: number): void {
        const positionMs = playback.getState().positionMs + direction * ACCESSIBILITY_STEP_MS;
        playback.seekTo(clamp(positionMs, startMs, endMs));
    }

    return (
        <GestureDetector gesture={gesture}>
            <View
                {...getAdjustableProps('Playback position', elapsedText, stepPosition)}
                onLayout={handleLayout}
                style={tw`z-10 mx-4 h-11 justify-center`}>
                {children}
                <Animated.View
                    style={[
                        tw`absolute -left-1 h-6.5 w-2 rounded-full border-2 border-background bg-text`,
                        playheadStyle,
                    ]}
                />
            </View>
        </GestureDetector>
    );
}
