import { attempt, omit } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { checkClipLimit } from '@/domain/edits';
import type { PickedVideo, Services } from '@/services/types';
import { createClip } from '@/storage/clipFiles';
import { getSourcePath, toAbsolutePath } from '@/storage/paths';
import { createProvisionalDirectory } from '@/storage/pendingDeletions';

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
}

export function createImportStore(
    services: Services,
    projects: ProjectsStore,
    editor: EditorStore,
): ImportStore {
    const { files } = services;
    const store = createStore<Record<string, ImportProgress>>(() => ({}));

    function importVideo(projectId: string, video: PickedVideo): Promise<void> {
        checkClipLimit(projects.getProject(projectId));
        const id = randomUUID();
        return createProvisionalDirectory(services, { projectId, clipId: id }, async () => {
            const sourcePath = getSourcePath(projectId, id, video.path);
            await files.moveFile(video.path, toAbsolutePath(files, sourcePath));
            const clip = await createClip(services, {
                id,
                projectId,
                origin: 'gallery',
                sourcePath,
            });
            editor.addClip(clip);
        });
    }

    async function importVideos(projectId: string, videos: PickedVideo[]): Promise<SkippedVideo[]> {
        const skippedVideos: SkippedVideo[] = [];
        for (const [videoIndex, video] of videos.entries()) {
            store.setState({ [projectId]: { videoIndex, videoCount: videos.length } });
            try {
                await projects.runLocked(projectId, () => importVideo(projectId, video));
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

    return { ...store, importVideos };
}
