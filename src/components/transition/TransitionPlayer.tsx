import { toMilliseconds, type TransitionSettings } from '@mosh-engine';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PreviewStatus } from '@/components/player/PreviewStatus';
import { Scrubber } from '@/components/player/Scrubber';
import { VideoStage } from '@/components/player/VideoStage';
import { VideoSurface } from '@/components/player/VideoSurface';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { MediaImage } from '@/components/ui/MediaImage';
import { tw } from '@/constants/theme';
import type { Sequence } from '@/domain/sequence';
import {
    describeTransition,
    getTransitionRanges,
    type Join,
    type TransitionRanges,
} from '@/domain/transitionPreview';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePlayback } from '@/hooks/usePlayback';
import { usePreview } from '@/hooks/usePreview';
import { useStableValue } from '@/hooks/useStableValue';

import { TickBar } from './TickBar';

const MIN_STAGE_HEIGHT = 150;
/** Everything below the picture, with the return slider shown. */
const CONTROLS_HEIGHT = 406;

function SourceThumbnail({ path, label }: { path: string; label: string }): ReactElement {
    return (
        <View style={tw`items-center gap-1.5`}>
            <MediaImage path={path} style={tw`h-17 w-12 rounded-lg`} />
            <AppText variant="caption" color="textMuted">
                {label}
            </AppText>
        </View>
    );
}

interface TransitionPlayerProps {
    sequence: Sequence;
    join: Join;
    /** The controls, between the picture and the preview button. */
    children: ReactNode;
}

export function TransitionPlayer({
    sequence,
    join,
    children,
}: TransitionPlayerProps): ReactElement {
    const ranges = getTransitionRanges(join.clipPlan, sequence.plan.frameCount);
    const preview = usePreview(sequence, { frameRange: ranges.effect });
    const playback = usePlayback({ autoplay: true });
    const isPlaying = useStore(playback, (state) => state.isPlaying);
    // "Preview transition" limits playback to the join until the next edit or tap on the picture.
    const transition = useStableValue(join.clipPlan.transition);
    const [previewedTransition, setPreviewedTransition] = useState<TransitionSettings | null>(null);
    const rangeName: keyof TransitionRanges =
        previewedTransition === transition ? 'join' : 'effect';
    const startMs = toMilliseconds(ranges.effect.start);
    const [{ height }, handleLayout] = useLayoutSize();
    // A fixed height keeps the picture still when a change of mode adds or removes controls.
    const stageHeight = Math.max(MIN_STAGE_HEIGHT, height - CONTROLS_HEIGHT);

    useEffect(() => {
        playback.seekTo(startMs);
        playback.setState({ isPlaying: playback.getInitialState().isPlaying });
    }, [playback, startMs, transition]);

    function playJoin(): void {
        setPreviewedTransition(transition);
        playback.seekTo(startMs);
        playback.setState({ isPlaying: true });
    }

    function toggleEffectPlayback(): void {
        setPreviewedTransition(null);
        playback.setState({ isPlaying: rangeName === 'join' || !isPlaying });
    }

    return (
        <View onLayout={handleLayout} style={tw`flex-1`}>
            <VideoStage
                aspectRatio={sequence.size.width / sequence.size.height}
                style={{ height: stageHeight }}
                sides={[
                    <SourceThumbnail
                        key="from"
                        path={join.fromClip.lastFramePath}
                        label="Colours"
                    />,
                    <SourceThumbnail key="to" path={join.toClip.thumbnailPath} label="Motion" />,
                ]}
                overlay={<PreviewStatus preview={preview} sequence={sequence} />}>
                <VideoSurface
                    source={preview.file?.source ?? null}
                    posterPath={join.fromClip.lastFramePath}
                    playback={playback}
                    range={{ startMs, endMs: toMilliseconds(ranges[rangeName].end) }}
                    isLooping={rangeName === 'effect'}
                    onPress={toggleEffectPlayback}
                    pressLabel={
                        isPlaying && rangeName === 'effect' ? 'Pause' : 'Play the whole transition'
                    }
                />
                {!isPlaying && (
                    <View
                        style={[
                            tw`absolute bottom-2 left-2 rounded-full bg-background/60 p-2`,
                            { pointerEvents: 'none' },
                        ]}>
                        <Icon name="play" size={16} />
                    </View>
                )}
            </VideoStage>
            <Scrubber
                playback={playback}
                range={{ startMs, endMs: toMilliseconds(ranges.effect.end) }}>
                <TickBar plan={sequence.plan} clipPlan={join.clipPlan} frameRange={ranges.effect} />
            </Scrubber>
            <AppText
                accessibilityLiveRegion="polite"
                variant="small"
                color="textMuted"
                style={tw`-mt-1.5 px-2 pb-2.5 text-center`}>
                {describeTransition(join.clipPlan)}
            </AppText>
            {children}
            <Button
                label="Preview transition"
                icon="play"
                onPress={playJoin}
                style={tw`mx-4 mt-2`}
            />
        </View>
    );
}
