import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { createPlaybackStore, type PlaybackStore } from '@/stores/playbackStore';

/** With reduced motion, nothing plays until the user asks. */
export function usePlayback({ autoplay }: { autoplay: boolean }): PlaybackStore {
    const isMotionReduced = useReducedMotion();
    const [playback] = useState(() => createPlaybackStore(autoplay && !isMotionReduced));
    return playback;
}
