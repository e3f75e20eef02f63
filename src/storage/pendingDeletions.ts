import { attempt } from 'es-toolkit';

import { findClip } from '@/domain/project';
import type { RecordStore, Services } from '@/services/types';

import { listKeySuffixes } from './jsonRecords';
import { getClipDirectory, getProjectDirectory, toAbsolutePath } from './paths';
import { discardTake, listPendingTakes } from './pendingTakes';
import { readProject } from './projectRepository';

// A project or clip directory is deleted only through a pending deletion, which is written before
// the change that it belongs to. If the app stops in between, the next start completes it.

const KEY_PREFIX = 'deletion/';

/** A clip's directory, or without `clipId` the project's. */
interface DeletionTarget {
    projectId: string;
    clipId?: string;
}

function getKey({ projectId, clipId }: DeletionTarget): string {
    return KEY_PREFIX + (clipId ? `${projectId}/${clipId}` : projectId);
}

function getDirectory({ projectId, clipId }: DeletionTarget): string {
    return clipId ? getClipDirectory(projectId, clipId) : getProjectDirectory(projectId);
}

/** An unreadable record may refer to any of its files. */
function isReferenced(records: RecordStore, { projectId, clipId }: DeletionTarget): boolean {
    const result = readProject(records, projectId);
    if (result.status === 'ok' && clipId) return findClip(result.project, clipId) !== undefined;
    return result.status !== 'missing';
}

function discardPendingTakes(services: Services, { projectId, clipId }: DeletionTarget): void {
    for (const take of listPendingTakes(services.records)) {
        const isInTarget = clipId ? take.clipId === clipId : take.projectId === projectId;
        if (isInTarget) discardTake(services, take);
    }
}

/** A deletion that fails stays pending. */
export function completeDeletion(services: Services, target: DeletionTarget): void {
    const { records, files } = services;
    attempt(() => {
        if (!isReferenced(records, target)) {
            discardPendingTakes(services, target);
            files.deleteDirectory(toAbsolutePath(files, getDirectory(target)));
        }
        records.deleteRecord(getKey(target));
    });
}

export function scheduleDeletion(records: RecordStore, target: DeletionTarget): void {
    records.setRecord(getKey(target), new Date().toISOString());
}

/** Completes the pending deletions of one project, or of all. */
export function completeDeletions(services: Services, onlyProjectId?: string): void {
    for (const suffix of listKeySuffixes(services.records, KEY_PREFIX)) {
        const [projectId, clipId] = suffix.split('/');
        const isSelected = onlyProjectId === undefined || projectId === onlyProjectId;
        if (projectId && isSelected) completeDeletion(services, { projectId, clipId });
    }
}

/**
 * Creates the directory of `target` and runs `populate`, which writes its files and then the record
 * that refers to them. If that record is never written, the directory is deleted.
 */
export async function createProvisionalDirectory<Result>(
    services: Services,
    target: DeletionTarget,
    populate: () => Promise<Result>,
): Promise<Result> {
    scheduleDeletion(services.records, target);
    try {
        services.files.createDirectory(toAbsolutePath(services.files, getDirectory(target)));
        return await populate();
    } finally {
        completeDeletion(services, target);
    }
}
