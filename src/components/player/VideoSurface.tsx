import { compact, uniqBy } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { MediaImage } from '@/components/ui/MediaImage';
import { tw } from '@/constants/theme';
import type { TimeRange } from '@/domain/trim';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import type { PlaybackStore, VideoSource } from '@/stores/playbackStore';

import { StageMessage } from './StageMessage';
import { VideoLayer } from './VideoLayer';

interface VideoSurfaceProps {
    /** Null holds the last picture. */
    source: VideoSource | null;
    /** Stays loaded, and replaces `source` during a scrub. */
    scrubSource?: VideoSource | null;
    /** A path from a record, shown until the first source has a picture. */
    posterPath: string | null;
    playback: PlaybackStore;
    range: TimeRange;
    isLooping?: boolean;
    /** Runs after a tap on the picture. By default it plays or pauses. */
    onPress?: () => void;
    /** Offers that tap to screen readers, where no play button does. */
    pressLabel?: string;
}

/**
 * Fills its parent with a centre-cropped video. A new source loads underneath the previous
 * picture, which is removed only when the new one has a frame, so the surface never turns black.
 */
export function VideoSurface({
    source,
    scrubSource,
    posterPath,
    playback,
    range,
    isLooping = true,
    onPress = playback.togglePlaying,
    pressLabel,
}: VideoSurfaceProps): ReactElement {
    const [shownSource, setShownSource] = useState<VideoSource | null>(null);
    const [failedKey, setFailedKey] = useState<string | null>(null);
    const isFocused = useIsFocused();
    const isInForeground = useIsInForeground();
    const isScrubbing = useStore(playback, (state) => state.isScrubbing);
    const currentSource = isScrubbing && scrubSource ? scrubSource : source;
    // Bottom to top. A layer never changes its order, since that would detach its native view.
    const layerSources = uniqBy(
        compact([scrubSource, shownSource, currentSource]),
        ({ key }) => key,
    )
        .filter(({ key }) => key !== failedKey)
        .reverse();

    function handleError(failedSource: VideoSource): void {
        setFailedKey(failedSource.key);
        if (failedSource.key === shownSource?.key) setShownSource(null);
    }

    function renderLayer(layerSource: VideoSource): ReactElement {
        const isCurrent = layerSource.key === currentSource?.key;
        const isShown = layerSource.key === shownSource?.key;
        return (
            <View
                key={layerSource.key}
                testID={isCurrent && isShown ? 'current-layer' : 'other-layer'}
                collapsable={false}
                style={[tw`absolute inset-0`, { opacity: isCurrent || isShown ? 1 : 0 }]}>
                <VideoLayer
                    source={layerSource}
                    playback={playback}
                    range={range}
                    isLooping={isLooping}
                    isActive={isCurrent && isFocused && isInForeground}
                    onReady={() => setShownSource(layerSource)}
                    onError={() => handleError(layerSource)}
                />
            </View>
        );
    }

    return (
        <>
            <View aria-hidden style={[tw`absolute inset-0`, { pointerEvents: 'none' }]}>
                {layerSources.map(renderLayer)}
                {!shownSource && posterPath !== null && (
                    <MediaImage path={posterPath} style={tw`absolute inset-0`} />
                )}
            </View>
            <Pressable
                role="button"
                aria-label={pressLabel}
                aria-hidden={pressLabel === undefined}
                onPress={onPress}
                style={tw`absolute inset-0`}
            />
            {source?.key === failedKey && (
                <StageMessage
                    icon="alert-circle-outline"
                    title="Can’t play this"
                    action={{ label: 'Try again', onPress: () => setFailedKey(null) }}
                />
            )}
        </>
    );
}
