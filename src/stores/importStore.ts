import { attempt, omit } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { checkClipLimit } from '@/domain/edits';
import type { Clip } from '@/domain/project';
import type { PickedVideo, Services } from '@/services/types';
import { createClip } from '@/storage/clipFiles';
import { getSourcePath, toAbsolutePath } from '@/storage/paths';
import { createProvisionalDirectory } from '@/storage/pendingDeletions';
import { copyClip } from '@/storage/projectCopy';

import type { EditorStore } from './editorStore';
import type { ProjectsStore } from './projectsStore';

export interface ImportProgress {
    videoIndex: number;
    videoCount: number;
}

export interface SkippedVideo {
    fileName: string;
    error: unknown;
}

/** The state maps a project id to its running import. */
export interface ImportStore extends StoreApi<Record<string, ImportProgress>> {
    /** Appends `videos` in order. A video that fails is skipped, and the others still arrive. */
    importVideos: (projectId: string, videos: PickedVideo[]) => Promise<SkippedVideo[]>;
    /** Appends a copy of `clip` that has the same trim and its own files. */
    duplicateClip: (clip: Clip) => Promise<void>;
}

export function createImportStore(
    services: Services,
    projects: ProjectsStore,
    editor: EditorStore,
): ImportStore {
    const { files } = services;
    const store = createStore<Record<string, ImportProgress>>(() => ({}));

    /** Appends the clip that `writeClip` writes into a new clip directory. */
    function addClip(projectId: string, writeClip: (id: string) => Promise<Clip>): Promise<void> {
        return projects.runLocked(projectId, () => {
            checkClipLimit(projects.getProject(projectId));
            const clipId = randomUUID();
            return createProvisionalDirectory(services, { projectId, clipId }, async () =>
                editor.addClip(await writeClip(clipId)),
            );
        });
    }

    function importVideo(projectId: string, video: PickedVideo): Promise<void> {
        return addClip(projectId, async (id) => {
            const sourcePath = getSourcePath(projectId, id, video.path);
            await files.moveFile(video.path, toAbsolutePath(files, sourcePath));
            return createClip(services, { id, projectId, origin: 'gallery', sourcePath });
        });
    }

    function duplicateClip(clip: Clip): Promise<void> {
        const { projectId } = clip;
        return addClip(projectId, (id) => copyClip(files, clip, { id, projectId }));
    }

    async function importVideos(projectId: string, videos: PickedVideo[]): Promise<SkippedVideo[]> {
        const skippedVideos: SkippedVideo[] = [];
        for (const [videoIndex, video] of videos.entries()) {
            store.setState({ [projectId]: { videoIndex, videoCount: videos.length } });
            try {
                await importVideo(projectId, video);
            } catch (error) {
                const isProjectDeleted = !(projectId in projects.getState().projectsById);
                if (!isProjectDeleted) skippedVideos.push({ fileName: video.fileName, error });
                // The next start deletes a temporary copy that cannot be deleted now.
                attempt(() => files.deleteFile(video.path));
            }
        }
        store.setState((state) => omit(state, [projectId]), true);
        return skippedVideos;
    }

    return { ...store, importVideos, duplicateClip };
}
