import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { PreviewStatus } from '@/components/player/PreviewStatus';
import { VideoStage } from '@/components/player/VideoStage';
import { VideoSurface } from '@/components/player/VideoSurface';
import { Button } from '@/components/ui/Button';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { tw } from '@/constants/theme';
import { ASPECTS } from '@/domain/exportSettings';
import { getCoverPath, type Project } from '@/domain/project';
import { getSequenceRange, type Sequence } from '@/domain/sequence';
import { usePlayback } from '@/hooks/usePlayback';
import { usePreview } from '@/hooks/usePreview';

import { ExportNotices, ExportSummary } from './ExportSummary';
import { FormatControls } from './FormatControls';

interface ExportSettingsProps {
    project: Project;
    sequence: Sequence;
    onRender: () => void;
}

export function ExportSettings({ project, sequence, onRender }: ExportSettingsProps): ReactElement {
    const preview = usePreview(sequence);
    const playback = usePlayback({ autoplay: true });
    return (
        <>
            <ScreenHeader backKind="close">
                <HeaderTitle title="Export" />
            </ScreenHeader>
            <ScrollView
                alwaysBounceVertical={false}
                indicatorStyle="white"
                contentContainerStyle={tw`grow gap-2 px-4`}>
                <VideoStage
                    aspectRatio={ASPECTS[project.exportAspect].ratio}
                    overlay={<PreviewStatus preview={preview} sequence={sequence} />}
                    style={tw`mx-0 mb-1 min-h-32 grow`}>
                    <VideoSurface
                        source={preview.file?.source ?? null}
                        posterPath={getCoverPath(project)}
                        playback={playback}
                        range={getSequenceRange(sequence)}
                    />
                </VideoStage>
                <ExportNotices project={project} sequence={sequence} />
                <FormatControls project={project} />
                <ExportSummary sequence={sequence} />
            </ScrollView>
            <Button label="Render" onPress={onRender} style={tw`mx-4 mt-2`} />
        </>
    );
}
