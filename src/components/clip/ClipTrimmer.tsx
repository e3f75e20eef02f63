import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlayButton } from '@/components/player/PlayButton';
import { VideoStage } from '@/components/player/VideoStage';
import { VideoSurface } from '@/components/player/VideoSurface';
import { CropMask } from '@/components/ui/CropMask';
import { tw } from '@/constants/theme';
import type { Clip } from '@/domain/project';
import { getTrimRange, getTrimWindow, MIN_TRIM_WINDOW_MS } from '@/domain/trim';
import { useClipSource } from '@/hooks/useClipSource';
import { usePlayback } from '@/hooks/usePlayback';
import { useTrimEditor } from '@/hooks/useTrimEditor';

import { FrameSteppers } from './FrameSteppers';
import { FrameStrip } from './FrameStrip';
import { SourceOverview } from './SourceOverview';
import { StripPlayhead } from './StripPlayhead';
import { TrimReadout } from './TrimReadout';
import { TrimSelector } from './TrimSelector';

export function ClipTrimmer({
    clip,
    cropAspectRatio,
}: {
    clip: Clip;
    cropAspectRatio: number;
}): ReactElement {
    const source = useClipSource(clip);
    const playback = usePlayback({ autoplay: false });
    const trimEditor = useTrimEditor(clip, playback);
    // Follows the saved trim, so the strip zooms after a drag and not under the finger.
    const window = getTrimWindow(clip, clip.durationMs);
    return (
        <>
            <VideoStage aspectRatio={clip.width / clip.height} style={tw`flex-1`}>
                <VideoSurface
                    source={source}
                    posterPath={clip.thumbnailPath}
                    playback={playback}
                    range={getTrimRange(clip)}
                />
                <CropMask aspectRatio={cropAspectRatio} />
                <PlayButton playback={playback} isOverPicture />
            </VideoStage>
            <View style={tw`px-4 pt-3`}>
                <TrimReadout trim={trimEditor.trim} />
                <TrimSelector trimEditor={trimEditor} window={window}>
                    <FrameStrip clip={clip} window={window} />
                    <StripPlayhead playback={playback} window={window} />
                </TrimSelector>
                <FrameSteppers trimEditor={trimEditor} />
                {clip.durationMs > MIN_TRIM_WINDOW_MS && <SourceOverview trimEditor={trimEditor} />}
            </View>
        </>
    );
}
