import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PlayButton } from '@/components/player/PlayButton';
import { Scrubber } from '@/components/player/Scrubber';
import { VideoStage } from '@/components/player/VideoStage';
import { VideoSurface } from '@/components/player/VideoSurface';
import { MediaImage } from '@/components/ui/MediaImage';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { tw } from '@/constants/theme';
import { ASPECTS } from '@/domain/exportSettings';
import { type Clip, findClip, type Project } from '@/domain/project';
import { findClipAtTime, getSequenceRange, type Sequence } from '@/domain/sequence';
import { getTrimRange } from '@/domain/trim';
import { useClipSource } from '@/hooks/useClipSource';
import { useCoverUpdate } from '@/hooks/useCoverUpdate';
import { usePlayback } from '@/hooks/usePlayback';
import { type PlayerMode, usePlayerMode } from '@/hooks/usePlayerMode';
import { usePreview } from '@/hooks/usePreview';
import { useScrubProxy } from '@/hooks/useScrubProxy';
import { useIsClipMissing } from '@/hooks/useSequence';
import type { ImportProgress } from '@/stores/importStore';
import type { SelectionStore } from '@/stores/selectionStore';

import { EditorStatus } from './EditorStatus';
import { PlaybackTime } from './PlaybackTime';
import { ClipTrack, SequenceTrack } from './SequenceTrack';

const MODE_OPTIONS = [
    { value: 'clip', label: 'Clip' },
    { value: 'sequence', label: 'Sequence' },
] as const;

interface EditorPlayerProps {
    project: Project;
    sequence: Sequence;
    firstClip: Clip;
    selection: SelectionStore;
    importProgress: ImportProgress | undefined;
}

export function EditorPlayer({
    project,
    sequence,
    firstClip,
    selection,
    importProgress,
}: EditorPlayerProps): ReactElement {
    const [mode, chooseMode] = usePlayerMode(sequence, selection);
    const selectedClip = findClip(project, useStore(selection).clipId) ?? firstClip;
    const isSelectedClipMissing = useIsClipMissing(selectedClip);
    const clipSource = useClipSource(selectedClip);
    const clipPlayback = usePlayback({ autoplay: true });
    // A source can be 4K, and the screen on top may need the same decoder.
    const isSourceReleased = !useIsFocused() && mode === 'clip';

    const preview = usePreview(sequence, { isEnabled: mode === 'sequence' && !importProgress });
    const proxySource = useScrubProxy(preview.file);
    const sequencePlayback = usePlayback({ autoplay: true });
    useCoverUpdate(preview.file);

    useEffect(() => {
        return sequencePlayback.subscribe(({ positionMs }, previous) => {
            if (positionMs === previous.positionMs) return;
            const clipId = findClipAtTime(sequence, positionMs)?.id ?? null;
            if (clipId !== selection.getState().clipId) selection.setState({ clipId });
        });
    }, [selection, sequence, sequencePlayback]);

    const surfaces = {
        clip: {
            source: isSelectedClipMissing ? null : clipSource,
            playback: clipPlayback,
            range: getTrimRange(selectedClip),
        },
        sequence: {
            source: preview.file?.source ?? null,
            scrubSource: proxySource,
            playback: sequencePlayback,
            range: getSequenceRange(sequence),
        },
    };
    const { playback, range } = surfaces[mode];

    function changeMode(nextMode: PlayerMode): void {
        if (playback.getState().isScrubbing) playback.endScrub();
        surfaces[nextMode].playback.setState({ isPlaying: playback.getState().isPlaying });
        clipPlayback.seekTo(selectedClip.trimInMs);
        chooseMode(nextMode);
    }

    return (
        <>
            <VideoStage
                aspectRatio={ASPECTS[project.exportAspect].ratio}
                style={tw`flex-1`}
                overlay={
                    <EditorStatus
                        mode={mode}
                        sequence={sequence}
                        selectedClip={selectedClip}
                        preview={preview}
                        importProgress={importProgress}
                    />
                }>
                {isSourceReleased ? (
                    <MediaImage path={selectedClip.thumbnailPath} style={tw`flex-1`} />
                ) : (
                    <VideoSurface {...surfaces[mode]} posterPath={selectedClip.thumbnailPath} />
                )}
            </VideoStage>
            <View style={tw`mt-2 flex-row items-center pl-1.5 pr-4`}>
                <PlayButton playback={playback} />
                <PlaybackTime playback={playback} range={range} />
                <SegmentedControl
                    label="Preview"
                    options={MODE_OPTIONS}
                    value={mode}
                    onChange={changeMode}
                />
            </View>
            <Scrubber playback={playback} range={range}>
                {mode === 'sequence' ? <SequenceTrack plan={sequence.plan} /> : <ClipTrack />}
            </Scrubber>
        </>
    );
}
