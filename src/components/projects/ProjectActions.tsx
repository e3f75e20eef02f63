import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import type { Project } from '@/domain/project';
import { useStores } from '@/hooks/useApp';
import { showErrorToast } from '@/utils/reportErrors';

import { type ProjectAction, ProjectSheetContent } from './ProjectSheetContent';
import { RenameDialog } from './RenameDialog';

interface ProjectActionsProps {
    project: Project;
    onDuplicate: (projectId: string) => void;
    /** Runs once the sheet and any dialog have closed. */
    onFinished: () => void;
}

/** The long-press sheet, and the dialogs that it leads to. */
export function ProjectActions({
    project,
    onDuplicate,
    onFinished,
}: ProjectActionsProps): ReactElement {
    const { projects } = useStores();
    const [visibleModal, setVisibleModal] = useState<'sheet' | 'rename' | 'delete' | null>('sheet');
    const [selectedAction, setSelectedAction] = useState<ProjectAction | null>(null);

    function closeModal(): void {
        setVisibleModal(null);
    }

    function selectAction(action: ProjectAction): void {
        setSelectedAction(action);
        closeModal();
    }

    function runSelectedAction(): void {
        if (selectedAction === 'rename' || selectedAction === 'delete') {
            setVisibleModal(selectedAction);
            return;
        }
        if (selectedAction === 'duplicate') onDuplicate(project.id);
        onFinished();
    }

    function deleteProject(): void {
        closeModal();
        projects
            .deleteProject(project.id)
            .catch((error: unknown) => showErrorToast('The project wasn’t deleted', error));
    }

    return (
        <>
            <Sheet
                isVisible={visibleModal === 'sheet'}
                onClose={closeModal}
                onHidden={runSelectedAction}>
                <ProjectSheetContent project={project} onSelect={selectAction} />
            </Sheet>
            <RenameDialog
                isVisible={visibleModal === 'rename'}
                project={project}
                onClose={closeModal}
                onHidden={onFinished}
            />
            <Dialog
                isVisible={visibleModal === 'delete'}
                title={`Delete “${project.name}”?`}
                message="Its edits and camera takes are gone for good. Videos in your gallery stay."
                confirm={{ label: 'Delete', isDestructive: true, onPress: deleteProject }}
                onClose={closeModal}
                onHidden={onFinished}
            />
        </>
    );
}
