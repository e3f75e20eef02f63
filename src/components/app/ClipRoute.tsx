import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, useState } from 'react';

import { type Clip, findClip, type Project } from '@/domain/project';

import { NotFoundScreen } from './NotFoundScreen';
import { useRouteProject } from './ProjectRoute';

export interface ClipScreenProps {
    project: Project;
    clip: Clip;
}

export function ClipRoute({
    screen: ClipScreen,
}: {
    screen: ComponentType<ClipScreenProps>;
}): ReactElement {
    const { clipId } = useLocalSearchParams<{ clipId: string }>();
    const project = useRouteProject();
    const storedClip = project && findClip(project, clipId);
    // A clip that was just deleted stays on screen until the screen has closed.
    const [clip, setClip] = useState(storedClip);
    if (storedClip && storedClip !== clip) setClip(storedClip);

    if (!project || !clip) return <NotFoundScreen />;
    return <ClipScreen key={clip.id} project={project} clip={clip} />;
}
