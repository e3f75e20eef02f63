import { BITRATE_RANGE_MBPS, transitionSettingsSchema } from '@mosh-engine';
import { z } from 'zod';

import { projectNameSchema } from './projectName';

export const SCHEMA_VERSION = 1;

export const exportQualitySchema = z.enum(['low', 'medium', 'high']);

/** Relative to the documents directory. */
const relativePathSchema = z.string().min(1);

const clipSchema = z.object({
    id: z.uuid(),
    projectId: z.uuid(),
    order: z.int().min(0),
    sourcePath: relativePathSchema,
    origin: z.enum(['gallery', 'camera']),
    durationMs: z.int().positive(),
    /** Displayed size, after rotation. */
    width: z.int().positive(),
    height: z.int().positive(),
    rotationDeg: z.int(),
    fps: z.number(),
    isHdr: z.boolean(),
    trimInMs: z.int().min(0),
    trimOutMs: z.int().positive(),
    thumbnailPath: relativePathSchema,
    lastFramePath: relativePathSchema,
});

const transitionSchema = transitionSettingsSchema.extend({
    id: z.uuid(),
    projectId: z.uuid(),
    toClipId: z.uuid(),
});

export const projectSchema = z.object({
    schemaVersion: z.literal(SCHEMA_VERSION),
    id: z.uuid(),
    name: projectNameSchema,
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    /** A moshed frame of the latest preview. */
    thumbnailPath: relativePathSchema.nullable(),
    isDemoCopy: z.boolean(),
    exportAspect: z.enum(['portrait', 'square', 'landscape']),
    exportQuality: exportQualitySchema,
    exportBitrateMbps: z.number().min(BITRATE_RANGE_MBPS.min).max(BITRATE_RANGE_MBPS.max),
    /** Sorted by `order`. */
    clips: z.array(clipSchema),
    transitions: z.array(transitionSchema),
});

export type Clip = z.infer<typeof clipSchema>;
export type Transition = z.infer<typeof transitionSchema>;
export type Project = z.infer<typeof projectSchema>;
export type ExportAspect = Project['exportAspect'];
export type ExportQuality = Project['exportQuality'];

export interface UnreadableProject {
    id: string;
    reason: 'corrupt' | 'newerVersion';
}

export function findClip(project: Project, clipId: string | null): Clip | undefined {
    return project.clips.find((clip) => clip.id === clipId);
}

export function getCoverPath(project: Project): string | null {
    const [firstClip] = project.clips;
    return firstClip ? (project.thumbnailPath ?? firstClip.thumbnailPath) : null;
}

export function markEdited(project: Project): Project {
    return { ...project, updatedAt: new Date().toISOString() };
}
