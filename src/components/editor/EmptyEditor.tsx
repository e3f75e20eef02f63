import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { tw } from '@/constants/theme';
import type { VideoImport } from '@/hooks/useVideoImport';
import type { ImportProgress } from '@/stores/importStore';
import { openCamera } from '@/utils/navigation';

import { describeImportProgress } from './importProgress';

function EmptyCards(): ReactElement {
    const cardStyle = tw`h-36 w-26 items-center justify-center rounded-panel border border-dashed border-border bg-surface`;
    return (
        <View style={tw`flex-row items-center justify-center gap-3`}>
            <View style={cardStyle}>
                <Icon name="color-palette-outline" size={30} color="textMuted" />
            </View>
            <View style={cardStyle}>
                <Icon name="walk-outline" size={30} color="textMuted" />
            </View>
            <View
                style={tw`absolute size-12 items-center justify-center rounded-panel border-[3px] border-background bg-border`}>
                <Icon name="water" size={20} />
            </View>
        </View>
    );
}

interface EmptyEditorProps {
    projectId: string;
    videoImport: VideoImport;
    importProgress: ImportProgress | undefined;
}

export function EmptyEditor({
    projectId,
    videoImport,
    importProgress,
}: EmptyEditorProps): ReactElement {
    const progress = importProgress && describeImportProgress(importProgress);
    return (
        <EmptyState
            illustration={<EmptyCards />}
            title={progress?.label ?? 'Add a clip'}
            message="The first clip gives the colours. The next one moves them.">
            {progress ? (
                <ProgressBar {...progress} style={tw`my-6 w-48`} />
            ) : (
                <>
                    <Button
                        label="Import"
                        icon="images-outline"
                        isBusy={videoImport.isRunning}
                        onPress={videoImport.startImport}
                    />
                    <Button
                        label="Camera"
                        icon="videocam-outline"
                        variant="secondary"
                        onPress={() => openCamera(projectId)}
                    />
                </>
            )}
        </EmptyState>
    );
}
