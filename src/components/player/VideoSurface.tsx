import { compact, uniqBy } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/ui/MediaImage';
import { tw } from '@/constants/theme';
import type { TimeRange } from '@/domain/trim';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import type { VideoSource } from '@/hooks/usePreview';
import type { PlaybackStore } from '@/stores/playbackStore';

import { StageMessage } from './StageMessage';
import { VideoLayer } from './VideoLayer';

interface VideoSurfaceProps {
    /** Null holds the last picture. */
    source: VideoSource | null;
    /** A path from a record, shown until the first source has a picture. */
    posterPath: string | null;
    playback: PlaybackStore;
    range: TimeRange;
    isLooping?: boolean;
}

/**
 * Fills its parent with a centre-cropped video. A new source loads underneath the previous
 * picture, which is removed only when the new one has a frame, so the surface never turns black.
 */
export function VideoSurface({
    source,
    posterPath,
    playback,
    range,
    isLooping = true,
}: VideoSurfaceProps): ReactElement {
    const [shownSource, setShownSource] = useState<VideoSource | null>(null);
    const [failedKey, setFailedKey] = useState<string | null>(null);
    const isFocused = useIsFocused();
    const isInForeground = useIsInForeground();
    const layerSources = uniqBy(compact([source, shownSource]), ({ key }) => key).filter(
        ({ key }) => key !== failedKey,
    );

    function handleError(failedSource: VideoSource): void {
        setFailedKey(failedSource.key);
        if (failedSource.key === shownSource?.key) setShownSource(null);
    }

    return (
        <>
            <View aria-hidden style={[tw`absolute inset-0`, { pointerEvents: 'none' }]}>
                {layerSources.map((layerSource) => (
                    <VideoLayer
                        key={layerSource.key}
                        source={layerSource}
                        playback={playback}
                        range={range}
                        isLooping={isLooping}
                        isActive={layerSource.key === source?.key && isFocused && isInForeground}
                        onFirstFrame={() => setShownSource(layerSource)}
                        onError={() => handleError(layerSource)}
                    />
                ))}
                {!shownSource && posterPath !== null && (
                    <MediaImage path={posterPath} style={tw`absolute inset-0`} />
                )}
            </View>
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
