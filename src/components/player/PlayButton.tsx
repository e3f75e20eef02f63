import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { tw } from '@/constants/theme';
import type { PlaybackStore } from '@/stores/playbackStore';

interface PlayButtonProps {
    playback: PlaybackStore;
    /** Draws the button on a disc in the corner of the picture. */
    isOverPicture?: boolean;
}

export function PlayButton({ playback, isOverPicture = false }: PlayButtonProps): ReactElement {
    const isPlaying = useStore(playback, (state) => state.isPlaying);
    return (
        <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            iconSize={isOverPicture ? 20 : 24}
            onPress={playback.togglePlaying}
            style={isOverPicture && tw`absolute bottom-2.5 left-2.5 bg-background/60`}
        />
    );
}
