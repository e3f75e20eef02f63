import { FPS, toMilliseconds } from '@mosh-engine';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { TimeRange } from '@/domain/trim';
import type { VideoSource } from '@/hooks/usePreview';
import type { PlaybackStore } from '@/stores/playbackStore';

import { configureSilentPlayer, FillingVideoView } from './FillingVideoView';

/** Players round times down, which at an exact frame time would show the previous frame. */
const SEEK_MARGIN_MS = 2;
const FRAME_DURATION_MS = toMilliseconds(1);

function seekPlayer(player: VideoPlayer, fileTimeMs: number, isScrubbing: boolean): void {
    player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
    // A seek decodes from the preceding keyframe, even to the current position.
    if (Math.abs(player.currentTime * 1000 - fileTimeMs) > 2 * SEEK_MARGIN_MS) {
        player.currentTime = (fileTimeMs + SEEK_MARGIN_MS) / 1000;
    }
}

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
    onFirstFrame: () => void;
    onError: () => void;
}

/** One native player, kept in step with `playback`. */
export function VideoLayer({
    source,
    playback,
    range: { startMs, endMs },
    isLooping,
    isActive,
    onFirstFrame,
    onError,
}: VideoLayerProps): ReactElement {
    const player = useVideoPlayer(source.uri, configureSilentPlayer);
    const [hasFirstFrame, setHasFirstFrame] = useState(false);
    const seekCount = useStore(playback, (state) => state.seekCount);
    const shouldPlay = useStore(playback, (state) => state.isPlaying && !state.isScrubbing);
    const appliedSeekCount = useRef<number | null>(null);
    const isRunning = isActive && hasFirstFrame && shouldPlay;

    // hasFirstFrame repeats a seek that the player dropped while it was loading.
    useEffect(() => {
        if (!isActive) return;
        const { positionMs, isScrubbing } = playback.getState();
        if (!isScrubbing && (positionMs < startMs || positionMs > endMs)) {
            playback.seekTo(startMs);
            return;
        }
        const frameTimeMs = Math.min(positionMs, endMs - FRAME_DURATION_MS / 2);
        seekPlayer(player, frameTimeMs - source.offsetMs, isScrubbing);
        appliedSeekCount.current = seekCount;
        return () => {
            appliedSeekCount.current = null;
        };
    }, [endMs, hasFirstFrame, isActive, playback, player, seekCount, source.offsetMs, startMs]);

    // A layout effect cleans up before useVideoPlayer releases the player.
    useLayoutEffect(() => {
        if (!isRunning) return;
        setPlayerRunning(player, true);
        return () => setPlayerRunning(player, false);
    }, [isRunning, player]);

    function restartRange(): void {
        if (!isRunning) return;
        playback.setState({ positionMs: startMs, isPlaying: isLooping });
        seekPlayer(player, startMs - source.offsetMs, false);
        if (isLooping) player.play();
    }

    useEventListener(player, 'timeUpdate', ({ currentTime }) => {
        // A time that was read before the latest seek must not replace that seek's position.
        if (!isRunning || appliedSeekCount.current !== playback.getState().seekCount) return;
        const positionMs = currentTime * 1000 + source.offsetMs;
        if (positionMs >= endMs) restartRange();
        else playback.setState({ positionMs });
    });
    useEventListener(player, 'playToEnd', restartRange);
    useEventListener(player, 'statusChange', ({ status }) => {
        if (status === 'error') onError();
    });

    function handleFirstFrame(): void {
        setHasFirstFrame(true);
        onFirstFrame();
    }

    return <FillingVideoView player={player} onFirstFrame={handleFirstFrame} />;
}
