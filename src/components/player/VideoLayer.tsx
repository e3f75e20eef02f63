import { FPS, toMilliseconds } from '@mosh-engine';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import {
    type ReactElement,
    useEffect,
    useEffectEvent,
    useLayoutEffect,
    useRef,
    useState,
} from 'react';
import { useStore } from 'zustand';

import type { TimeRange } from '@/domain/trim';
import type { PlaybackStore, VideoSource } from '@/stores/playbackStore';

import { configureSilentPlayer, FillingVideoView } from './FillingVideoView';
import { isStaleTime, type Seek, seekPlayer } from './seeking';

const FRAME_DURATION_MS = toMilliseconds(1);

function setPlayerRunning(player: VideoPlayer, isRunning: boolean): void {
    player.timeUpdateEventInterval = isRunning ? 1 / FPS : 0;
    if (isRunning) player.play();
    else player.pause();
}

interface VideoLayerProps {
    source: VideoSource;
    playback: PlaybackStore;
    range: TimeRange;
    isLooping: boolean;
    /** An inactive layer holds its picture and ignores `playback`. */
    isActive: boolean;
    /** Runs once the layer is active and has a picture. */
    onReady: () => void;
    onError: () => void;
}

/** One native player, kept in step with `playback`. */
export function VideoLayer({
    source,
    playback,
    range: { startMs, endMs },
    isLooping,
    isActive,
    onReady,
    onError,
}: VideoLayerProps): ReactElement {
    const player = useVideoPlayer(source.uri, configureSilentPlayer);
    const [hasFirstFrame, setHasFirstFrame] = useState(false);
    const seekCount = useStore(playback, (state) => state.seekCount);
    const shouldPlay = useStore(playback, (state) => state.isPlaying && !state.isScrubbing);
    const unconfirmedSeek = useRef<Seek | null>(null);
    const isReady = isActive && hasFirstFrame;
    const isRunning = isReady && shouldPlay;
    const reportReady = useEffectEvent(onReady);

    useEffect(() => {
        if (isReady) reportReady();
    }, [isReady]);

    // Runs before the effect that starts the player. hasFirstFrame repeats a seek that the player
    // dropped while it was loading.
    useEffect(() => {
        if (!isActive) return;
        const { positionMs, isScrubbing } = playback.getState();
        if (!isScrubbing && (positionMs < startMs || positionMs > endMs)) {
            playback.seekTo(startMs);
            return;
        }
        // A trim handle scrubs outside the range.
        const maxMs = isScrubbing ? Infinity : endMs - FRAME_DURATION_MS / 2;
        const fileTimeMs = Math.min(positionMs, maxMs) - source.offsetMs;
        unconfirmedSeek.current = seekPlayer(player, fileTimeMs, isScrubbing);
    }, [endMs, hasFirstFrame, isActive, playback, player, seekCount, source.offsetMs, startMs]);

    useEffect(() => setPlayerRunning(player, isRunning), [isRunning, player]);

    // A layout effect cleans up before useVideoPlayer releases the player.
    useLayoutEffect(() => () => setPlayerRunning(player, false), [player]);

    function restartRange(): void {
        if (!isRunning) return;
        playback.setState({ positionMs: startMs, isPlaying: isLooping });
        unconfirmedSeek.current = seekPlayer(player, startMs - source.offsetMs, false);
        if (isLooping) player.play();
    }

    useEventListener(player, 'timeUpdate', ({ currentTime }) => {
        const fileTimeMs = currentTime * 1000;
        if (!isRunning || isStaleTime(fileTimeMs, unconfirmedSeek.current)) return;
        unconfirmedSeek.current = null;
        const positionMs = fileTimeMs + source.offsetMs;
        // By the next update, the player would be past the range.
        if (positionMs >= endMs - FRAME_DURATION_MS) restartRange();
        else playback.setState({ positionMs });
    });
    useEventListener(player, 'playToEnd', restartRange);
    useEventListener(player, 'statusChange', ({ status }) => {
        if (status === 'error') onError();
    });

    return <FillingVideoView player={player} onFirstFrame={() => setHasFirstFrame(true)} />;
}
