import { type VideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';

import { tw } from '@/constants/theme';

export function configureSilentPlayer(player: VideoPlayer): void {
    player.muted = true;
    // Any other mode stops the user's music.
    player.audioMixingMode = 'mixWithOthers';
    player.keepScreenOnWhilePlaying = false;
}

interface FillingVideoViewProps {
    player: VideoPlayer;
    onFirstFrame: () => void;
}

/** Covers its parent with the player's picture, centre-cropped and without system controls. */
export function FillingVideoView({ player, onFirstFrame }: FillingVideoViewProps): ReactElement {
    return (
        <VideoView
            player={player}
            nativeControls={false}
            contentFit="cover"
            playsInline
            allowsVideoFrameAnalysis={false}
            // A SurfaceView ignores rounded corners and the order of overlapping layers.
            surfaceType="textureView"
            onFirstFrameRender={onFirstFrame}
            style={tw`absolute size-full`}
        />
    );
}
