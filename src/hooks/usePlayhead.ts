import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { PlaybackStore } from '@/stores/playbackStore';

/** Returns the playback position on the UI thread. During a scrub, the gesture sets it instead. */
export function usePlayhead(playback: PlaybackStore): SharedValue<number> {
    const playheadMs = useSharedValue(0);

    useEffect(() => {
        playheadMs.set(playback.getState().positionMs);
        return playback.subscribe(({ positionMs, isScrubbing }) => {
            if (!isScrubbing) playheadMs.set(positionMs);
        });
    }, [playback, playheadMs]);

    return playheadMs;
}
