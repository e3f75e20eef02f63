import dahliaImage from '@assets/images/dahlia.jpg';
import moshedImage from '@assets/images/melt.jpg';
import sunsetImage from '@assets/images/sunset.jpg';
import moshedVideo from '@assets/intro/melt.mp4';
import { Image } from 'expo-image';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { type ReactElement, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { configureSilentPlayer, FillingVideoView } from '@/components/player/FillingVideoView';
import { Icon } from '@/components/ui/Icon';
import { tw } from '@/constants/theme';
import { useIsInForeground } from '@/hooks/useIsInForeground';

import { IntroPanel, type PanelProps } from './IntroPanel';

function configureLoopingPlayer(player: VideoPlayer): void {
    configureSilentPlayer(player);
    player.loop = true;
}

function MoshedVideo({ isPlaying }: { isPlaying: boolean }): ReactElement {
    const player = useVideoPlayer(moshedVideo, configureLoopingPlayer);
    const [hasFirstFrame, setHasFirstFrame] = useState(false);
    const shouldPlay = useIsInForeground() && isPlaying && hasFirstFrame;

    useEffect(() => {
        if (shouldPlay) player.play();
        else player.pause();
    }, [player, shouldPlay]);

    return <FillingVideoView player={player} onFirstFrame={() => setHasFirstFrame(true)} />;
}

export function MoshPanel({ size, isAnimated }: PanelProps): ReactElement {
    const isMotionReduced = useReducedMotion();
    const thumbnailStyle = tw`h-15 w-11 rounded-[10px] border-[1.5px] border-text`;
    return (
        <IntroPanel
            size={size}
            artwork={
                isMotionReduced ? (
                    <Image source={moshedImage} style={tw`flex-1`} />
                ) : (
                    <MoshedVideo isPlaying={isAnimated} />
                )
            }
            title={'Melt one clip\ninto the next'}
            message="The colours of the first clip move with the motion of the second.">
            <Image source={sunsetImage} style={thumbnailStyle} />
            <Icon name="add" size={18} />
            <Image source={dahliaImage} style={thumbnailStyle} />
        </IntroPanel>
    );
}
