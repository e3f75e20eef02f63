import { sortBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { AppFileSystem, RecordStore, Services } from '@/services/types';

import { listKeySuffixes, readJsonRecord } from './jsonRecords';
import { getClipDirectory, getSourcePath, toAbsolutePath } from './paths';
import { readProject } from './projectRepository';

const KEY_PREFIX = 'take/';
const CAMERA_PROJECT_KEY = 'cameraProjectId';
/** Where expo-camera writes, below the cache directory. */
const CAMERA_DIRECTORY_NAME = 'Camera';

const pendingTakeSchema = z.object({
    projectId: z.uuid(),
    clipId: z.uuid(),
    /** Where the camera wrote the take, relative to the cache directory. */
    cachePath: z.string(),
    recordedAt: z.iso.datetime(),
});

/** A recording that no project record refers to yet. */
export type PendingTake = z.infer<typeof pendingTakeSchema>;

function getRecordedPath(files: AppFileSystem, take: PendingTake): string {
    return `${files.cacheDirectory}/${take.cachePath}`;
}

/** Returns the pending takes, oldest first. */
export function listPendingTakes(records: RecordStore): PendingTake[] {
    const takes = listKeySuffixes(records, KEY_PREFIX).flatMap(
        (clipId) =>
            pendingTakeSchema.safeParse(readJsonRecord(records, KEY_PREFIX + clipId)).data ?? [],
    );
    return sortBy(takes, ['recordedAt']);
}

/** A second call with the same `recordedPath` returns the same take. */
export function registerTake(
    { records, files }: Services,
    projectId: string,
    recordedPath: string,
): PendingTake {
    const cachePath = recordedPath.slice(`${files.cacheDirectory}/`.length);
    const take = listPendingTakes(records).find((pending) => pending.cachePath === cachePath) ?? {
        projectId,
        clipId: randomUUID(),
        cachePath,
        recordedAt: new Date().toISOString(),
    };
    records.setRecord(KEY_PREFIX + take.clipId, JSON.stringify(take));
    return take;
}

/** Names the project that owns whatever the camera writes from now on. */
export function setCameraProject(records: RecordStore, projectId: string): void {
    records.setRecord(CAMERA_PROJECT_KEY, projectId);
}

/** Registers the recordings of a run that stopped before it could. Call it only at start-up. */
export function registerCameraFiles(services: Services): void {
    const { records, files } = services;
    const projectId = records.getRecord(CAMERA_PROJECT_KEY) ?? '';
    const hasProject = readProject(records, projectId).status !== 'missing';
    const registeredPaths = listPendingTakes(records).map((take) => getRecordedPath(files, take));
    for (const { path } of files.listFiles(`${files.cacheDirectory}/${CAMERA_DIRECTORY_NAME}`)) {
        if (registeredPaths.includes(path)) continue;
        if (hasProject) registerTake(services, projectId, path);
        else files.deleteFile(path);
    }
}

export function unregisterTake(records: RecordStore, take: PendingTake): void {
    records.deleteRecord(KEY_PREFIX + take.clipId);
}

/** Moves the take into its project, unless an earlier attempt did, and returns its sourcePath. */
export async function moveTakeIntoProject(
    files: AppFileSystem,
    take: PendingTake,
): Promise<string> {
    const { projectId, clipId, cachePath } = take;
    const recordedPath = getRecordedPath(files, take);
    const sourcePath = getSourcePath(projectId, clipId, cachePath);
    if (files.getFileInfo(recordedPath)) {
        files.createDirectory(toAbsolutePath(files, getClipDirectory(projectId, clipId)));
        await files.moveFile(recordedPath, toAbsolutePath(files, sourcePath));
    }
    return sourcePath;
}

export function discardTake({ records, files }: Services, take: PendingTake): void {
    files.deleteFile(getRecordedPath(files, take));
    files.deleteDirectory(toAbsolutePath(files, getClipDirectory(take.projectId, take.clipId)));
    unregisterTake(records, take);
}
