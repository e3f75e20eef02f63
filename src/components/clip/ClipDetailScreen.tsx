import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { toast } from 'sonner-native';

import type { ClipScreenProps } from '@/components/app/ClipRoute';
import { MISSING_SOURCE_TEXT } from '@/components/player/StageMessage';
import { Button } from '@/components/ui/Button';
import { EmptyState, IconTile } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { HeaderTitle, ScreenHeader } from '@/components/ui/ScreenHeader';
import { tw } from '@/constants/theme';
import { ASPECTS } from '@/domain/exportSettings';
import { formatSize } from '@/domain/format';
import { findClip } from '@/domain/project';
import { useStores } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProjectEdits } from '@/hooks/useProjectEdits';
import { useIsClipMissing } from '@/hooks/useSequence';
import { goBack } from '@/utils/navigation';

import { ClipTrimmer } from './ClipTrimmer';

export function ClipDetailScreen({ project, clip }: ClipScreenProps): ReactElement {
    const { imports } = useStores();
    const { deleteClip } = useProjectEdits(project.id);
    const isMissing = useIsClipMissing(clip);
    const title = `Clip ${clip.order + 1}`;
    const details = [
        formatSize(clip),
        `${Math.round(clip.fps)} fps`,
        clip.isHdr && 'HDR converted',
    ];

    const duplication = useAsyncAction('The clip wasn’t duplicated', async () => {
        await imports.duplicateClip(clip);
        toast.success('Copy added to the end', { duration: 2000 });
    });

    function handleDelete(): void {
        // The second tap of a double tap finds the clip already deleted.
        if (findClip(project, clip.id) && deleteClip(clip.id, `${title} deleted`)) goBack();
    }

    return (
        <Screen>
            <ScreenHeader
                actions={
                    !isMissing && (
                        <IconButton
                            icon="duplicate-outline"
                            label="Duplicate clip"
                            disabled={duplication.isRunning}
                            onPress={duplication.run}
                        />
                    )
                }>
                <HeaderTitle title={title} subtitle={compact(details).join(' · ')} />
            </ScreenHeader>
            {isMissing ? (
                <EmptyState
                    illustration={<IconTile icon="alert-circle-outline" />}
                    {...MISSING_SOURCE_TEXT}
                />
            ) : (
                <ClipTrimmer clip={clip} cropAspectRatio={ASPECTS[project.exportAspect].ratio} />
            )}
            <Button
                label="Delete clip"
                icon="trash-outline"
                variant="danger"
                onPress={handleDelete}
                style={tw`mx-4 mt-1`}
            />
        </Screen>
    );
}
