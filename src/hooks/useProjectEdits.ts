import { toast } from 'sonner-native';

import { removeClip } from '@/domain/edits';
import type { ProjectUpdate } from '@/stores/projectsStore';
import { reportErrors } from '@/utils/reportErrors';

import { useStores } from './useApp';

const FAILURE_TITLE = 'Your change wasn’t saved';
const UNDO_TOAST_DURATION_MS = 6000;

/** Each function shows a failed save as a toast, and returns true after a successful one. */
interface ProjectEdits {
    editProject: (edit: ProjectUpdate) => boolean;
    undoEdit: () => boolean;
    redoEdit: () => boolean;
    /** Also shows `message` with an Undo button. */
    deleteClip: (clipId: string, message: string) => boolean;
}

export function useProjectEdits(projectId: string): ProjectEdits {
    const { editor } = useStores();

    function editProject(edit: ProjectUpdate): boolean {
        return reportErrors(FAILURE_TITLE, () => editor.editProject(projectId, edit));
    }

    function undoEdit(): boolean {
        return reportErrors(FAILURE_TITLE, () => editor.undoEdit(projectId));
    }

    function redoEdit(): boolean {
        return reportErrors(FAILURE_TITLE, () => editor.redoEdit(projectId));
    }

    function deleteClip(clipId: string, message: string): boolean {
        if (!editProject((project) => removeClip(project, clipId))) return false;
        const toastId = toast(message, {
            action: { label: 'Undo', onClick: undoEdit },
            duration: UNDO_TOAST_DURATION_MS,
        });
        // After any later history change, the button would undo something else.
        const unsubscribe = editor.subscribe((state, previousState) => {
            if (state.histories[projectId] === previousState.histories[projectId]) return;
            toast.dismiss(toastId);
            unsubscribe();
        });
        return true;
    }

    return { editProject, undoEdit, redoEdit, deleteClip };
}
