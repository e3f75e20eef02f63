import { attemptAsync } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ProjectScreenProps } from '@/components/app/ProjectRoute';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useApp';
import { useSequence } from '@/hooks/useSequence';
import { useVideoImport } from '@/hooks/useVideoImport';
import { createSelectionStore } from '@/stores/selectionStore';

import { ActionBar } from './ActionBar';
import { ClipStrip } from './ClipStrip';
import { EditorHeader } from './EditorHeader';
import { EditorPlayer } from './EditorPlayer';
import { EmptyEditor } from './EmptyEditor';
import { PhotoAccessSheet } from './PhotoAccessSheet';

export function EditorScreen({ project }: ProjectScreenProps): ReactElement {
    const { editor, imports, takes } = useStores();
    const sequence = useSequence(project);
    const videoImport = useVideoImport(project);
    const importProgress = useStore(imports, (state) => state[project.id]);
    const [selection] = useState(createSelectionStore);
    const isImporting = videoImport.isRunning || importProgress !== undefined;
    const [firstClip] = project.clips;

    // The Editor stays mounted under the project's other screens, so it bounds the undo history.
    useEffect(() => {
        void editor.refreshImages(project.id);
        return () => void attemptAsync(() => editor.closeProject(project.id));
    }, [editor, project.id]);

    // Retries a take that the Camera could not save.
    useFocusEffect(useCallback(() => void takes.savePendingTakes(), [takes]));

    return (
        <Screen>
            <EditorHeader project={project} />
            {firstClip ? (
                <>
                    <EditorPlayer
                        project={project}
                        sequence={sequence}
                        firstClip={firstClip}
                        selection={selection}
                        importProgress={importProgress}
                    />
                    <ClipStrip project={project} selection={selection} isImporting={isImporting} />
                    <ActionBar
                        projectId={project.id}
                        onImport={videoImport.startImport}
                        isImporting={isImporting}
                    />
                </>
            ) : (
                <EmptyEditor
                    projectId={project.id}
                    videoImport={videoImport}
                    importProgress={importProgress}
                />
            )}
            <PhotoAccessSheet videoImport={videoImport} />
        </Screen>
    );
}
