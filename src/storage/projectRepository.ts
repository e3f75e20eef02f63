import { z } from 'zod';

import {
    type Project,
    projectSchema,
    SCHEMA_VERSION,
    type UnreadableProject,
} from '@/domain/project';
import type { RecordStore } from '@/services/types';

import { listKeySuffixes } from './jsonRecords';
import { migrateRecord, MIGRATIONS } from './migrations';

const KEY_PREFIX = 'project/';

const versionedRecordSchema = z.looseObject({ schemaVersion: z.int().min(1) });

type ReadResult =
    | { status: 'ok'; project: Project }
    | { status: 'missing' }
    | { status: 'unreadable'; reason: UnreadableProject['reason'] };

/** Migrates in memory only; the stored record changes with the project's next edit. */
export function readProject(records: RecordStore, projectId: string): ReadResult {
    const text = records.getRecord(KEY_PREFIX + projectId);
    if (text === undefined) return { status: 'missing' };
    try {
        const record = versionedRecordSchema.parse(JSON.parse(text));
        if (record.schemaVersion > SCHEMA_VERSION) {
            return { status: 'unreadable', reason: 'newerVersion' };
        }
        return { status: 'ok', project: projectSchema.parse(migrateRecord(record, MIGRATIONS)) };
    } catch {
        return { status: 'unreadable', reason: 'corrupt' };
    }
}

export interface LoadedProjects {
    projectsById: Record<string, Project>;
    unreadableProjects: UnreadableProject[];
}

export function loadProjects(records: RecordStore): LoadedProjects {
    const loaded: LoadedProjects = { projectsById: {}, unreadableProjects: [] };
    for (const id of listKeySuffixes(records, KEY_PREFIX)) {
        const result = readProject(records, id);
        if (result.status === 'ok') loaded.projectsById[id] = result.project;
        if (result.status === 'unreadable') {
            loaded.unreadableProjects.push({ id, reason: result.reason });
        }
    }
    return loaded;
}

/** Validates first, so that a readable record is never replaced by an unreadable one. */
export function writeProject(records: RecordStore, project: Project): void {
    records.setRecord(KEY_PREFIX + project.id, JSON.stringify(projectSchema.parse(project)));
}

export function deleteProjectRecord(records: RecordStore, projectId: string): void {
    records.deleteRecord(KEY_PREFIX + projectId);
}
