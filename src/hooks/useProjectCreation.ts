import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef } from 'react';

import { openEditor } from '@/utils/navigation';
import { reportErrors } from '@/utils/reportErrors';

import { useStores } from './useApp';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';

/** Both create a project and open it in the Editor. */
interface ProjectCreation {
    createProject: () => void;
    demoCreation: AsyncAction<[]>;
}

export function useProjectCreation(): ProjectCreation {
    const { projects } = useStores();
    const navigation = useNavigation();
    // Ignores the second tap of a double tap, which arrives before the Editor covers the screen.
    const isOpeningEditor = useRef(false);

    useFocusEffect(
        useCallback(() => {
            isOpeningEditor.current = false;
        }, []),
    );

    function createProject(): void {
        if (isOpeningEditor.current) return;
        isOpeningEditor.current = reportErrors('The project wasn’t created', () =>
            openEditor(projects.createProject().id),
        );
    }

    const demoCreation = useAsyncAction('The demo wasn’t copied', async () => {
        const project = await projects.createDemoProject();
        if (navigation.isFocused()) openEditor(project.id);
    });

    return { createProject, demoCreation };
}
