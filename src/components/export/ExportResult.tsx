import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { PlayButton } from '@/components/player/PlayButton';
import { VideoStage } from '@/components/player/VideoStage';
import { VideoSurface } from '@/components/player/VideoSurface';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { tw } from '@/constants/theme';
import { formatBytes, formatSize, formatTimecode } from '@/domain/format';
import { getCoverPath, type Project } from '@/domain/project';
import { getSequenceRange, type Sequence } from '@/domain/sequence';
import { useServices } from '@/hooks/useApp';
import { usePlayback } from '@/hooks/usePlayback';
import { playHaptic } from '@/services/haptics';

import { ShareActions } from './ShareActions';

interface ExportResultProps {
    project: Project;
    sequence: Sequence;
    outputPath: string;
}

export function ExportResult({ project, sequence, outputPath }: ExportResultProps): ReactElement {
    const { files } = useServices();
    const playback = usePlayback({ autoplay: true });
    const aspectRatio = sequence.size.width / sequence.size.height;
    const details = [
        formatSize(sequence.size),
        formatTimecode(sequence.durationMs),
        formatBytes(files.getFileInfo(outputPath)?.sizeBytes ?? 0),
    ];

    useEffect(() => playHaptic('success'), []);

    return (
        <>
            <ScreenHeader backKind="close" />
            <View style={tw`flex-1 justify-center gap-4 pb-4`}>
                <VideoStage aspectRatio={aspectRatio} style={tw`flex-1`} hasPictureHeight>
                    <VideoSurface
                        source={{ key: outputPath, uri: files.getUri(outputPath), offsetMs: 0 }}
                        posterPath={getCoverPath(project)}
                        playback={playback}
                        range={getSequenceRange(sequence)}
                    />
                    <PlayButton playback={playback} isOverPicture />
                </VideoStage>
                <View style={tw`items-center gap-1 px-4`}>
                    <View style={tw`flex-row items-center gap-2`}>
                        <Icon name="checkmark-circle" size={24} color="accent" />
                        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.15}>
                            Your video is ready
                        </AppText>
                    </View>
                    <AppText variant="monoSmall" color="textMuted" style={tw`text-center`}>
                        {details.join(' · ')}
                    </AppText>
                </View>
            </View>
            <ShareActions outputPath={outputPath} />
        </>
    );
}
