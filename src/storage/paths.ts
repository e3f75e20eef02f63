import type { AppFileSystem } from '@/services/types';

// Records hold paths relative to the documents directory, which iOS moves on an app update.

export function toAbsolutePath(files: AppFileSystem, relativePath: string): string {
    return `${files.documentDirectory}/${relativePath}`;
}

export function getProjectDirectory(projectId: string): string {
    return `projects/${projectId}`;
}

export function getClipDirectory(projectId: string, clipId: string): string {
    return `${getProjectDirectory(projectId)}/${clipId}`;
}

/** Keeps the extension of `originalPath`, from which AVFoundation infers the container. */
export function getSourcePath(projectId: string, clipId: string, originalPath: string): string {
    const extension = /\.[a-z0-9]{2,5}$/.exec(originalPath.toLowerCase())?.[0] ?? '.mp4';
    return `${getClipDirectory(projectId, clipId)}/source${extension}`;
}

export function getFileName(path: string): string {
    return path.slice(path.lastIndexOf('/') + 1);
}
