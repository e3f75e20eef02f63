import { attempt, attemptAsync } from 'es-toolkit';

import { appendClip, checkClipLimit } from '@/domain/edits';
import { getErrorCode, isUnusableSourceError } from '@/domain/errors';
import { findClip } from '@/domain/project';
import type { Services } from '@/services/types';
import {
    createTakeClip,
    discardTake,
    listPendingTakes,
    type PendingTake,
    registerCameraFiles,
    registerTake,
    setCameraProject,
    unregisterTake,
} from '@/storage/pendingTakes';

import type { EditorStore } from './editorStore';
import type { ProjectsStore } from './projectsStore';

export interface TakeActions {
    /** Call it before recording, so that the next start knows whose an unsaved recording is. */
    beginTake: (projectId: string) => void;
    /**
     * Appends a recording to the project and returns the clip's id. A recording that is too short
     * or holds no video is discarded. After any other failure it stays pending, for another call
     * with the same `recordedPath` or for the next start.
     */
    saveTake: (projectId: string, recordedPath: string) => Promise<string>;
    /** Appends the takes that an earlier run did not save. */
    recoverTakes: () => Promise<void>;
}

export function createTakeActions(
    services: Services,
    projects: ProjectsStore,
    editor: EditorStore,
): TakeActions {
    async function appendTake(take: PendingTake): Promise<void> {
        try {
            const clip = await createTakeClip(services, take);
            checkClipLimit(projects.getProject(take.projectId));
            editor.editProject(take.projectId, (project) => appendClip(project, clip));
        } catch (error) {
            if (isUnusableSourceError(error)) discardTake(services, take);
            throw error;
        }
    }

    function savePendingTake(take: PendingTake): Promise<string> {
        return projects.runLocked(take.projectId, async () => {
            if (!findClip(projects.getProject(take.projectId), take.clipId)) await appendTake(take);
            unregisterTake(services.records, take);
            return take.clipId;
        });
    }

    async function recoverTake(take: PendingTake): Promise<void> {
        try {
            await savePendingTake(take);
        } catch (error) {
            // A recording that the camera never finalised stays unreadable.
            if (getErrorCode(error) === 'SOURCE_UNREADABLE') discardTake(services, take);
        }
    }

    return {
        beginTake: (projectId) => setCameraProject(services.records, projectId),
        async saveTake(projectId, recordedPath) {
            return await savePendingTake(registerTake(services, projectId, recordedPath));
        },
        async recoverTakes() {
            attempt(() => registerCameraFiles(services));
            for (const take of listPendingTakes(services.records)) {
                await attemptAsync(() => recoverTake(take));
            }
        },
    };
}
