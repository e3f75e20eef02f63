import { MAX_CLIP_COUNT } from '@mosh-engine';
import { attemptAsync, isEqual, mapValues, omit, pick } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { MAX_UNDO_STEPS } from '@/constants/limits';
import { appendClip, checkClipLimit, updateClip } from '@/domain/edits';
import { type Clip, markEdited, type Project } from '@/domain/project';
import type { Services } from '@/services/types';
import { hasCurrentImages, writeClipImages } from '@/storage/clipFiles';
import { toAbsolutePath } from '@/storage/paths';
import { completeDeletions } from '@/storage/pendingDeletions';
import { deleteUnusedImages } from '@/storage/projectImages';

import type { ProjectsStore, ProjectUpdate } from './projectsStore';

type Snapshot = Pick<Project, 'clips' | 'transitions'>;

interface History {
    undoStack: Snapshot[];
    redoStack: Snapshot[];
}

/** Both maps are keyed by project id. */
interface EditorState {
    histories: Record<string, History>;
    missingClipIds: Record<string, string[]>;
}

export interface EditorStore extends StoreApi<EditorState> {
    /** Saves the edit. A change to clips or transitions becomes one undo step. */
    editProject: (projectId: string, edit: ProjectUpdate) => void;
    /** Appends `clip` to its project. No undo step removes it, since a take has no other copy. */
    addClip: (clip: Clip) => void;
    undoEdit: (projectId: string) => void;
    redoEdit: (projectId: string) => void;
    /** Brings thumbnails and last frames up to date with the trims. Never rejects. */
    refreshImages: (projectId: string) => Promise<void>;
    checkSources: (projectId: string) => void;
    /** Discards the history, and deletes the files that only undo could restore. */
    closeProject: (projectId: string) => Promise<void>;
}

const EMPTY_HISTORY: History = { undoStack: [], redoStack: [] };

function takeSnapshot(project: Project): Snapshot {
    return pick(project, ['clips', 'transitions']);
}

export function createEditorStore(services: Services, projects: ProjectsStore): EditorStore {
    const { files } = services;
    const store = createStore<EditorState>(() => ({ histories: {}, missingClipIds: {} }));

    function getHistory(projectId: string): History {
        return store.getState().histories[projectId] ?? EMPTY_HISTORY;
    }

    function refreshImages(projectId: string): Promise<void> {
        return projects.runLocked(projectId, async () => {
            const clips = projects.getState().projectsById[projectId]?.clips ?? [];
            for (const clip of clips) {
                if (hasCurrentImages(clip)) continue;
                // After a failure the clip keeps its previous images until the next refresh.
                await attemptAsync(async () => {
                    const images = await writeClipImages(services, clip);
                    projects.updateProject(projectId, (project) =>
                        updateClip(project, clip.id, images),
                    );
                });
            }
        });
    }

    function commitEdit(editedProject: Project, history: History): void {
        const projectId = editedProject.id;
        projects.updateProject(projectId, () => markEdited(editedProject));
        store.setState(({ histories }) => ({ histories: { ...histories, [projectId]: history } }));
        void refreshImages(projectId);
    }

    function editProject(projectId: string, edit: ProjectUpdate): void {
        const project = projects.getProject(projectId);
        const editedProject = edit(project);
        if (isEqual(project, editedProject)) return;
        const history = getHistory(projectId);
        const snapshot = takeSnapshot(project);
        const undoStack = [...history.undoStack, snapshot].slice(-MAX_UNDO_STEPS);
        const isUndoable = !isEqual(snapshot, takeSnapshot(editedProject));
        commitEdit(editedProject, isUndoable ? { undoStack, redoStack: [] } : history);
    }

    function addClip(clip: Clip): void {
        const project = projects.getProject(clip.projectId);
        checkClipLimit(project);
        // A snapshot that is at the clip limit cannot take the clip, so it is dropped.
        const history = mapValues(getHistory(project.id), (stack) =>
            stack
                .filter(({ clips }) => clips.length < MAX_CLIP_COUNT)
                .map((snapshot) => takeSnapshot(appendClip({ ...project, ...snapshot }, clip))),
        );
        commitEdit(appendClip(project, clip), history);
    }

    function restoreSnapshot(projectId: string, from: keyof History, to: keyof History): void {
        const project = projects.getProject(projectId);
        const history = getHistory(projectId);
        const snapshot = history[from].at(-1);
        if (!snapshot) return;
        commitEdit(
            { ...project, ...snapshot },
            {
                ...history,
                [from]: history[from].slice(0, -1),
                [to]: [...history[to], takeSnapshot(project)],
            },
        );
        checkSources(projectId);
    }

    function checkSources(projectId: string): void {
        const clips = projects.getState().projectsById[projectId]?.clips ?? [];
        const clipIds = clips
            .filter((clip) => !files.getFileInfo(toAbsolutePath(files, clip.sourcePath))?.sizeBytes)
            .map((clip) => clip.id);
        const { missingClipIds } = store.getState();
        if (isEqual(clipIds, missingClipIds[projectId] ?? [])) return;
        store.setState({ missingClipIds: { ...missingClipIds, [projectId]: clipIds } });
    }

    async function closeProject(projectId: string): Promise<void> {
        store.setState(({ histories }) => ({ histories: omit(histories, [projectId]) }));
        await projects.runLocked(projectId, () => {
            const project = projects.getState().projectsById[projectId];
            // An edit made while this task waited for the lock can still be undone.
            if (!project || !isEqual(getHistory(projectId), EMPTY_HISTORY)) return;
            completeDeletions(services, projectId);
            deleteUnusedImages(files, project);
        });
    }

    return {
        ...store,
        editProject,
        addClip,
        undoEdit: (projectId) => restoreSnapshot(projectId, 'undoStack', 'redoStack'),
        redoEdit: (projectId) => restoreSnapshot(projectId, 'redoStack', 'undoStack'),
        refreshImages,
        checkSources,
        closeProject,
    };
}
