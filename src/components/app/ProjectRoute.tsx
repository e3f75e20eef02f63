import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import type { Project } from '@/domain/project';
import { useStores } from '@/hooks/useApp';
import { useIsInForeground } from '@/hooks/useIsInForeground';

import { NotFoundScreen } from './NotFoundScreen';

export interface ProjectScreenProps {
    project: Project;
}

/** Returns the project that the route names, and checks its sources whenever the screen is shown. */
export function useRouteProject(): Project | undefined {
    const { projectId } = useLocalSearchParams<{ projectId: string }>();
    const { projects, editor } = useStores();
    const isFocused = useIsFocused();
    const isInForeground = useIsInForeground();

    useLayoutEffect(() => {
        if (isFocused && isInForeground) editor.checkSources(projectId);
    }, [editor, isFocused, isInForeground, projectId]);

    return useStore(projects, ({ projectsById }) =>
        Object.hasOwn(projectsById, projectId) ? projectsById[projectId] : undefined,
    );
}

export function ProjectRoute({
    screen: ProjectScreen,
}: {
    screen: ComponentType<ProjectScreenProps>;
}): ReactElement {
    const project = useRouteProject();
    return project ? <ProjectScreen key={project.id} project={project} /> : <NotFoundScreen />;
}
