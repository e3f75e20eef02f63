import { orderBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, useBottomInset } from '@/components/ui/Screen';
import { tw } from '@/constants/theme';
import type { Project } from '@/domain/project';
import { useStores } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProjectCreation } from '@/hooks/useProjectCreation';
import { openSettings } from '@/utils/navigation';

import { NoProjects } from './NoProjects';
import { ProjectActions } from './ProjectActions';
import { type GridItem, ProjectGrid } from './ProjectGrid';

/** Lets the last row scroll clear of the floating button. */
const FLOATING_BUTTON_CLEARANCE = 64;

export function ProjectsScreen(): ReactElement {
    const { projects } = useStores();
    const { projectsById, unreadableProjects } = useStore(projects);
    const { createProject, demoCreation } = useProjectCreation();
    const duplication = useAsyncAction('The project wasn’t duplicated', projects.duplicateProject);
    const [selectedProject, setSelectedProject] = useState<Project | null>(null);
    const bottomInset = useBottomInset();

    const newestFirst = orderBy(Object.values(projectsById), ['updatedAt'], ['desc']);
    const items: GridItem[] = [
        ...newestFirst.map((project) => ({ kind: 'project' as const, project })),
        ...unreadableProjects.map((project) => ({ kind: 'unreadable' as const, project })),
    ];
    if (duplication.isRunning) items.unshift({ kind: 'duplicating' });
    const hasItems = items.length > 0;

    const demoButton = (
        <Button
            label="Demo"
            icon="sparkles"
            variant="secondary"
            isSmall={hasItems}
            isBusy={demoCreation.isRunning}
            onPress={demoCreation.run}
        />
    );

    return (
        <Screen hasBottomInset={false}>
            <View style={tw`flex-row items-center gap-2 pb-4 pl-4 pr-1.5 pt-2`}>
                <AppText
                    role="heading"
                    variant="display"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1}
                    style={tw`flex-1`}>
                    Projects
                </AppText>
                {hasItems && demoButton}
                <IconButton icon="settings-outline" label="Settings" onPress={openSettings} />
            </View>
            {hasItems ? (
                <>
                    <ProjectGrid
                        items={items}
                        paddingBottom={bottomInset + FLOATING_BUTTON_CLEARANCE}
                        onShowActions={setSelectedProject}
                    />
                    <IconButton
                        icon="add"
                        label="New project"
                        iconSize={32}
                        color="background"
                        onPress={createProject}
                        style={[
                            tw`absolute right-5 size-15 bg-accent shadow-lg`,
                            { bottom: bottomInset + 8 },
                        ]}
                    />
                </>
            ) : (
                <NoProjects>
                    <Button label="New project" icon="add" onPress={createProject} />
                    {demoButton}
                </NoProjects>
            )}
            {selectedProject && (
                <ProjectActions
                    // A deleted project stays in its dialog until the dialog has closed.
                    project={projectsById[selectedProject.id] ?? selectedProject}
                    onDuplicate={duplication.run}
                    onFinished={() => setSelectedProject(null)}
                />
            )}
        </Screen>
    );
}
