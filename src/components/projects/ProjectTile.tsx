import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DurationTag } from '@/components/ui/DurationTag';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, tw } from '@/constants/theme';
import { formatCount, formatEditTime, formatTimecode } from '@/domain/format';
import type { Project, UnreadableProject } from '@/domain/project';
import { getSequence } from '@/domain/sequence';
import { playHaptic } from '@/services/haptics';
import { openEditor } from '@/utils/navigation';

import { CoverFrame, ProjectCover } from './ProjectCover';

function TileCaption({ title, detail }: { title: string; detail: string }): ReactElement {
    return (
        <View style={tw`mt-2`}>
            <AppText variant="bodyStrong" numberOfLines={1}>
                {title}
            </AppText>
            <AppText variant="small" color="textMuted" numberOfLines={1}>
                {detail}
            </AppText>
        </View>
    );
}

interface ProjectTileProps {
    project: Project;
    now: Date;
    onShowActions: (project: Project) => void;
}

export function ProjectTile({ project, now, onShowActions }: ProjectTileProps): ReactElement {
    const clipCount = formatCount(project.clips.length, 'clip');
    const duration = formatTimecode(getSequence(project).durationMs);
    const editTime = formatEditTime(project.updatedAt, now);

    function showActions(): void {
        playHaptic('impact');
        onShowActions(project);
    }

    return (
        <Touchable
            aria-label={`${project.name}, ${clipCount}, ${duration}, edited ${editTime}`}
            accessibilityActions={[{ name: 'showActions', label: 'Rename, duplicate or delete' }]}
            onAccessibilityAction={showActions}
            onPress={() => openEditor(project.id)}
            onLongPress={showActions}
            delayLongPress={350}>
            <CoverFrame>
                <ProjectCover project={project} />
                <DurationTag text={duration} style={tw`bottom-2 right-2`} />
            </CoverFrame>
            <TileCaption title={project.name} detail={`${clipCount} · ${editTime}`} />
        </Touchable>
    );
}

export function DuplicatingTile(): ReactElement {
    return (
        <View accessible aria-busy>
            <CoverFrame>
                <ActivityIndicator color={COLORS.text} />
            </CoverFrame>
            <TileCaption title="Duplicating…" detail="Copying the clips" />
        </View>
    );
}

interface UnreadableTileProps {
    project: UnreadableProject;
    onPress: () => void;
}

export function UnreadableTile({ project, onPress }: UnreadableTileProps): ReactElement {
    const needsUpdate = project.reason === 'newerVersion';
    return (
        <Touchable onPress={onPress}>
            <CoverFrame>
                <Icon
                    name={needsUpdate ? 'arrow-up-circle-outline' : 'warning-outline'}
                    size={28}
                    color="textMuted"
                />
            </CoverFrame>
            <TileCaption
                title="Can’t be opened"
                detail={needsUpdate ? 'Update the app' : 'Its clips are kept'}
            />
        </Touchable>
    );
}
