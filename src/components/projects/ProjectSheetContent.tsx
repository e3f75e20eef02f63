import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/Panel';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, tw } from '@/constants/theme';
import { formatCount, formatTimecode } from '@/domain/format';
import type { Project } from '@/domain/project';
import { getSequence } from '@/domain/sequence';

import { CoverFrame, ProjectCover } from './ProjectCover';

export type ProjectAction = 'rename' | 'duplicate' | 'delete';

const ACTIONS: { action: ProjectAction; label: string; icon: IconName; color: ColorName }[] = [
    { action: 'rename', label: 'Rename', icon: 'pencil', color: 'text' },
    { action: 'duplicate', label: 'Duplicate', icon: 'copy-outline', color: 'text' },
    { action: 'delete', label: 'Delete', icon: 'trash-outline', color: 'danger' },
];

interface ProjectSheetContentProps {
    project: Project;
    onSelect: (action: ProjectAction) => void;
}

export function ProjectSheetContent({ project, onSelect }: ProjectSheetContentProps): ReactElement {
    const duration = formatTimecode(getSequence(project).durationMs);
    return (
        <>
            <View style={tw`flex-row items-center gap-3.5 px-5 pb-3.5 pt-1`}>
                <CoverFrame style={tw`w-12 rounded-lg bg-surfaceRaised`}>
                    <ProjectCover project={project} />
                </CoverFrame>
                <View style={tw`flex-1`}>
                    <AppText role="heading" variant="headline" numberOfLines={3}>
                        {project.name}
                    </AppText>
                    <AppText variant="small" color="textMuted">
                        {formatCount(project.clips.length, 'clip')} · {duration}
                    </AppText>
                </View>
            </View>
            <Divider />
            {ACTIONS.map(({ action, label, icon, color }) => (
                <Touchable
                    key={action}
                    onPress={() => onSelect(action)}
                    style={tw`h-14 flex-row items-center gap-3.5 px-5`}>
                    <Icon name={icon} color={color} />
                    <AppText color={color}>{label}</AppText>
                </Touchable>
            ))}
        </>
    );
}
