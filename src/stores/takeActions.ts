import { attempt, attemptAsync } from 'es-toolkit';

import { getErrorCode, isUnusableSourceError } from '@/domain/errors';
import { findClip } from '@/domain/project';
import type { Services } from '@/services/types';
import { createClip } from '@/storage/clipFiles';
import { toAbsolutePath } from '@/storage/paths';
import {
    discardTake,
    listPendingTakes,
    moveTakeIntoProject,
    type PendingTake,
    registerCameraFiles,
    registerTake,
    setCameraProject,
    unregisterTake,
} from '@/storage/pendingTakes';

import type { EditorStore } from './editorStore';
import type { ProjectsStore } from './projectsStore';

export interface TakeActions {
    /** Call it before recording, so that the next start finds the project of an unsaved file. */
    beginTake: (projectId: string) => void;
    /**
     * Appends a recording to the project. A recording that is too short or holds no video is
     * discarded. After any other failure it stays pending, for another call with the same
     * `recordedPath` or for savePendingTakes.
     */
    saveTake: (projectId: string, recordedPath: string) => Promise<void>;
    /** Returns the number of takes that it saved. The others stay pending. */
    savePendingTakes: () => Promise<number>;
    /** Like savePendingTakes, after finding the files of an earlier run. Call it only at start-up. */
    recoverTakes: () => Promise<number>;
}

export function createTakeActions(
    services: Services,
    projects: ProjectsStore,
    editor: EditorStore,
): TakeActions {
    const { records, files, transcoder } = services;

    async function appendTake(take: PendingTake): Promise<void> {
        const { projectId, clipId: id } = take;
        try {
            const sourcePath = await moveTakeIntoProject(files, take);
            editor.addClip(
                await createClip(services, { id, projectId, origin: 'camera', sourcePath }),
            );
        } catch (error) {
            if (isUnusableSourceError(error)) discardTake(services, take);
            throw error;
        }
    }

    function savePendingTake(take: PendingTake): Promise<void> {
        return projects.runLocked(take.projectId, async () => {
            if (!findClip(projects.getProject(take.projectId), take.clipId)) await appendTake(take);
            unregisterTake(records, take);
        });
    }

    /** A decoder failure has the same code, so only the probe identifies an unfinalised file. */
    async function discardIfUnfinalised(take: PendingTake): Promise<void> {
        const path = toAbsolutePath(files, await moveTakeIntoProject(files, take));
        await transcoder.probeVideo(path).catch((error: unknown) => {
            if (getErrorCode(error) === 'SOURCE_UNREADABLE') discardTake(services, take);
        });
    }

    async function savePendingTakes(): Promise<number> {
        let savedCount = 0;
        for (const take of listPendingTakes(records)) {
            const [error] = await attemptAsync(() => savePendingTake(take));
            if (error) await attemptAsync(() => discardIfUnfinalised(take));
            else savedCount += 1;
        }
        return savedCount;
    }

    return {
        beginTake: (projectId) => setCameraProject(records, projectId),
        async saveTake(projectId, recordedPath) {
            await savePendingTake(registerTake(services, projectId, recordedPath));
        },
        savePendingTakes,
        recoverTakes() {
            attempt(() => registerCameraFiles(services));
            return savePendingTakes();
        },
    };
}
