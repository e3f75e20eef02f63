import { attempt, differenceBy, omit } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { createEmptyProject } from '@/domain/newProject';
import type { Project } from '@/domain/project';
import { getUniqueName, getUntitledName } from '@/domain/projectName';
import type { Services } from '@/services/types';
import { copyDemoContent, DEMO_PROJECT_NAME } from '@/storage/demoProject';
import {
    completeDeletion,
    createProvisionalDirectory,
    scheduleDeletion,
} from '@/storage/pendingDeletions';
import { copyProjectContent } from '@/storage/projectCopy';
import { getPreviewCoverPath, writeCover } from '@/storage/projectImages';
import {
    deleteProjectRecord,
    type LoadedProjects,
    loadProjects,
    writeProject,
} from '@/storage/projectRepository';

import { createProjectLocks, type RunLocked } from './projectLocks';
import type { SettingsStore } from './settingsStore';

export type ProjectUpdate = (project: Project) => Project;

/** Every action writes the record before it changes the state, and throws if the write fails. */
export interface ProjectsStore extends StoreApi<LoadedProjects> {
    runLocked: RunLocked;
    /** Throws if the project does not exist. */
    getProject: (projectId: string) => Project;
    createProject: () => Project;
    createDemoProject: () => Promise<Project>;
    duplicateProject: (projectId: string) => Promise<Project>;
    updateProject: (projectId: string, update: ProjectUpdate) => void;
    updateCover: (projectId: string, previewPath: string, timeMs: number) => Promise<void>;
    deleteProject: (projectId: string) => Promise<void>;
}

export function createProjectsStore(services: Services, settings: SettingsStore): ProjectsStore {
    const { records, files } = services;
    const store = createStore<LoadedProjects>(() => loadProjects(records));
    const runLocked = createProjectLocks();

    function getProject(projectId: string): Project {
        const project = store.getState().projectsById[projectId];
        if (!project) throw new Error(`No project has the id ${projectId}`);
        return project;
    }

    function listNames(): string[] {
        return Object.values(store.getState().projectsById).map((project) => project.name);
    }

    function saveProject(project: Project): Project {
        const { projectsById } = store.getState();
        const previousClips = projectsById[project.id]?.clips ?? [];
        for (const clip of differenceBy(previousClips, project.clips, ({ id }) => id)) {
            scheduleDeletion(records, { projectId: project.id, clipId: clip.id });
        }
        writeProject(records, project);
        store.setState({ projectsById: { ...projectsById, [project.id]: project } });
        return project;
    }

    function createUnsavedProject(name: string): Project {
        return createEmptyProject(randomUUID(), name, settings.getState().defaultQuality);
    }

    function createFilledProject(
        name: string,
        fillProject: (emptyProject: Project) => Promise<Project>,
    ): Promise<Project> {
        const project = createUnsavedProject(name);
        return createProvisionalDirectory(services, { projectId: project.id }, async () =>
            saveProject(await fillProject(project)),
        );
    }

    function createProject(): Project {
        return saveProject(createUnsavedProject(getUntitledName(listNames())));
    }

    function createDemoProject(): Promise<Project> {
        const name = getUniqueName(DEMO_PROJECT_NAME, '', listNames());
        return createFilledProject(name, (project) => copyDemoContent(services, project));
    }

    function duplicateProject(projectId: string): Promise<Project> {
        return runLocked(projectId, () => {
            const original = getProject(projectId);
            const name = getUniqueName(original.name, ' copy', listNames());
            return createFilledProject(name, (copy) => copyProjectContent(files, original, copy));
        });
    }

    function updateProject(projectId: string, update: ProjectUpdate): void {
        saveProject(update(getProject(projectId)));
    }

    function updateCover(projectId: string, previewPath: string, timeMs: number): Promise<void> {
        return runLocked(projectId, async () => {
            const thumbnailPath = getPreviewCoverPath(projectId, previewPath);
            if (thumbnailPath === getProject(projectId).thumbnailPath) return;
            await writeCover(services, previewPath, timeMs, thumbnailPath);
            updateProject(projectId, (current) => ({ ...current, thumbnailPath }));
        });
    }

    async function deleteProject(projectId: string): Promise<void> {
        // On a full disk this write can fail, and deleting a project is how users free space.
        attempt(() => scheduleDeletion(records, { projectId }));
        deleteProjectRecord(records, projectId);
        store.setState(({ projectsById }) => ({ projectsById: omit(projectsById, [projectId]) }));
        await runLocked(projectId, () => completeDeletion(services, { projectId }));
    }

    return {
        ...store,
        runLocked,
        getProject,
        createProject,
        createDemoProject,
        duplicateProject,
        updateProject,
        updateCover,
        deleteProject,
    };
}
