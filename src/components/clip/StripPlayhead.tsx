import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { tw } from '@/constants/theme';
import type { TimeRange } from '@/domain/trim';
import { usePlayhead } from '@/hooks/usePlayhead';
import type { PlaybackStore } from '@/stores/playbackStore';

interface StripPlayheadProps {
    playback: PlaybackStore;
    window: TimeRange;
}

export function StripPlayhead({
    playback,
    window: { startMs, endMs },
}: StripPlayheadProps): ReactElement | null {
    const isPlaying = useStore(playback, (state) => state.isPlaying);
    const playheadMs = usePlayhead(playback);
    const positionStyle = useAnimatedStyle(() => ({
        left: `${(100 * (playheadMs.get() - startMs)) / (endMs - startMs)}%`,
    }));
    if (!isPlaying) return null;
    return <Animated.View style={[tw`absolute h-full w-0.5 bg-text`, positionStyle]} />;
}
